import { wording } from '@saywell/core/data/wording'
import { findById } from '@saywell/core/logic/records'
import { uniq } from 'es-toolkit'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import { listAssignmentOptions, prependUnsetOption } from '../../app/options'
import { useNotebookSelector } from '../../store/useNotebook'
import { Row } from '../../ui/layout'
import { SelectChip } from '../../ui/selectors'
import { type NoteEditorModel, useEditedContent } from './useNoteEditor'

export function AssignmentSelector({ editor }: { editor: NoteEditorModel }) {
  const { student, editContent } = editor
  const assignments = useNotebookSelector((notebook) => notebook.assignments)
  const assignment = findById(
    assignments,
    useEditedContent(editor, (content) => content.assignmentId),
  )
  // After a student moves, their note may refer to an assignment of the previous class.
  const classIds = uniq([student.classId, assignment?.classId ?? student.classId])
  const options = classIds.flatMap((classId) => listAssignmentOptions({ assignments }, classId))
  if (options.length === 0) return null

  return (
    <Row>
      <SelectChip
        icon={ClipboardList}
        label={wording.assignments.label}
        options={prependUnsetOption(wording.assignments.none, options)}
        value={assignment?.id}
        onChange={(assignmentId) => editContent((content) => ({ ...content, assignmentId }))}
      />
    </Row>
  )
}
