import { range } from 'es-toolkit'
import { expect, it } from 'vitest'
import { buildNote, buildNotebook, buildStudent } from '../../../test/fakes/records'
import { NOW } from '../../../test/fakes/runtime'
import { listClassThemes, listStudentsWithTheme } from './classThemes'

const buildTaggedNote = (studentId, themes) => buildNote({ studentId, content: { themes } })

const notebook = buildNotebook({
  students: [
    buildStudent({ id: 'ben', firstName: 'Ben' }),
    buildStudent({ id: 'ann', firstName: 'Ann' }),
    buildStudent({ id: 'cai', classId: 'class-2' }),
  ],
  notes: [
    ...range(3).map(() => buildTaggedNote('ann', ['spelling'])),
    buildTaggedNote('ann', ['fractions']),
    buildTaggedNote('ben', ['Fractions']),
    buildTaggedNote('cai', ['fractions']),
  ],
})

it('ranks the themes of a class by student count, not note count', () => {
  expect(listClassThemes(notebook, 'class-1', NOW)).toEqual([
    { theme: 'fractions', studentIds: ['ann', 'ben'] },
    { theme: 'spelling', studentIds: ['ann'] },
  ])
})

it('lists the students with a theme in register order', () => {
  const students = listStudentsWithTheme(notebook, 'class-1', 'FRACTIONS', NOW)
  expect(students.map(({ id }) => id)).toEqual(['ann', 'ben'])
})
