import { wording } from '@saywell/core/data/wording'
import { type Backup, MAX_BACKUP_BYTES } from '@saywell/core/domain/backup'
import { FileTooLargeError } from '@saywell/core/domain/errors'
import {
  decryptBackup,
  type EncryptedBackup,
  parseBackupFile,
} from '@saywell/core/logic/backup/backupFile'
import HardDriveUpload from 'lucide-react-native/icons/hard-drive-upload'
import { useState } from 'react'
import { getErrorMessage } from '../../app/getErrorMessage'
import { useExclusiveTask } from '../../app/useExclusiveTask'
import { useApp } from '../../store/useApp'
import { Banner } from '../../ui/Banner'
import { Button } from '../../ui/Button'
import { EmptyState } from '../../ui/EmptyState'
import { Screen } from '../../ui/Screen'
import { runWithProgress } from '../../ui/sheets/runWithProgress'
import { TextField } from '../../ui/TextField'
import { RestorePreview } from './RestorePreview'

const text = wording.restore

/** Three steps: choose the file, enter its recovery code, then preview and confirm. */
export function RestoreScreen() {
  const { filePicker, cipher } = useApp()
  const { runTask } = useExclusiveTask()
  const [file, setFile] = useState<EncryptedBackup>()
  const [recoveryCode, setRecoveryCode] = useState('')
  const [backup, setBackup] = useState<Backup>()
  const [errorMessage, setErrorMessage] = useState<string>()

  function runStep(step: () => Promise<void>) {
    setErrorMessage(undefined)
    runTask(step).catch((error: unknown) =>
      setErrorMessage(
        error instanceof FileTooLargeError ? text.failures.tooLarge : getErrorMessage(error),
      ),
    )
  }

  async function pickFile() {
    setFile(undefined)
    const bytes = await filePicker.pickFile(MAX_BACKUP_BYTES)
    if (bytes) setFile(parseBackupFile(bytes))
  }

  async function openBackup(encrypted: EncryptedBackup) {
    setBackup(
      await runWithProgress(text.opening, () => decryptBackup(encrypted, recoveryCode, cipher)),
    )
  }

  if (backup) return <RestorePreview backup={backup} />

  if (!file) {
    return (
      <Screen title={text.title} subtitle={text.hint}>
        {errorMessage !== undefined && <Banner isError message={errorMessage} />}
        <EmptyState
          icon={HardDriveUpload}
          title={text.pickTitle}
          hint={text.pickHint}
          action={{ label: text.pickFile, onPress: () => runStep(pickFile) }}
        />
      </Screen>
    )
  }

  return (
    <Screen
      title={text.title}
      subtitle={text.hint}
      footer={<Button label={text.open} onPress={() => runStep(() => openBackup(file))} />}
    >
      <TextField
        label={wording.backup.recoveryCode}
        hint={text.codeHint}
        error={errorMessage}
        value={recoveryCode}
        onChangeText={setRecoveryCode}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        autoFocus
      />
      <Button variant="text" label={text.pickAnother} onPress={() => runStep(pickFile)} />
    </Screen>
  )
}
