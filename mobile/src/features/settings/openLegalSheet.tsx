import { wording } from '@saywell/core/data/wording'
import { Column } from '../../ui/layout'
import { Sheet } from '../../ui/sheets/Sheet'
import { openSheet } from '../../ui/sheets/SheetHost'
import { Text } from '../../ui/Text'

export function openLegalSheet({ title, sections }: typeof wording.privacy): void {
  void openSheet((close) => (
    <Sheet title={title} dismissLabel={wording.common.close} onDismiss={close}>
      {sections.map(({ heading, text }) => (
        <Column key={heading} gap="xs">
          <Text role="heading" variant="strong">
            {heading}
          </Text>
          <Text color="textMuted">{text}</Text>
        </Column>
      ))}
    </Sheet>
  ))
}
