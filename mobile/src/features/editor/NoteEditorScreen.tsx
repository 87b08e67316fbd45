import { wording } from '@saywell/core/data/wording'
import { formatShortDate } from '@saywell/core/logic/dates'
import { getById } from '@saywell/core/logic/records'
import Share from 'lucide-react-native/icons/share'
import type { RouteProps } from '../../app/routes'
import { useApp } from '../../store/useApp'
import { useNotebookSelector } from '../../store/useNotebook'
import { Button } from '../../ui/Button'
import { openNoteShareMenu } from '../printing/openNoteShareMenu'
import { AssignmentSelector } from './AssignmentSelector'
import { NoteEditor } from './NoteEditor'
import { useNoteEditor } from './useNoteEditor'
import { useNoteMenuAction } from './useNoteMenuAction'
import { useSaveActions } from './useSaveActions'

export function NoteEditorScreen({ route, navigation }: RouteProps<'NoteEditor'>) {
  const { noteId, ...fields } = route.params
  const app = useApp()
  const tone = useNotebookSelector(({ settings }) => settings.defaultTone)
  const editor = useNoteEditor({ id: noteId, ...fields, tone })
  const createdAt = useNotebookSelector((notebook) => editor.selectNote(notebook).createdAt)
  const className = useNotebookSelector(
    ({ classes }) => getById(classes, editor.student.classId).name,
  )
  const closeScreen = () => navigation.goBack()
  const { primaryAction, secondaryAction } = useSaveActions(editor, closeScreen)
  const menuAction = useNoteMenuAction(editor, closeScreen)
  const shareAction = {
    icon: Share,
    label: wording.printing.shareNote,
    onPress: () => openNoteShareMenu(app, noteId),
  }

  return (
    <NoteEditor
      editor={editor}
      subtitle={wording.common.joinDetails(formatShortDate(createdAt), className)}
      actions={editor.isStored ? [shareAction, menuAction] : []}
      toolbar={<AssignmentSelector editor={editor} />}
      secondaryButton={<Button {...secondaryAction} variant="secondary" isFlexible />}
      primaryButton={<Button {...primaryAction} isFlexible />}
    />
  )
}
