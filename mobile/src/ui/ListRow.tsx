import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../app/theme'
import { Badge, type BadgeProps } from './Badge'
import { Icon } from './Icon'
import { Column } from './layout'
import { Text } from './Text'
import { Touchable } from './Touchable'

export interface ListRowProps {
  title: string
  subtitle?: string
  icon?: LucideIcon
  badge?: BadgeProps
  onPress?: () => void
  isDestructive?: boolean
  /** Makes the row a selection control instead of a button. */
  selection?: { role: 'checkbox' | 'radio'; isChecked: boolean }
}

export function ListRow({
  title,
  subtitle,
  icon,
  badge,
  onPress,
  isDestructive,
  selection,
}: ListRowProps) {
  const hasChevron = onPress && !selection && !isDestructive && !badge
  const content = (
    <View style={styles.row}>
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <Column gap="none" isFlexible>
        <Text variant="strong" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </Column>
      {badge && <Badge {...badge} />}
      {hasChevron && <Icon icon={ChevronRight} color="outline" size={18} />}
    </View>
  )
  if (!onPress) return content

  const label = [title, subtitle, badge?.label].filter(Boolean).join(', ')
  return (
    <Touchable
      label={label}
      role={selection?.role}
      aria-checked={selection?.isChecked}
      onPress={onPress}
    >
      {content}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
})
