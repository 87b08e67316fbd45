import type { Engine } from '../../domain/note'
import type { SectionKey } from '../../domain/sections'
import { formatCount } from './formatCount'

export const notes = {
  draft: 'Draft',
  final: 'Final',
  unsavedEdits: 'Unsaved edits',
  pickStudent: 'Who is it for?',
  oneStudent: 'One student',
  emptyTitle: 'No notes yet',
  emptyHint: 'The first one takes 20 seconds.',
  noText: 'No text yet',
  transcript: 'Transcript',
  transcriptPlaceholder: 'Hold the button and speak, or type here.',
  typingPlaceholder: 'Type here, or use the microphone key on your keyboard to dictate.',
  tone: 'Tone',
  structure: 'Structure',
  structuring: 'Sorting your words',
  structureNeedsText: 'Speak or type something first.',
  editsReplaced: 'Your edits were replaced.',
  engines: { device: 'Device AI', template: 'Template' } satisfies Record<Engine, string>,
  sectionHints: {
    strengths: 'What went well',
    growthAreas: 'What needs work',
    nextSteps: 'What to try next',
    closing: 'A last word, in your tone',
  } satisfies Record<SectionKey, string>,
  placeholder: 'Placeholder',
  saveDraft: 'Save draft',
  saveFinal: 'Save final',
  saveChanges: 'Save changes',
  discardChanges: 'Discard',
  discardWarning: 'The note goes back to how it was last saved.',
  draftSaved: 'Draft saved',
  saved: 'Note saved',
  feedbackMissing: 'Add a strength, a growth area or a next step first.',
  stillTranscribing: 'Your recording is still being turned into text. Wait, or save a draft.',
  sentenceHint: 'Choose the section a sentence belongs in, or keep it to use again.',
  moreActions: 'More actions',
  move: 'Move to another student',
  delete: 'Delete note',
  deleteWarning: "This deletes the note and its recordings. It can't be undone.",
  deleted: 'Note deleted',
  formatMoved: (name: string) => `Moved to ${name}`,
  formatSentences: (section: string) => `Move or keep a sentence from ${section}`,
  formatMoveSentence: (section: string) => `Move to ${section}`,
  formatGroupTitle: (count: number) => `One note for ${formatCount(count, 'student')}`,
  formatGroupHint: (firstName: string) =>
    `Each student gets a copy, with their own name in place of ${firstName}.`,
}

export const recording = {
  start: 'Record',
  stop: 'Stop recording',
  hint: 'Hold to speak, or tap for hands-free',
  level: 'Microphone level',
  openSettings: 'Open settings',
  failures: {
    permissionDenied: "Saywell can't use the microphone. Allow it in Settings, or type your note.",
    tooShort: 'That was too short to keep. Hold the button while you speak.',
    deviceError:
      "The recording didn't work. Check that no other app is using the microphone and that this phone has free space.",
  },
  transcribing: 'Turning speech into text',
  outcomes: {
    empty: 'No words were heard. The recording is kept.',
    failed: "This couldn't be turned into text. The recording is kept.",
    unavailable:
      "Speech to text isn't available here. The recording is kept. Type, or use your keyboard's dictation.",
  },
  fileMissing: 'This recording is no longer on this phone.',
  remove: 'Remove recording',
  removeWarning: 'The audio is deleted. Its text stays in the note.',
  formatName: (ordinal: number) => `Recording ${ordinal}`,
  formatPlay: (ordinal: number) => `Play recording ${ordinal}`,
  formatPause: (ordinal: number) => `Pause recording ${ordinal}`,
  formatRemove: (ordinal: number) => `Remove recording ${ordinal}`,
}

export const themes = {
  title: 'Themes',
  recurring: 'Recurring themes',
  add: 'Add a theme',
  emptyTitle: 'No themes yet',
  emptyHint: 'Tag your notes to see what this class has in common.',
  startBatch: 'Batch for them',
  writeGroupNote: 'One note for all',
  formatAdd: (theme: string) => `Add theme ${theme}`,
  formatRemove: (theme: string) => `Remove theme ${theme}`,
  formatCount: (theme: string, count: number) => `${theme} (${count})`,
}

export const phrases = {
  title: 'Phrases',
  keep: 'Keep as a phrase',
  kept: 'Phrase kept',
  deleted: 'Phrase deleted',
  anonymousName: 'a classmate',
  formatInsert: (section: string) => `Insert a phrase into ${section}`,
  formatDelete: (phrase: string) => `Delete phrase: ${phrase}`,
}

export const batch = {
  title: 'Batch',
  wholeClass: 'Whole class',
  wholeClassHint: 'One student after another',
  start: 'Start batch',
  onlyAwaiting: 'Only students without feedback',
  awaitingAssignmentHint: 'On this assignment',
  awaitingRecentHint: 'In the last 30 days',
  nobodyAwaiting: 'Nobody is left to give feedback to.',
  replacesUnfinished: 'This replaces your unfinished batch. Its notes and drafts are kept.',
  saveAndNext: 'Save & next',
  previous: 'Previous',
  finish: 'Finish batch',
  resume: 'Resume',
  summaryTitle: 'Batch finished',
  review: 'Drafts to review',
  skipped: 'Skipped',
  needsText: 'There is no feedback in this draft yet.',
  formatEdit: (name: string) => `Edit the note for ${name}`,
  formatSize: (count: number) => `${formatCount(count, 'student')} in this batch`,
  formatResume: (className: string, progress: string) => `Batch for ${className}: ${progress}`,
  formatSummary: (savedCount: number, skippedCount: number) =>
    `${savedCount} saved, ${skippedCount} skipped`,
  formatFinalize: (count: number) => `Make ${formatCount(count, 'draft')} final`,
}
