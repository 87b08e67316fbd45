import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { CONTENT_COLUMN, createStyles, SPACING } from '../app/theme'
import { type IconAction, IconButton } from './IconButton'
import { Text } from './Text'

const ICON_SIZE = 22
/** A longer title is set smaller, so that a long name fits on two lines. */
const MAX_LARGE_TITLE_LENGTH = 18

export interface HeaderProps {
  title: string
  subtitle?: string
  backAction?: IconAction
  actions?: IconAction[]
}

export function Header({ title, subtitle, backAction, actions = [] }: HeaderProps) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  return (
    <View style={[styles.band, { paddingTop: insets.top }]}>
      <View style={styles.content}>
        {backAction && <IconButton {...backAction} color="onBand" size={ICON_SIZE} />}
        <View style={[styles.titles, !backAction && styles.indented]}>
          <Text
            role="heading"
            variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
            color="onBand"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="onBandMuted" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions.map((action) => (
          <IconButton key={action.label} {...action} color="onBand" size={ICON_SIZE} />
        ))}
      </View>
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  band: { backgroundColor: colors.band },
  content: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 68,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1 },
  indented: { paddingLeft: SPACING.md },
}))
