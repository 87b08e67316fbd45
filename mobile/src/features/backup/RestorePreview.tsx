import { wording } from '@saywell/core/data/wording'
import type { Backup } from '@saywell/core/domain/backup'
import type { Notebook } from '@saywell/core/domain/notebook'
import { formatShortDate } from '@saywell/core/logic/dates'
import { commitWithAudioCleanup } from '@saywell/core/store/audioCleanup'
import { restoreBackup } from '@saywell/core/store/backup'
import { useStackNavigation } from '../../app/routes'
import { useAction } from '../../app/useAction'
import { useApp } from '../../store/useApp'
import { useNotebook } from '../../store/useNotebook'
import { Button } from '../../ui/Button'
import { Card } from '../../ui/Card'
import { Group } from '../../ui/Group'
import { Screen } from '../../ui/Screen'
import { confirmDestructiveAction } from '../../ui/sheets/requestConfirmation'
import { runWithProgress } from '../../ui/sheets/runWithProgress'
import { showSnackbar } from '../../ui/Snackbar'
import { Text } from '../../ui/Text'
import { revokeBeforeDeletion } from '../sharing/commitDeletion'

const text = wording.restore

function describeContents({ classes, students, notes }: Backup | Notebook): string {
  return text.formatContents(classes.length, students.length, notes.length)
}

export function RestorePreview({ backup }: { backup: Backup }) {
  const app = useApp()
  const navigation = useStackNavigation()
  const notebook = useNotebook()
  const hasOwnRecords = notebook.classes.length > 0 || notebook.phrases.length > 0

  const restoreAction = useAction(async () => {
    const warning = text.formatReplaceWarning(describeContents(notebook))
    if (
      hasOwnRecords &&
      !(await confirmDestructiveAction(text.replace, warning, text.replaceKeyword))
    ) {
      return
    }
    const change = (current: Notebook) => restoreBackup(current, backup)
    if (!(await revokeBeforeDeletion(app, change))) return
    await runWithProgress(text.restoring, () => commitWithAudioCleanup(app, change))
    navigation.reset({ routes: [{ name: 'Tabs' }] })
    showSnackbar(text.restored)
  })

  return (
    <Screen
      title={text.title}
      subtitle={text.hint}
      footer={<Button label={text.confirm} onPress={restoreAction.run} />}
    >
      <Group label={text.formatDate(formatShortDate(backup.createdAt))} footnote={text.caveats}>
        <Card>
          <Text variant="heading">{describeContents(backup)}</Text>
          <Text color="textMuted" numberOfLines={4}>
            {wording.common.joinDetails(...backup.classes.map(({ name }) => name))}
          </Text>
        </Card>
      </Group>
      {hasOwnRecords && (
        <Group label={text.currentRecords}>
          <Card>
            <Text variant="heading">{describeContents(notebook)}</Text>
            <Text color="danger">{text.replaceWarning}</Text>
            <Button
              variant="secondary"
              label={text.backUpFirst}
              onPress={() => navigation.navigate('Backup')}
            />
          </Card>
        </Group>
      )}
    </Screen>
  )
}
