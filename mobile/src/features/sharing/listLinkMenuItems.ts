import { wording } from '@saywell/core/data/wording'
import type { Exporter } from '@saywell/core/ports/files'
import Link from 'lucide-react-native/icons/link'
import Send from 'lucide-react-native/icons/send'
import { copyText } from '../../app/copyText'
import type { ActionMenuItem } from '../../app/openActionMenu'

export function listLinkMenuItems(link: string, exporter: Exporter): ActionMenuItem[] {
  return [
    { icon: Link, title: wording.sharing.copyLink, action: () => copyText(link) },
    { icon: Send, title: wording.sharing.shareLink, action: () => exporter.shareText(link) },
  ]
}
