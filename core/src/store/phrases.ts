import { isEqual } from 'es-toolkit'
import type { Notebook } from '../domain/notebook'
import type { Phrase } from '../domain/phrase'
import type { SectionKey } from '../domain/sections'
import { splitAtName } from '../logic/nameMentions'
import { getById, removeById, updateById } from '../logic/records'
import type { Runtime } from '../ports/runtime'

interface PhraseSource {
  sentence: string
  section: SectionKey
  studentId: string
}

/** Stores no name: the student's own separates `segments`, and any other student's is anonymized. */
export function createPhrase(
  notebook: Notebook,
  { sentence, section, studentId }: PhraseSource,
  runtime: Runtime,
): Phrase {
  const segments = splitAtName(sentence, getById(notebook.students, studentId), notebook.students)
  return { id: runtime.createId(), segments, section, useCount: 0, createdAt: runtime.getTime() }
}

/** Ignores a duplicate. */
export function addPhrase(notebook: Notebook, phrase: Phrase): Notebook {
  if (notebook.phrases.some(({ segments }) => isEqual(segments, phrase.segments))) return notebook
  return { ...notebook, phrases: [...notebook.phrases, phrase] }
}

export function recordPhraseUse(notebook: Notebook, phraseId: string): Notebook {
  const phrases = updateById(notebook.phrases, phraseId, (phrase) => ({
    ...phrase,
    useCount: phrase.useCount + 1,
  }))
  return { ...notebook, phrases }
}

export function deletePhrase(notebook: Notebook, phraseId: string): Notebook {
  return { ...notebook, phrases: removeById(notebook.phrases, phraseId) }
}
