import { wording } from '@saywell/core/data/wording'
import type { Note } from '@saywell/core/domain/note'
import { hasFeedback } from '@saywell/core/domain/sections'
import { buildNoteSheet, formatNoteText } from '@saywell/core/logic/documents/feedbackSheets'
import Copy from 'lucide-react-native/icons/copy'
import FileText from 'lucide-react-native/icons/file-text'
import Share from 'lucide-react-native/icons/share'
import { copyText } from '../../app/copyText'
import { openActionMenu } from '../../app/openActionMenu'
import { useApp } from '../../store/useApp'
import type { IconAction } from '../../ui/IconButton'
import { showSnackbar } from '../../ui/Snackbar'
import { listNoteLinkMenuItems } from '../sharing/listNoteLinkMenuItems'
import { sharePdf } from './sharePdf'

const text = wording.printing

export function useNoteShareAction(note: Note): IconAction {
  const app = useApp()
  const getNoteText = () => formatNoteText(app.store.getNotebook(), note.id)
  const exportPdf = () =>
    sharePdf(app, (notebook, paperSize) => buildNoteSheet(notebook, { noteId: note.id, paperSize }))

  function openShareMenu() {
    if (!hasFeedback(note.content.sections)) {
      showSnackbar(wording.notes.feedbackMissing)
      return
    }
    const items = [
      { icon: Copy, title: text.copyText, action: () => copyText(getNoteText()) },
      { icon: Share, title: text.shareText, action: () => app.exporter.shareText(getNoteText()) },
      { icon: FileText, title: text.exportPdf, action: exportPdf },
      ...(note.status === 'final' ? listNoteLinkMenuItems(app, note) : []),
    ]
    openActionMenu(text.shareNote, items, note.unsavedContent && text.savedVersionNotice)
  }

  return { icon: Share, label: text.shareNote, onPress: openShareMenu }
}
