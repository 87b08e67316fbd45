import { wording } from '@saywell/core/data/wording'
import { formatLastBackup } from '@saywell/core/logic/backup/backupStatus'
import { createRecoveryCode } from '@saywell/core/logic/backup/recoveryCode'
import { createBackupFile } from '@saywell/core/store/backup'
import { updateSettings } from '@saywell/core/store/settings'
import Copy from 'lucide-react-native/icons/copy'
import { useEffect, useState } from 'react'
import { copyText } from '../../app/copyText'
import { useAction } from '../../app/useAction'
import { useApp } from '../../store/useApp'
import { useNotebook } from '../../store/useNotebook'
import { Banner } from '../../ui/Banner'
import { Button } from '../../ui/Button'
import { Card } from '../../ui/Card'
import { Group } from '../../ui/Group'
import { Screen } from '../../ui/Screen'
import { requestConfirmation } from '../../ui/sheets/requestConfirmation'
import { runWithProgress } from '../../ui/sheets/runWithProgress'
import { Text } from '../../ui/Text'

const text = wording.backup

export function BackupScreen() {
  const { store, runtime, cipher, exporter } = useApp()
  const { settings } = useNotebook()
  const [recoveryCode] = useState(() => settings.recoveryCode ?? createRecoveryCode(runtime))
  // Stored as soon as it is shown, so that a code which the teacher wrote down stays valid.
  useEffect(
    () => store.update((notebook) => updateSettings(notebook, { recoveryCode })),
    [store, recoveryCode],
  )

  const copyAction = useAction(() => copyText(recoveryCode))

  const backUpAction = useAction(async () => {
    const now = runtime.getTime()
    await exporter.shareFile(
      await runWithProgress(text.creating, () =>
        createBackupFile(store.getNotebook(), recoveryCode, cipher, now),
      ),
    )
    // The share sheet does not report whether the teacher cancelled.
    if (!(await requestConfirmation(text.savedConfirmation))) return
    store.update((notebook) => updateSettings(notebook, { lastBackupAt: now }))
  })

  return (
    <Screen
      title={text.title}
      subtitle={formatLastBackup(settings)}
      footer={<Button label={text.create} onPress={backUpAction.run} />}
    >
      <Banner message={text.contents} />
      <Group label={text.recoveryCode} footnote={text.recoveryCodeHint}>
        <Card>
          <Text variant="heading" isCentered isTabular selectable>
            {recoveryCode}
          </Text>
          <Button variant="secondary" icon={Copy} label={text.copyCode} onPress={copyAction.run} />
        </Card>
      </Group>
    </Screen>
  )
}
