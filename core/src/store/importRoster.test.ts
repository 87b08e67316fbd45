import fc from 'fast-check'
import { describe, expect, it, vi } from 'vitest'
import { createMemoryNotebookStore } from '../../../test/fakes/notebookStore'
import { buildNotebook, buildStudent, PRO_ENTITLEMENT } from '../../../test/fakes/records'
import { createFakeRuntime, NOW } from '../../../test/fakes/runtime'
import { PlanLimitError } from '../domain/errors'
import { listStudents } from '../logic/queries'
import { planImport } from '../logic/roster/planImport'
import { readRoster } from '../logic/roster/readRoster'
import { importRoster } from './importRoster'

const CLASS_ID = 'class-1'

function createContext(overrides = {}) {
  const notebook = buildNotebook({ entitlement: PRO_ENTITLEMENT, students: [], ...overrides })
  return { store: createMemoryNotebookStore(notebook), runtime: createFakeRuntime() }
}

function planLines({ store }, lines) {
  const csv = ['First name,Last name,ID', ...lines].join('\n')
  const { students } = readRoster(new TextEncoder().encode(csv))
  return planImport(students, listStudents(store.getNotebook(), CLASS_ID))
}

const importLines = (context, lines) => importRoster(context, CLASS_ID, planLines(context, lines))

describe('importRoster', () => {
  it('adds new students to the class', async () => {
    const context = createContext()
    await importLines(context, ['Ann,Lee,007', 'Bo,Diaz,'])
    expect(context.store.getNotebook().students).toMatchObject([
      { classId: CLASS_ID, firstName: 'Ann', lastName: 'Lee', externalId: '007' },
      { classId: CLASS_ID, firstName: 'Bo', lastName: 'Diaz', externalId: undefined },
    ])
  })

  it('keeps the id, share and private note of an updated student', async () => {
    const student = buildStudent({ externalId: '7', privateNote: 'Sits at the front' })
    const context = createContext({ students: [student] })
    await importLines(context, ['Maia,Okafor-Lee,7'])
    expect(context.store.getNotebook().students).toEqual([
      { ...student, firstName: 'Maia', lastName: 'Okafor-Lee', updatedAt: NOW },
    ])
  })

  it('does not touch a student of another class with the same externalId', async () => {
    const student = buildStudent({ classId: 'class-2', externalId: '7' })
    const context = createContext({ students: [student] })
    await importLines(context, ['Ann,Lee,7'])
    expect(context.store.getNotebook().students[0]).toBe(student)
  })

  it('counts added and updated rows but not unchanged ones', async () => {
    const students = [buildStudent(), buildStudent({ id: 'student-2', externalId: '7' })]
    const lines = ['Maya,Okafor,', 'Ann,Lee,7', 'Bo,Diaz,8', 'Cy,Wu,9']
    const summary = await importLines(createContext({ students }), lines)
    expect(summary).toEqual({ addedCount: 2, updatedCount: 1 })
  })

  it('saves additions and updates in one commit', async () => {
    const context = createContext({ students: [buildStudent()] })
    const commit = vi.spyOn(context.store, 'commit')
    await importLines(context, ['Maya,Okafor,7', 'Ann,Lee,8'])
    expect(commit).toHaveBeenCalledOnce()
  })

  it('saves nothing on the free plan', async () => {
    const context = createContext({ entitlement: { isPro: false, lastChecked: NOW } })
    await expect(importLines(context, ['Ann,Lee,7'])).rejects.toThrow(PlanLimitError)
    expect(context.store.getNotebook().students).toEqual([])
  })

  it('rejects if the class no longer exists', async () => {
    const context = createContext({ classes: [] })
    await expect(importLines(context, ['Ann,Lee,7'])).rejects.toThrow(CLASS_ID)
  })

  it('changes nothing when any file is imported a second time', async () => {
    const person = fc.record({
      firstName: fc.constantFrom('Zoë', 'Zoe', 'ZOE', 'Bo'),
      lastName: fc.constantFrom('Lee', 'Diaz'),
      externalId: fc.constantFrom(undefined, undefined, '1', '2', '3'),
    })
    const classList = fc.uniqueArray(person, { selector: (entry) => entry.externalId ?? entry })
    await fc.assert(
      fc.asyncProperty(classList, fc.array(person, { minLength: 1 }), async (existing, people) => {
        const students = existing.map((entry, index) =>
          buildStudent({ id: `student-${index}`, ...entry }),
        )
        const context = createContext({ students })
        const lines = people.map((entry) =>
          [entry.firstName, entry.lastName, entry.externalId].join(),
        )
        await importLines(context, lines)
        expect(await importLines(context, lines)).toEqual({ addedCount: 0, updatedCount: 0 })
      }),
    )
  })
})
