import type { Note } from '@saywell/core/domain/note'
import type { Notebook } from '@saywell/core/domain/notebook'
import { createNoteMatcher, type NoteQuery } from '@saywell/core/logic/search'
import { startTransition, useEffect, useState } from 'react'

const PAGE_SIZE = 50
/** Notes scanned between frames, so that typing stays responsive in a notebook of any size. */
const SLICE_SIZE = 500

/** Scans newest first and stops once a page is full. `matches` is undefined until the first scan. */
export function useNoteSearch(
  notebook: Notebook,
  { text, classId, assignmentId, status }: NoteQuery,
) {
  const [matches, setMatches] = useState<Note[]>()
  const [limit, setLimit] = useState(PAGE_SIZE)

  useEffect(() => {
    const isMatch = createNoteMatcher(notebook, { text, classId, assignmentId, status })
    const found: Note[] = []

    function scanSlice(start: number) {
      const end = start + SLICE_SIZE
      for (const note of notebook.notes.slice(start, end)) {
        if (found.length < limit && isMatch(note)) found.push(note)
      }
      const isComplete = found.length === limit || end >= notebook.notes.length
      if (isComplete || (start === 0 && found.length > 0 && limit === PAGE_SIZE)) {
        startTransition(() => setMatches([...found]))
      }
      if (!isComplete) timer = setTimeout(() => scanSlice(end))
    }

    let timer = setTimeout(() => scanSlice(0))
    return () => clearTimeout(timer)
  }, [notebook, text, classId, assignmentId, status, limit])

  function loadMore() {
    if (matches?.length === limit) setLimit(limit * 2)
  }

  return { matches, loadMore }
}
