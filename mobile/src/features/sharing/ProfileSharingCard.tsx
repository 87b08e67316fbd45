import { wording } from '@saywell/core/data/wording'
import type { Student } from '@saywell/core/domain/student'
import { formatFullName } from '@saywell/core/logic/names'
import { formatShareLink } from '@saywell/core/logic/sharing/link'
import { getProfileStatus } from '@saywell/core/logic/sharing/status'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { openActionMenu } from '../../app/openActionMenu'
import { useStackNavigation } from '../../app/routes'
import { useApp } from '../../store/useApp'
import { useNotebook } from '../../store/useNotebook'
import { useNow } from '../../store/useNow'
import { Button } from '../../ui/Button'
import { Card } from '../../ui/Card'
import { Chip } from '../../ui/Chip'
import { Group } from '../../ui/Group'
import { IconButton } from '../../ui/IconButton'
import { Column, Row } from '../../ui/layout'
import { Text } from '../../ui/Text'
import { listLinkMenuItems } from './listLinkMenuItems'
import { QrCode } from './QrCode'
import { STATUS_BADGES } from './statusBadges'
import { useProfileSharing } from './useProfileSharing'

const text = wording.sharing
const PUBLISH_LABELS = { notShared: text.publish, needsUpdate: text.update, shared: text.republish }

export function ProfileSharingCard({ student }: { student: Student }) {
  const navigation = useStackNavigation()
  const { cloud, exporter } = useApp()
  const status = getProfileStatus(useNotebook(), student, useNow())
  const { publishAction, revokeAction, resetAction } = useProfileSharing(student.id)
  if (!cloud) return <Group label={text.title} footnote={text.notSetUp} />

  const { mayBeOnline } = student.share
  const link = formatShareLink(cloud.viewerUrl, student.share)
  const openMoreOptions = () =>
    openActionMenu(text.title, [
      ...listLinkMenuItems(link, exporter),
      { icon: RotateCcw, title: text.reset, isDestructive: true, action: resetAction.run },
    ])

  return (
    <Group label={text.title}>
      <Card>
        <Row gap="md">
          <Column gap="xs" isFlexible>
            <Text variant="heading" color={STATUS_BADGES[status].color}>
              {STATUS_BADGES[status].label}
            </Text>
            <Text variant="caption" color="textMuted">
              {status === 'notShared' && mayBeOnline
                ? text.possiblyOnline
                : text.statusHints[status]}
            </Text>
            <Row>
              <Chip
                label={text.preview}
                onPress={() => navigation.navigate('ProfilePreview', { studentId: student.id })}
              />
            </Row>
          </Column>
          <QrCode link={link} label={text.formatQrCode(formatFullName(student))} />
        </Row>
        <Row>
          <Button
            variant={status === 'shared' ? 'secondary' : 'primary'}
            label={PUBLISH_LABELS[status]}
            isBusy={publishAction.isRunning}
            onPress={publishAction.run}
            isFlexible
          />
          {mayBeOnline && (
            <Button
              variant="secondary"
              label={text.revoke}
              isBusy={revokeAction.isRunning}
              onPress={revokeAction.run}
              isFlexible
            />
          )}
          <IconButton icon={Ellipsis} label={text.moreOptions} onPress={openMoreOptions} />
        </Row>
      </Card>
    </Group>
  )
}
