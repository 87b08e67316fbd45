import { wording } from '@saywell/core/data/wording'
import type { ThemeCount } from '@saywell/core/logic/themes'
import { View } from 'react-native'
import { createStyles, RADIUS, SPACING } from '../../app/theme'
import { Group } from '../../ui/Group'
import { Text } from '../../ui/Text'

export function RecurringThemes({ themes }: { themes: readonly ThemeCount[] }) {
  const styles = useStyles()
  if (themes.length === 0) return null
  return (
    <Group label={wording.themes.recurring}>
      <View style={styles.themes}>
        {themes.map(({ theme, count }) => (
          <Text key={theme} variant="label" style={styles.theme}>
            {wording.themes.formatCount(theme, count)}
          </Text>
        ))}
      </View>
    </Group>
  )
}

const useStyles = createStyles((colors) => ({
  themes: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  theme: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.field,
    backgroundColor: colors.card,
  },
}))
