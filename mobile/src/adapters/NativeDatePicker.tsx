import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { parseCalendarDate, toCalendarDate } from '@saywell/core/logic/dates'
import { useEffect, useEffectEvent } from 'react'
import { Platform } from 'react-native'
import type { DatePickerProps } from '../app/services'
import { useColors } from '../app/theme'

function InlineCalendar({ label, value, onChange }: DatePickerProps) {
  const colors = useColors()
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display="inline"
      accentColor={colors.accent}
      value={parseCalendarDate(value)}
      onValueChange={(_event, date) => onChange(toCalendarDate(date))}
    />
  )
}

/** Opens once. The library's component reopens on each render, which resets the selected day. */
function CalendarDialog({ value, onChange, onClose }: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseCalendarDate(value),
      onValueChange(_event, date) {
        onClose()
        onChange(toCalendarDate(date))
      },
      onDismiss: onClose,
    }),
  )
  useEffect(() => {
    openDialog()
    return () => void DateTimePickerAndroid.dismiss('date')
  }, [])
  return null
}

export const NativeDatePicker = Platform.OS === 'ios' ? InlineCalendar : CalendarDialog
