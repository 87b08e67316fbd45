import { useEffect } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { createStyles, RADIUS } from '../app/theme'

interface ProgressBarProps {
  label: string
  value: number
  max?: number
}

/** Reanimated skips the animation when the system asks for reduced motion. */
export function ProgressBar({ label, value, max = 1 }: ProgressBarProps) {
  const styles = useStyles()
  const percent = max > 0 ? Math.round((100 * value) / max) : 0
  const scale = useSharedValue(0)
  useEffect(() => scale.set(withTiming(percent / 100)), [scale, percent])
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: scale.get() }] }))

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  track: {
    height: 8,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: colors.divider,
  },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.accent },
}))
