import type { LucideIcon } from 'lucide-react-native'
import { View } from 'react-native'
import { createStyles, RADIUS, SPACING } from '../app/theme'
import { Button, type LabeledAction } from './Button'
import { Card } from './Card'
import { Icon } from './Icon'
import { Column } from './layout'
import { Text } from './Text'

interface EmptyStateProps {
  icon: LucideIcon
  title: string
  hint: string
  action?: LabeledAction
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps) {
  const styles = useStyles()
  return (
    <Card>
      <View style={styles.content}>
        <View style={styles.glyph}>
          <Icon icon={icon} size={28} />
        </View>
        <Column gap="xs">
          <Text role="heading" variant="heading" isCentered>
            {title}
          </Text>
          <Text color="textMuted" isCentered>
            {hint}
          </Text>
        </Column>
        {action && <Button {...action} />}
      </View>
    </Card>
  )
}

const useStyles = createStyles((colors) => ({
  content: { alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.xl },
  glyph: { padding: SPACING.lg, borderRadius: RADIUS.pill, backgroundColor: colors.soft },
}))
