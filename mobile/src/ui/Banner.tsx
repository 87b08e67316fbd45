import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Info from 'lucide-react-native/icons/info'
import { View } from 'react-native'
import { createStyles, RADIUS, SPACING } from '../app/theme'
import { Button, type LabeledAction } from './Button'
import { Icon } from './Icon'
import { Text } from './Text'
import { useAnnouncement } from './useAnnouncement'

/** On a narrow screen, a longer message takes the full width and its action wraps below. */
const MAX_INLINE_MESSAGE_LENGTH = 50

interface BannerProps {
  message: string
  isError?: boolean
  icon?: LucideIcon
  action?: LabeledAction
}

export function Banner({
  message,
  isError,
  icon = isError ? CircleAlert : Info,
  action,
}: BannerProps) {
  const styles = useStyles()
  useAnnouncement(isError ? message : undefined)
  return (
    <View role={isError ? 'alert' : undefined} style={styles.banner}>
      <View
        style={[styles.content, message.length > MAX_INLINE_MESSAGE_LENGTH && styles.wideContent]}
      >
        <Icon icon={icon} color={isError ? 'danger' : 'accent'} size={19} />
        <Text variant="caption" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Button {...action} variant="text" />}
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.soft,
  },
  content: {
    flexDirection: 'row',
    flexGrow: 1,
    flexBasis: 140,
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  wideContent: { flexBasis: 220 },
  message: { flex: 1 },
}))
