import { wording } from '@saywell/core/data/wording'
import { formatCalendarDate, toCalendarDate } from '@saywell/core/logic/dates'
import Calendar from 'lucide-react-native/icons/calendar'
import { useState } from 'react'
import { Keyboard } from 'react-native'
import { useApp } from '../store/useApp'
import { ListRow } from './ListRow'

interface DateRowProps {
  label: string
  /** A calendar day as `YYYY-MM-DD`. */
  value: string | null
  onChange: (value: string) => void
}

export function DateRow({ label, value, onChange }: DateRowProps) {
  const { DatePicker, runtime } = useApp()
  const [isOpen, setIsOpen] = useState(false)

  function togglePicker() {
    Keyboard.dismiss()
    // The iOS calendar reports no change for its preselected day, so that day is set here.
    if (value === null) onChange(toCalendarDate(runtime.getTime()))
    setIsOpen(value === null || !isOpen)
  }

  return (
    <>
      <ListRow
        icon={Calendar}
        title={label}
        subtitle={value === null ? wording.common.notSet : formatCalendarDate(value)}
        onPress={togglePicker}
      />
      {isOpen && value !== null && (
        <DatePicker
          label={label}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
