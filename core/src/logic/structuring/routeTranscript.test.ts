import { describe, expect, it } from 'vitest'
import { routeTranscript } from './routeTranscript'

const EMPTY_SECTIONS = { strengths: [], growthAreas: [], nextSteps: [], closing: [] }

function expectSections(transcript, expected) {
  expect(routeTranscript(transcript)).toEqual({ ...EMPTY_SECTIONS, ...expected })
}

describe('splitting', () => {
  it.each([
    'Reading is strong. Needs to show working. Next time try a plan.',
    'Reading is strong, needs to show working, next time try a plan.',
    'Reading is strong Needs to show working Next time try a plan.',
    'reading is strong needs to show working next time try a plan',
    'reading is strong\nneeds to show working\r\n\nnext time try a plan',
  ])('fills three sections from %j', (transcript) => {
    expectSections(transcript, {
      strengths: ['Reading is strong.'],
      growthAreas: ['Needs to show working.'],
      nextSteps: ['Next time try a plan.'],
    })
  })

  it.each([
    'the intro is great but the ending is rushed',
    'Although the intro is great, the ending is rushed.',
    'The intro is great; however, the ending is rushed.',
    'The intro is great—but the ending is rushed.',
  ])('splits the contrast in %j', (transcript) => {
    expectSections(transcript, {
      strengths: ['The intro is great.'],
      growthAreas: ['The ending is rushed.'],
    })
  })

  it('keeps clauses of one section in one sentence', () => {
    const sentence = 'The map is neat, and the key is clear.'
    expectSections(sentence, { strengths: [sentence] })
  })

  it('does not cut a relative clause out of unpunctuated speech', () => {
    expectSections('i love the words you chose', { strengths: ['I love the words you chose.'] })
  })

  it.each([
    ['for your second draft try a shorter title', 'For your second draft try a shorter title.'],
    ['if he wants a merit he should cite more', 'If he wants a merit he should cite more.'],
  ])('keeps the opening phrase of %j with its main clause', (transcript, expected) => {
    expectSections(transcript, { nextSteps: [expected] })
  })

  it('splits unpunctuated speech before an "-ing" subject', () => {
    expectSections('you mastered the formula sketching the curve was harder', {
      strengths: ['You mastered the formula.'],
      growthAreas: ['Sketching the curve was harder.'],
    })
  })

  it.each(['', ' \n ', 'Um, uh.'])('returns empty sections for %j', (transcript) => {
    expectSections(transcript, {})
  })
})

describe('cues', () => {
  it.each([
    'She no longer struggles with commas.',
    'You didn’t make a single spelling mistake.',
    'He is not afraid to ask.',
    'You tried hard.',
    'He has fixed the errors.',
    'She stays calm even when she is stuck.',
    'Excellent essay on crop failure.',
    'You should be proud of this.',
    'A well-argued essay.',
    'She shows curiosity with tricky puzzles.',
    'You covered the required topics correctly.',
  ])('routes %j to strengths', (sentence) => {
    expectSections(`Spelling is weak.\n${sentence}`, {
      growthAreas: ['Spelling is weak.'],
      strengths: [sentence],
    })
  })

  it.each([
    'The ending is not very strong.',
    'It isn’t always easy to read.',
    'He struggles to write clear, accurate sentences.',
    'She does not notice her mistakes.',
    'He has not fixed the errors.',
    'He no longer tries.',
    'You should have labelled the axes.',
    'Good ideas without a clear structure.',
    'The argument is unconvincing.',
    'He finds neat presentation hard.',
    'He needs to slow down and check his work.',
  ])('routes %j to growth areas', (sentence) => {
    expectSections(sentence, { growthAreas: [sentence] })
  })

  it.each([
    'Use strong verbs.',
    'Before you start, write a clear plan.',
    'Sand the edges.',
    'Don’t rush.',
    'She would benefit from a tutor.',
    'Even better if you added a quotation.',
    'A good idea would be a checklist.',
    'He should reread p. 12 with Mr. Lee.',
    'Next time you need to check.',
    'Personalise the greeting.',
    'She will need to bring a compass.',
  ])('routes %j to next steps', (sentence) => {
    expectSections(sentence, { nextSteps: [sentence] })
  })

  it('keeps a note without any cue out of strengths', () => {
    expectSections('He naps at his desk.', { growthAreas: ['He naps at his desk.'] })
  })

  it('keeps a sentence without a cue with the one before it', () => {
    expectSections('Commas are missing. Capitals as well.', {
      growthAreas: ['Commas are missing.', 'Capitals as well.'],
    })
  })

  it('treats a clause without a cue after praise and "but" as a growth area', () => {
    expectSections('Lovely poster but it is in pencil.', {
      strengths: ['Lovely poster.'],
      growthAreas: ['It is in pencil.'],
    })
  })
})

describe('a note with advice and a missing section', () => {
  it('routes a neutral statement to growth areas when no fault is named', () => {
    const routed = routeTranscript('Neat layout. You added the powers. Reread the rule.')
    expect(routed.growthAreas).toEqual(['You added the powers.'])
  })

  it('keeps a credited skill in strengths', () => {
    const routed = routeTranscript('Neat layout. You labelled the axes. Add a title.')
    expect(routed.strengths).toEqual(['Neat layout.', 'You labelled the axes.'])
  })

  it('routes a neutral opening to strengths when nothing is praised', () => {
    const routed = routeTranscript('The poem rhymes. It is rushed. Add a verse.')
    expect(routed.strengths).toEqual(['The poem rhymes.'])
  })
})

describe('headings', () => {
  it('lets a heading override the cues under it', () => {
    expectSections(
      'Strengths: a struggle won. Growth areas: good manners. Next steps: neat work.',
      {
        strengths: ['A struggle won.'],
        growthAreas: ['Good manners.'],
        nextSteps: ['Neat work.'],
      },
    )
  })

  it('finds headings in unpunctuated speech', () => {
    expectSections('what went well maps next steps contours closing message see you soon', {
      strengths: ['Maps.'],
      nextSteps: ['Contours.'],
      closing: ['See you soon.'],
    })
  })

  it('applies a heading on its own line to the list under it', () => {
    expectSections('Next steps:\n- strong verbs\n- clear labels', {
      nextSteps: ['Strong verbs.', 'Clear labels.'],
    })
  })

  it('lets later criticism leave a lone strengths heading', () => {
    expectSections('Strengths: maps. The key is missing.', {
      strengths: ['Maps.'],
      growthAreas: ['The key is missing.'],
    })
  })

  it('ends a dictated closing at the end of its line', () => {
    expectSections('Closing message, see you soon.\nGreat map.', {
      strengths: ['Great map.'],
      closing: ['See you soon.'],
    })
  })

  it('keeps heading words that are part of a sentence', () => {
    expectSections('One of her strengths is art. Her next step is shading.', {
      strengths: ['One of her strengths is art.'],
      nextSteps: ['Her next step is shading.'],
    })
  })
})

describe('wording', () => {
  it('removes fillers', () => {
    expectSections('Um, so, the, uh, intro is, you know, really good, um.', {
      strengths: ['The intro is really good.'],
    })
  })

  it.each([
    'Well done!',
    'So proud of you.',
    'Right angles are secure.',
    'She knows her er verbs.',
    'pH is correct.',
    'Er hat sehr gut gelesen, aber um die Ecke ist es schwer.',
    'Su lectura es muy buena pero no ha hecho la tarea.',
    '阅读很好，但是需要多练习',
  ])('keeps %j unchanged', (sentence) => {
    expect(Object.values(routeTranscript(sentence)).flat()).toEqual([sentence])
  })
})
