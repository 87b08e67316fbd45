import {
  DEFAULT_LABEL_STOCK_IDS,
  LABEL_STOCK_IDS,
  LABEL_STOCKS,
} from '@saywell/core/data/labelStock'
import { wording } from '@saywell/core/data/wording'
import { buildStickers } from '@saywell/core/logic/documents/stickers'
import { findById } from '@saywell/core/logic/records'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import Sticker from 'lucide-react-native/icons/sticker'
import { useState } from 'react'
import { listAssignmentOptions } from '../../app/options'
import type { RouteProps } from '../../app/routes'
import { useAction } from '../../app/useAction'
import { useApp } from '../../store/useApp'
import { useNotebook } from '../../store/useNotebook'
import { Button } from '../../ui/Button'
import { RowCard } from '../../ui/Card'
import { EmptyState } from '../../ui/EmptyState'
import { Group } from '../../ui/Group'
import { Screen } from '../../ui/Screen'
import { SelectRow } from '../../ui/selectors'
import { SwitchRow } from '../../ui/SwitchRow'
import { usePlanGate } from '../plan/usePlanGate'
import { LabelGrid } from './LabelGrid'
import { prepareQrCodes } from './prepareQrCodes'
import { getDevicePaperSize, sharePdf } from './sharePdf'

const text = wording.printing

const STOCK_OPTIONS = LABEL_STOCK_IDS.map((value) => {
  const { rowCount, columnCount, paperSize } = LABEL_STOCKS[value]
  return {
    value,
    label: text.formatLabelStock(value),
    hint: text.formatLabelStockHint(rowCount * columnCount, wording.settings.paperSizes[paperSize]),
  }
})

export function StickersScreen({ route, navigation }: RouteProps<'Stickers'>) {
  const { classId } = route.params
  const app = useApp()
  const notebook = useNotebook()
  const runIfAllowed = usePlanGate()
  const [sheet, setSheet] = useState({
    stockId: DEFAULT_LABEL_STOCK_IDS[getDevicePaperSize(notebook.settings)],
    startIndex: 0,
  })
  const [hasQrCodes, setHasQrCodes] = useState(false)
  const assignmentOptions = listAssignmentOptions(notebook, classId)
  const assignmentId = route.params.assignmentId ?? assignmentOptions[0]?.value
  const header = { title: text.stickers, subtitle: findById(notebook.classes, classId)?.name }

  const exportAction = useAction(async (id: string) => {
    const viewerUrl = hasQrCodes ? await prepareQrCodes(app, classId) : undefined
    if (hasQrCodes && viewerUrl === undefined) return
    await sharePdf(app, (current) =>
      buildStickers(current, { assignmentId: id, ...sheet, viewerUrl }),
    )
  })

  function toggleQrCodes(isEnabled: boolean) {
    if (isEnabled) runIfAllowed({ type: 'qrExport' }, () => setHasQrCodes(true))
    else setHasQrCodes(false)
  }

  if (assignmentId === undefined) {
    const { emptyTitle, emptyHint, add } = wording.assignments
    return (
      <Screen {...header}>
        <EmptyState
          icon={ClipboardList}
          title={emptyTitle}
          hint={emptyHint}
          action={{
            label: add,
            onPress: () => navigation.navigate('AssignmentEditor', { classId }),
          }}
        />
      </Screen>
    )
  }

  return (
    <Screen
      {...header}
      footer={<Button label={text.exportPdf} onPress={() => exportAction.run(assignmentId)} />}
    >
      <RowCard>
        <SelectRow
          icon={ClipboardList}
          label={wording.assignments.label}
          options={assignmentOptions}
          value={assignmentId}
          onChange={(value) => navigation.setParams({ assignmentId: value })}
        />
        <SelectRow
          icon={Sticker}
          label={text.labelStock}
          options={STOCK_OPTIONS}
          value={sheet.stockId}
          onChange={(stockId) => setSheet({ stockId, startIndex: 0 })}
        />
        <SwitchRow
          title={text.includeQrCodes}
          subtitle={text.includeQrCodesHint}
          value={hasQrCodes}
          onChange={toggleQrCodes}
        />
      </RowCard>
      <Group label={text.firstLabel} footnote={text.firstLabelHint}>
        <LabelGrid
          stock={LABEL_STOCKS[sheet.stockId]}
          startIndex={sheet.startIndex}
          onChange={(startIndex) => setSheet({ ...sheet, startIndex })}
        />
      </Group>
    </Screen>
  )
}
