import { compact } from 'es-toolkit'
import { Banner } from '../ui/Banner'
import { RowCard } from '../ui/Card'
import { ListRow, type ListRowProps } from '../ui/ListRow'
import { Sheet } from '../ui/sheets/Sheet'
import { openSheet } from '../ui/sheets/SheetHost'
import { performAction } from './useAction'

export interface ActionMenuItem extends Omit<ListRowProps, 'onPress'> {
  action: () => unknown
}

/** Closes, then runs the chosen item through `performAction`. A `false` item is omitted. */
export function openActionMenu(
  title: string,
  items: (ActionMenuItem | false)[],
  notice?: string,
): void {
  void openSheet<ActionMenuItem>((close) => (
    <Sheet title={title} onDismiss={close}>
      {notice !== undefined && <Banner message={notice} />}
      <RowCard>
        {compact(items).map((item) => (
          <ListRow key={item.title} {...item} onPress={() => close(item)} />
        ))}
      </RowCard>
    </Sheet>
  )).then((choice) => choice && performAction(choice.action))
}
