import type { DatePickerProps } from '@saywell/mobile/src/app/services'

export function BrowserDatePicker({ label, value, onChange }: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label={label}
      required
      max="9999-12-31"
      defaultValue={value}
      onChange={({ target }) => {
        if (target.validity.valid) onChange(target.value)
      }}
      style={{ margin: '0 16px 16px', padding: 12, font: 'inherit' }}
    />
  )
}
