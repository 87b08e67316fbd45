import { wording } from '@saywell/core/data/wording'
import type { Note } from '@saywell/core/domain/note'
import { formatShareLink } from '@saywell/core/logic/sharing/link'
import { getNoteLinkStatus } from '@saywell/core/logic/sharing/status'
import { publishNoteLink } from '@saywell/core/store/sharing/publish'
import { revokeNoteLink } from '@saywell/core/store/sharing/revoke'
import Link from 'lucide-react-native/icons/link'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Unlink from 'lucide-react-native/icons/unlink'
import { type ActionMenuItem, openActionMenu } from '../../app/openActionMenu'
import type { AppContext } from '../../store/createAppContext'
import { runWithProgress } from '../../ui/sheets/runWithProgress'
import { showSnackbar } from '../../ui/Snackbar'
import { getProBadge } from '../plan/getProBadge'
import { getSharingContext } from './getSharingContext'
import { listLinkMenuItems } from './listLinkMenuItems'

const text = wording.sharing

/** The link actions that apply to a final note in its present state. */
export function listNoteLinkMenuItems(app: AppContext, note: Note): (ActionMenuItem | false)[] {
  const status = getNoteLinkStatus(app.store.getNotebook(), note)
  const link =
    app.cloud && note.share?.publication && formatShareLink(app.cloud.viewerUrl, note.share)

  async function publishLink() {
    const publishedLink = await runWithProgress(text.publishing, () =>
      publishNoteLink(getSharingContext(app), note.id),
    )
    openActionMenu(text.linkReady, listLinkMenuItems(publishedLink, app.exporter))
  }

  async function revokeLink() {
    await runWithProgress(text.takingDown, () => revokeNoteLink(getSharingContext(app), note.id))
    showSnackbar(text.linkRevoked)
  }

  return [
    status === 'notShared' && {
      icon: Link,
      title: text.createLink,
      subtitle: text.createLinkHint,
      badge: getProBadge(app),
      action: publishLink,
    },
    status === 'needsUpdate' && {
      icon: RefreshCw,
      title: text.updateLink,
      subtitle: text.statusHints.needsUpdate,
      badge: getProBadge(app),
      action: publishLink,
    },
    ...(link ? listLinkMenuItems(link, app.exporter) : []),
    note.share?.mayBeOnline === true && {
      icon: Unlink,
      title: text.revokeLink,
      isDestructive: true,
      action: revokeLink,
    },
  ]
}
