import { wording } from '@saywell/core/data/wording'
import { hasFeedback } from '@saywell/core/domain/sections'
import { buildNoteSheet, formatNoteText } from '@saywell/core/logic/documents/feedbackSheets'
import { getById } from '@saywell/core/logic/records'
import Copy from 'lucide-react-native/icons/copy'
import FileText from 'lucide-react-native/icons/file-text'
import Share from 'lucide-react-native/icons/share'
import { copyText } from '../../app/copyText'
import { openActionMenu } from '../../app/openActionMenu'
import type { AppContext } from '../../store/createAppContext'
import { showSnackbar } from '../../ui/Snackbar'
import { listNoteLinkMenuItems } from '../sharing/listNoteLinkMenuItems'
import { sharePdf } from './sharePdf'

const text = wording.printing

export function openNoteShareMenu(app: AppContext, noteId: string): void {
  const note = getById(app.store.getNotebook().notes, noteId)
  if (!hasFeedback(note.content.sections)) {
    showSnackbar(wording.notes.feedbackMissing)
    return
  }

  const getNoteText = () => formatNoteText(app.store.getNotebook(), noteId)
  const exportPdf = () =>
    sharePdf(app, (notebook, paperSize) => buildNoteSheet(notebook, { noteId, paperSize }))
  const items = [
    { icon: Copy, title: text.copyText, action: () => copyText(getNoteText()) },
    { icon: Share, title: text.shareText, action: () => app.exporter.shareText(getNoteText()) },
    { icon: FileText, title: text.exportPdf, action: exportPdf },
    ...(note.status === 'final' ? listNoteLinkMenuItems(app, note) : []),
  ]
  openActionMenu(text.shareNote, items, note.unsavedContent && text.savedVersionNotice)
}
