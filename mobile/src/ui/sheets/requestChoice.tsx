import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { RowCard } from '../Card'
import { ListRow } from '../ListRow'
import { Sheet } from './Sheet'
import { openSheet } from './SheetHost'

export interface Option<Value> {
  value: Value
  label: string
  hint?: string
}

/** Resolves to the chosen option, or undefined if the sheet is dismissed. */
export function requestChoice<Value>(
  title: string,
  options: readonly Option<Value>[],
  selectedValue?: Value,
): Promise<Option<Value> | undefined> {
  return openSheet((close) => (
    <Sheet title={title} onDismiss={close}>
      <RowCard>
        {options.map((option, index) => {
          const isChecked = option.value === selectedValue
          return (
            <ListRow
              key={index}
              icon={isChecked ? CircleCheck : Circle}
              title={option.label}
              subtitle={option.hint}
              selection={{ role: 'radio', isChecked }}
              onPress={() => close(option)}
            />
          )
        })}
      </RowCard>
    </Sheet>
  ))
}
