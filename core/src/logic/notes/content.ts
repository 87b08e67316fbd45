import { isEqual, pickBy } from 'es-toolkit'
import type { Note, NoteContent, Recording } from '../../domain/note'
import { hasFeedback, SECTION_KEYS, type SectionKey } from '../../domain/sections'
import { splitSentences } from '../structuring/splitSentences'
import { appendSentence, removeSentence } from './sentences'

/** The content that the editor shows and changes. */
export function getWorkingContent(note: Note): NoteContent {
  return note.unsavedContent ?? note.content
}

export function isBlankContent({ recordings, themes, transcript, sections }: NoteContent): boolean {
  const texts = [transcript, ...SECTION_KEYS.map((key) => sections[key])]
  return recordings.length === 0 && themes.length === 0 && texts.every((text) => text.trim() === '')
}

/** Ignores `hasManualEdits`, and treats an undefined field as absent, as storage does. */
export function isSameContent(left: NoteContent, right: NoteContent): boolean {
  const isCompared = (value: unknown, key: keyof NoteContent) =>
    value !== undefined && key !== 'hasManualEdits'
  return isEqual(pickBy(left, isCompared), pickBy(right, isCompared))
}

/** Whether a bulk save may make the note final: it has feedback, and no take's text is missing. */
export function isReadyToFinalize({ sections, recordings }: NoteContent): boolean {
  return (
    hasFeedback(sections) && recordings.every(({ transcription }) => transcription !== 'failed')
  )
}

export function setTranscript(content: NoteContent, transcript: string): NoteContent {
  const baseline = content.structuredTranscript ?? content.transcript
  return {
    ...content,
    transcript,
    structuredTranscript: baseline === transcript ? undefined : baseline,
  }
}

/** Adds `text` on a new line, which structuring treats as a sentence boundary. */
export function appendTranscript(content: NoteContent, text: string): NoteContent {
  return setTranscript(content, `${content.transcript.trimEnd()}\n${text}`.trim())
}

export function setTranscription(
  content: NoteContent,
  fileName: string,
  transcription: Recording['transcription'],
): NoteContent {
  const recordings = content.recordings.map((recording) =>
    recording.fileName === fileName ? { ...recording, transcription } : recording,
  )
  return { ...content, recordings }
}

export function removeRecording(content: NoteContent, fileName: string): NoteContent {
  return {
    ...content,
    recordings: content.recordings.filter((recording) => recording.fileName !== fileName),
  }
}

export function setSection(content: NoteContent, section: SectionKey, text: string): NoteContent {
  return { ...content, sections: { ...content.sections, [section]: text }, hasManualEdits: true }
}

export function appendToSection(
  content: NoteContent,
  section: SectionKey,
  sentence: string,
): NoteContent {
  return setSection(content, section, appendSentence(content.sections[section], sentence))
}

export function moveSentence(
  content: NoteContent,
  sentence: string,
  source: SectionKey,
  target: SectionKey,
): NoteContent {
  if (!splitSentences(content.sections[source]).includes(sentence)) return content
  const remainingText = removeSentence(content.sections[source], sentence)
  return appendToSection(setSection(content, source, remainingText), target, sentence)
}

/** Undoes structuring. Text added to the transcript since `previous` is left to be merged. */
export function restoreSections(content: NoteContent, previous: NoteContent): NoteContent {
  const { sections, engine, hasManualEdits, transcript, structuredTranscript } = previous
  return setTranscript(
    { ...content, sections, engine, hasManualEdits, transcript, structuredTranscript },
    content.transcript,
  )
}
