import { wording } from '@saywell/core/data/wording'
import type { LucideIcon } from 'lucide-react-native'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { View } from 'react-native'
import { Chip } from './Chip'
import { Row } from './layout'
import { ListRow } from './ListRow'
import { type Option, requestChoice } from './sheets/requestChoice'

interface SelectorProps<Value> {
  label: string
  options: readonly Option<Value>[]
  value: Value
  onChange: (value: Value) => void
  icon?: LucideIcon
}

function getSelectedLabel<Value>({ options, value }: SelectorProps<Value>): string {
  return options.find((option) => option.value === value)?.label ?? wording.common.notSet
}

async function promptForValue<Value>({ label, options, value, onChange }: SelectorProps<Value>) {
  const choice = await requestChoice(label, options, value)
  if (choice && choice.value !== value) onChange(choice.value)
}

/** A row that shows the current value and opens the options in a sheet. */
export function SelectRow<Value>(props: SelectorProps<Value>) {
  return (
    <ListRow
      icon={props.icon}
      title={props.label}
      subtitle={getSelectedLabel(props)}
      onPress={() => void promptForValue(props)}
    />
  )
}

/** A chip that shows the current value and opens the options in a sheet. */
export function SelectChip<Value>(props: SelectorProps<Value>) {
  const selectedLabel = getSelectedLabel(props)
  return (
    <Chip
      icon={props.icon}
      trailingIcon={ChevronDown}
      label={selectedLabel}
      accessibilityLabel={`${props.label}, ${selectedLabel}`}
      onPress={() => void promptForValue(props)}
    />
  )
}

/** Shows every option at once. */
export function RadioChips<Value>({ label, options, value, onChange }: SelectorProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <Row isWrapping>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </View>
  )
}
