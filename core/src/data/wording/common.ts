import type { Language } from '../../domain/language'
import type { Tone } from '../../domain/tone'
import { formatCount } from './formatCount'

export const common = {
  appName: 'Saywell',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  save: 'Save',
  skip: 'Skip',
  undo: 'Undo',
  retry: 'Try again',
  notNow: 'Not now',
  notSet: 'Not set',
  copied: 'Copied',
  offline: "You're offline – try again when connected.",
  unexpectedError: "That didn't work. Your notes are safe.",
  discardTitle: 'Discard changes?',
  discardMessage: "What you entered here hasn't been saved.",
  discard: 'Discard changes',
  crashTitle: 'Something went wrong',
  crashHint: 'Your notes and drafts are kept.',
  crashAction: 'Back to the Dashboard',
  formatTooLong: (maxLength: number) => `Use ${maxLength} characters or fewer.`,
  formatTypeToConfirm: (text: string) => `Type “${text}” to confirm`,
  formatDaysAgo: (dayCount: number) => ['Today', 'Yesterday'][dayCount] ?? `${dayCount} days ago`,
  formatProgress: (position: number, total: number) => `${position} of ${total}`,
  joinDetails: (...details: (string | undefined)[]) => details.filter(Boolean).join(' · '),
}

export const tones: Record<Tone, { label: string; hint: string }> = {
  encouraging: { label: 'Encouraging', hint: 'Warm, with harsh words softened' },
  formal: { label: 'Formal', hint: 'No contractions or slang' },
  parentFriendly: { label: 'Parent-friendly', hint: 'School terms in plain words' },
  concise: { label: 'Concise', hint: 'Short and direct' },
}

export const languages: Record<Language, string> = {
  en: 'English',
  es: 'Spanish',
  fr: 'French',
  de: 'German',
  zh: 'Chinese',
  ja: 'Japanese',
}

export const storage = {
  loading: 'Opening your notebook',
  loadFailedTitle: "Your notebook couldn't be opened",
  loadFailedHint: 'Nothing was changed. Try again, or restart your phone.',
  newerVersionTitle: 'Update Saywell to continue',
  newerVersionHint: 'A newer version saved this notebook. Nothing was changed.',
  autosaveFailed:
    "Your latest changes aren't saved yet. Free up space on this phone, then try again.",
  saveFailed: "That couldn't be saved. Check that this phone has free space, then try again.",
  unreadableTitle: 'Damaged records',
  unreadableDetails:
    'They are kept on this phone exactly as they were found, and everything else opened as usual. Notes whose student was lost are in a recovered class. You can restore a backup, or save the damaged records to a file. That file is not encrypted.',
  reviewUnreadable: 'Review',
  exportUnreadable: 'Save to a file',
  unreadableFileName: 'Saywell damaged records.json',
  formatUnreadableCount: (count: number) =>
    `${formatCount(count, 'damaged record was', 'damaged records were')} set aside.`,
  recoveredStudent: 'Recovered student',
  formatRecoveredClass: (ordinal: number) => `Recovered class ${ordinal}`,
}
