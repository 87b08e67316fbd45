import { describe, expect, it } from 'vitest'
import { buildDraft } from '../../../../test/fakes/drafts'
import { appendTranscript, restoreSections, setSection, setTranscript } from './content'
import { mergeTranscriptChanges, structureWithTemplate } from './template'

const CLOSING_OPTIONS = { firstName: 'Maya', seed: 'note-1' }
const TRANSCRIPT = 'Reading is strong. Needs to show working. Next time try a plan.'
const structured = structureWithTemplate(buildDraft(TRANSCRIPT).content, CLOSING_OPTIONS)
const edited = setSection(structured, 'strengths', 'Writing is strong.')

const mergeTranscript = (content, transcript) =>
  mergeTranscriptChanges(setTranscript(content, transcript), CLOSING_OPTIONS).sections

it('changes the closing with the tone', () => {
  const formal = structureWithTemplate({ ...structured, tone: 'formal' }, CLOSING_OPTIONS)
  expect(formal.sections.closing).toContain('Maya')
  expect(formal.sections.closing).not.toBe(structured.sections.closing)
})

describe('mergeTranscriptChanges', () => {
  it('appends added text without undoing an edit', () => {
    expect(mergeTranscript(edited, `${TRANSCRIPT}\nSpelling is excellent.`)).toEqual({
      ...edited.sections,
      strengths: 'Writing is strong. Spelling is excellent.',
    })
  })

  it.each(['growthAreas', 'closing'])('does not refill %s after it was cleared', (section) => {
    const cleared = setSection(structured, section, '')
    expect(mergeTranscript(cleared, `${TRANSCRIPT}\nSpelling is excellent.`)[section]).toBe('')
  })

  it('removes an unedited sentence that was deleted from the transcript', () => {
    expect(mergeTranscript(edited, 'Reading is strong. Next time try a plan.').growthAreas).toBe('')
  })

  it('keeps an edited sentence that was deleted from the transcript', () => {
    expect(mergeTranscript(edited, 'Next time try a plan.').strengths).toBe('Writing is strong.')
  })

  it('does not duplicate a correction made in both the section and the transcript', () => {
    expect(mergeTranscript(edited, TRANSCRIPT.replace('Reading', 'Writing'))).toEqual(
      edited.sections,
    )
  })

  it('keeps the sections when the transcript is cleared', () => {
    expect(mergeTranscript(structured, '')).toEqual(structured.sections)
  })

  it('adds a closing to sections that were typed before the first structuring', () => {
    const typed = setSection(buildDraft().content, 'strengths', 'Neat work.')
    expect(mergeTranscript(typed, TRANSCRIPT).closing).toBe(structured.sections.closing)
  })
})

describe('restoreSections', () => {
  const restructured = structureWithTemplate(edited, CLOSING_OPTIONS)

  it('restores the edits that structuring replaced', () => {
    expect(restoreSections(restructured, edited)).toEqual(edited)
  })

  it('leaves text added since structuring to be merged', () => {
    const restored = restoreSections(
      appendTranscript(restructured, 'Spelling is excellent.'),
      edited,
    )
    const { sections } = mergeTranscriptChanges(restored, CLOSING_OPTIONS)
    expect(sections.strengths).toBe('Writing is strong. Spelling is excellent.')
  })
})
