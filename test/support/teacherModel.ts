import { omitBy } from 'es-toolkit'
import { FREE_ENTITLEMENT } from '../../core/src/domain/entitlement'
import { getWorkingContent, setSection } from '../../core/src/logic/notes/content'
import { getById } from '../../core/src/logic/records'
import { commitWithAudioCleanup } from '../../core/src/store/audioCleanup'
import { addClass, archiveClass, deleteClass, unarchiveClass } from '../../core/src/store/classes'
import {
  deleteNote,
  discardUnsavedContent,
  editNoteContent,
  insertNote,
} from '../../core/src/store/notes'
import { moveNote } from '../../core/src/store/reassignNotes'
import { saveFinalNotes } from '../../core/src/store/saveNotes'
import { addStudent, deleteStudents, moveStudent } from '../../core/src/store/students'
import { buildRecording } from '../fakes/audioStore'
import { buildClass, buildNote, buildStudent, PRO_ENTITLEMENT } from '../fakes/records'

/** Records are keyed by id, in creation order. Each note has one audio file, named by its id. */
export const createModel = (classId, studentIds) => ({
  isPro: false,
  classes: { [classId]: { isArchived: false } },
  students: Object.fromEntries(studentIds.map((id) => [id, { classId }])),
  notes: {},
  unreadableValues: [],
})

function projectRecords(records, projectRecord) {
  const projection = Object.fromEntries(records.map((record) => [record.id, projectRecord(record)]))
  if (Object.keys(projection).length < records.length) throw new Error('Duplicate id in records')
  return projection
}

/** Reduces `notebook` to the shape of the model. */
export const projectNotebook = (notebook) => ({
  isPro: notebook.entitlement.isPro,
  classes: projectRecords(notebook.classes, ({ isArchived }) => ({ isArchived })),
  students: projectRecords(notebook.students, ({ classId }) => ({ classId })),
  notes: projectRecords(notebook.notes, (note) => ({
    studentId: note.studentId,
    workingText: getWorkingContent(note).sections.strengths,
    finalText: note.status === 'final' ? note.content.sections.strengths : undefined,
  })),
  unreadableValues: notebook.unreadableValues,
})

const findEditableClassId = ({ classes }) =>
  Object.keys(classes).find((id) => !classes[id].isArchived)
const countStudents = (model, classId) =>
  Object.values(model.students).filter((student) => student.classId === classId).length
const canAddStudent = (model, { classId }) =>
  classId === findEditableClassId(model) && countStudents(model, classId) < 10
const canEditStudent = (model, { studentId }) =>
  model.students[studentId].classId === findEditableClassId(model)

function deleteWithCascade(model, collection, deletedId) {
  model[collection] = omitBy(model[collection], (_, id) => id === deletedId)
  model.students = omitBy(model.students, ({ classId }) => !model.classes[classId])
  model.notes = omitBy(model.notes, ({ studentId }) => !model.students[studentId])
}

const commitChange = (change) => (context, ids) =>
  commitWithAudioCleanup(context, (notebook) => change(notebook, ids, context.runtime.time))

/** `isFree` says whether the free plan allows the action. */
const defineAction = (requiredIds, action) => ({ requiredIds, isFree: () => true, ...action })

export const TEACHER_ACTIONS = {
  changePlan: defineAction([], {
    runOnModel: (model) => (model.isPro = !model.isPro),
    runOnCore: commitChange((notebook) => ({
      ...notebook,
      entitlement: notebook.entitlement.isPro ? FREE_ENTITLEMENT : PRO_ENTITLEMENT,
    })),
  }),
  addClass: defineAction([], {
    isFree: (model) => !findEditableClassId(model),
    runOnModel: (model, { newId }) => (model.classes[newId] = { isArchived: false }),
    runOnCore: commitChange((notebook, { newId }, now) =>
      addClass(notebook, buildClass({ id: newId, createdAt: now }), now),
    ),
  }),
  toggleArchived: defineAction(['classId'], {
    isFree: (model, { classId }) =>
      !model.classes[classId].isArchived ||
      (!findEditableClassId(model) && countStudents(model, classId) <= 10),
    runOnModel: ({ classes }, { classId }) =>
      (classes[classId].isArchived = !classes[classId].isArchived),
    runOnCore: commitChange((notebook, { classId }, now) =>
      getById(notebook.classes, classId).isArchived
        ? unarchiveClass(notebook, classId, now)
        : archiveClass(notebook, classId),
    ),
  }),
  deleteClass: defineAction(['classId'], {
    runOnModel: (model, { classId }) => deleteWithCascade(model, 'classes', classId),
    runOnCore: commitChange((notebook, { classId }) => deleteClass(notebook, classId)),
  }),
  addStudent: defineAction(['classId'], {
    isFree: canAddStudent,
    runOnModel: (model, { newId, classId }) => (model.students[newId] = { classId }),
    runOnCore: commitChange((notebook, { newId, classId }, now) =>
      addStudent(notebook, buildStudent({ id: newId, classId }), now),
    ),
  }),
  moveStudent: defineAction(['classId', 'studentId'], {
    isFree: (model, ids) =>
      model.students[ids.studentId].classId === ids.classId || canAddStudent(model, ids),
    runOnModel: (model, { studentId, classId }) => (model.students[studentId] = { classId }),
    runOnCore: commitChange((notebook, { studentId, classId }, now) =>
      moveStudent(notebook, studentId, classId, now),
    ),
  }),
  deleteStudent: defineAction(['studentId'], {
    runOnModel: (model, { studentId }) => deleteWithCascade(model, 'students', studentId),
    runOnCore: commitChange((notebook, { studentId }) => deleteStudents(notebook, [studentId])),
  }),
  addDraft: defineAction(['studentId'], {
    runOnModel: (model, { newId, studentId }) =>
      (model.notes[newId] = { studentId, workingText: newId }),
    async runOnCore({ store, runtime, audioStore }, { newId, studentId }) {
      const note = buildNote({
        id: newId,
        studentId,
        status: 'draft',
        content: { recordings: [buildRecording(await audioStore.saveRecording(newId))] },
        sections: { strengths: newId },
        createdAt: runtime.time,
      })
      store.update((notebook) => insertNote(notebook, note))
    },
  }),
  editNote: defineAction(['noteId'], {
    runOnModel: (model, { noteId, newId }) => (model.notes[noteId].workingText = newId),
    runOnCore({ store, runtime }, { noteId, newId }) {
      const edit = (content) => setSection(content, 'strengths', newId)
      store.update((notebook) => editNoteContent(notebook, noteId, edit, runtime.time))
    },
  }),
  saveFinal: defineAction(['noteId'], {
    isFree: (model, { noteId }) => canEditStudent(model, model.notes[noteId]),
    runOnModel: ({ notes }, { noteId }) => (notes[noteId].finalText = notes[noteId].workingText),
    runOnCore: (context, { noteId }) => saveFinalNotes(context, [noteId]),
  }),
  discardEdits: defineAction(['noteId'], {
    runOnModel: ({ notes }, { noteId }) =>
      (notes[noteId].workingText = notes[noteId].finalText ?? notes[noteId].workingText),
    runOnCore: commitChange((notebook, { noteId }) => discardUnsavedContent(notebook, noteId)),
  }),
  moveNote: defineAction(['noteId', 'studentId'], {
    isFree: canEditStudent,
    runOnModel: (model, { noteId, studentId }) => (model.notes[noteId].studentId = studentId),
    runOnCore: commitChange((notebook, { noteId, studentId, newId }, now) =>
      moveNote(notebook, { noteId, studentId, replacementNoteId: newId }, now),
    ),
  }),
  deleteNote: defineAction(['noteId'], {
    runOnModel: (model, { noteId }) => deleteWithCascade(model, 'notes', noteId),
    runOnCore: commitChange((notebook, { noteId }) => deleteNote(notebook, noteId)),
  }),
}
