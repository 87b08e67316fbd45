import { type BackupFailure, MAX_BACKUP_MEGABYTES } from '../../domain/backup'
import { formatCount } from './formatCount'

export const backup = {
  title: 'Back up',
  never: 'No backup yet',
  reminder: 'A month of notes has no backup.',
  contents:
    'One encrypted file holds your classes, notes and the keys to every QR code. Recordings and your subscription are not in it.',
  recoveryCode: 'Recovery code',
  recoveryCodeHint:
    "Keep this somewhere other than this phone. Backups from this phone open only with it, and it can't be recovered.",
  copyCode: 'Copy code',
  create: 'Save backup file',
  creating: 'Encrypting your notebook',
  savedConfirmation: {
    title: 'Is the file saved?',
    message: 'A backup counts once the file is somewhere other than this phone.',
    confirmLabel: 'It is saved',
    dismissLabel: 'Not yet',
  },
  formatLast: (date: string) => `Last backup: ${date}`,
  formatFileName: (date: string) => `Saywell backup ${date}.saywell`,
}

export const restore = {
  title: 'Restore',
  hint: 'From a backup file',
  pickTitle: 'Choose your backup',
  pickHint: 'You can check it before restoring.',
  pickFile: 'Choose file',
  pickAnother: 'Choose another file',
  codeHint: "Capitals, spaces and dashes don't matter.",
  open: 'Open backup',
  opening: 'Opening the backup',
  restoring: 'Restoring your notebook',
  caveats:
    'Recordings are not in a backup, nor are QR code resets and revokes made after its date. Nothing is published until you ask. Classes beyond your plan arrive read-only.',
  currentRecords: 'On this phone now',
  replaceWarning:
    'Restoring replaces these. Whatever is not in the backup is deleted with its recordings, and taken down if it was shared.',
  backUpFirst: 'Back these up first',
  confirm: 'Restore this backup',
  replace: 'Replace everything',
  replaceKeyword: 'replace',
  restored: 'Backup restored',
  failures: {
    notABackup: "This file isn't a Saywell backup.",
    newerVersion: 'A newer version of Saywell made this backup. Update the app to open it.',
    wrongCode: "That recovery code doesn't open this backup.",
    corrupt: 'This backup is damaged. Try another copy of it.',
    tooLarge: `A backup can't be larger than ${MAX_BACKUP_MEGABYTES} MB.`,
  } satisfies Record<BackupFailure, string>,
  formatDate: (date: string) => `Backup of ${date}`,
  formatContents: (classCount: number, studentCount: number, noteCount: number) =>
    `${formatCount(classCount, 'class', 'classes')}, ${formatCount(studentCount, 'student')} and ${formatCount(noteCount, 'note')}`,
  formatReplaceWarning: (contents: string) =>
    `This deletes ${contents} from this phone and puts the backup in their place. It can't be undone.`,
}
