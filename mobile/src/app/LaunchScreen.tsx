import type { ReactNode } from 'react'
import { View } from 'react-native'
import { CONTENT_COLUMN, createStyles, SPACING } from './theme'

/** Centres `children` on the splash colour, for the states in which there is no navigator. */
export function LaunchScreen({ children }: { children: ReactNode }) {
  const styles = useStyles()
  return (
    <View style={styles.screen}>
      <View style={CONTENT_COLUMN}>{children}</View>
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, justifyContent: 'center', padding: SPACING.xl, backgroundColor: colors.band },
}))
