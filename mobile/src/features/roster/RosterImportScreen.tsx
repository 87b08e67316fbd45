import { wording } from '@saywell/core/data/wording'
import { FileTooLargeError } from '@saywell/core/domain/errors'
import { findById } from '@saywell/core/logic/records'
import {
  MAX_ROSTER_BYTE_COUNT,
  parseRosterTable,
} from '@saywell/core/logic/roster/parseRosterTable'
import FileUp from 'lucide-react-native/icons/file-up'
import { useState } from 'react'
import type { RouteProps } from '../../app/routes'
import { useAction } from '../../app/useAction'
import { useApp } from '../../store/useApp'
import { useNotebook } from '../../store/useNotebook'
import { Banner } from '../../ui/Banner'
import { EmptyState } from '../../ui/EmptyState'
import { Screen } from '../../ui/Screen'
import { runWithProgress } from '../../ui/sheets/runWithProgress'
import { RosterPreview } from './RosterPreview'

const text = wording.rosterImport

export function RosterImportScreen({ route }: RouteProps<'RosterImport'>) {
  const { classId } = route.params
  const { filePicker } = useApp()
  const header = { title: text.title, subtitle: findById(useNotebook().classes, classId)?.name }
  const [file, setFile] = useState<ReturnType<typeof parseRosterTable>>()

  const pickAction = useAction(async () => {
    setFile(undefined)
    try {
      const bytes = await filePicker.pickFile(MAX_ROSTER_BYTE_COUNT)
      if (bytes) setFile(await runWithProgress(text.reading, () => parseRosterTable(bytes)))
    } catch (error) {
      if (!(error instanceof FileTooLargeError)) throw error
      setFile({ problem: { code: 'tooLarge', maxByteCount: MAX_ROSTER_BYTE_COUNT } })
    }
  })

  if (file && 'table' in file) {
    return (
      <RosterPreview
        header={header}
        classId={classId}
        table={file.table}
        onPickAnother={pickAction.run}
      />
    )
  }

  return (
    <Screen {...header}>
      {file && <Banner isError message={text.formatProblem(file.problem)} />}
      <EmptyState
        icon={FileUp}
        title={text.pickTitle}
        hint={text.pickHint}
        action={{ label: text.pickFile, onPress: pickAction.run }}
      />
    </Screen>
  )
}
