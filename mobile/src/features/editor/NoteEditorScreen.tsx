import { wording } from '@saywell/core/data/wording'
import { formatShortDate } from '@saywell/core/logic/dates'
import { findById, getById } from '@saywell/core/logic/records'
import { uniq } from 'es-toolkit'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import { listAssignmentOptions, prependUnsetOption } from '../../app/options'
import type { RouteProps } from '../../app/routes'
import { useNotebook } from '../../store/useNotebook'
import { Button } from '../../ui/Button'
import { Row } from '../../ui/layout'
import { SelectChip } from '../../ui/selectors'
import { useNoteShareAction } from '../printing/useNoteShareAction'
import { NoteEditor } from './NoteEditor'
import { useNoteEditor } from './useNoteEditor'
import { useNoteMenuAction } from './useNoteMenuAction'
import { useSaveActions } from './useSaveActions'

export function NoteEditorScreen({ route, navigation }: RouteProps<'NoteEditor'>) {
  const { noteId, ...fields } = route.params
  const editor = useNoteEditor({ id: noteId, ...fields, tone: useNotebook().settings.defaultTone })
  const { notebook, note, content, student, editContent } = editor
  const closeScreen = () => navigation.goBack()
  const { primaryAction, secondaryAction } = useSaveActions(editor, closeScreen)
  const shareAction = useNoteShareAction(note)
  const menuAction = useNoteMenuAction(note, closeScreen)

  // After a student moves, their note may refer to an assignment of the previous class.
  const assignment = findById(notebook.assignments, content.assignmentId)
  const classIds = uniq([student.classId, assignment?.classId ?? student.classId])
  const assignmentOptions = classIds.flatMap((classId) => listAssignmentOptions(notebook, classId))

  return (
    <NoteEditor
      editor={editor}
      subtitle={wording.common.joinDetails(
        formatShortDate(note.createdAt),
        getById(notebook.classes, student.classId).name,
      )}
      actions={editor.isStored ? [shareAction, menuAction] : []}
      toolbar={
        assignmentOptions.length > 0 && (
          <Row>
            <SelectChip
              icon={ClipboardList}
              label={wording.assignments.label}
              options={prependUnsetOption(wording.assignments.none, assignmentOptions)}
              value={assignment?.id}
              onChange={(assignmentId) => editContent((current) => ({ ...current, assignmentId }))}
            />
          </Row>
        )
      }
      secondaryButton={<Button {...secondaryAction} variant="secondary" isFlexible />}
      primaryButton={<Button {...primaryAction} isFlexible />}
    />
  )
}
