import DateTimePicker from '@react-native-community/datetimepicker'
import { parseCalendarDate, toCalendarDate } from '@saywell/core/logic/dates'
import { Platform } from 'react-native'
import type { DatePickerProps } from '../app/services'
import { useColors } from '../app/theme'

/** An inline calendar on iOS, and a dialog that closes on selection on Android. */
export function NativeDatePicker({ label, value, onChange, onClose }: DatePickerProps) {
  const colors = useColors()
  const isInline = Platform.OS === 'ios'
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display={isInline ? 'inline' : 'default'}
      accentColor={colors.accent}
      value={parseCalendarDate(value)}
      onValueChange={(_event, date) => {
        if (!isInline) onClose()
        onChange(toCalendarDate(date))
      }}
      onDismiss={onClose}
    />
  )
}
