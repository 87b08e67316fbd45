import type { LucideIcon } from 'lucide-react-native'
import { View } from 'react-native'
import { type ColorRole, createStyles, RADIUS, SPACING } from '../app/theme'
import { Icon } from './Icon'
import { Text } from './Text'

export interface BadgeProps {
  label: string
  color?: ColorRole
  icon?: LucideIcon
}

export function Badge({ label, color = 'textMuted', icon }: BadgeProps) {
  const styles = useStyles()
  return (
    <View style={styles.badge}>
      {icon && <Icon icon={icon} color={color} size={12} />}
      <Text variant="badge" color={color} isTabular style={styles.label}>
        {label}
      </Text>
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '50%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.field,
    backgroundColor: colors.soft,
  },
  label: { flexShrink: 1 },
}))
