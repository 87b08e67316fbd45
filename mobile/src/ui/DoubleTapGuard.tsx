import { type GestureResponderEvent, StyleSheet, View } from 'react-native'
import { create } from 'zustand'
import { MIN_TOUCH_SIZE } from '../app/theme'

const DOUBLE_TAP_INTERVAL_MS = 300

const useLastTap = create<{ pageY?: number }>(() => ({}))
let clearTimer: ReturnType<typeof setTimeout> | undefined

/** A press from a screen reader or keyboard has no position, and blocks nothing. */
export function blockSecondTap({ nativeEvent }: GestureResponderEvent): void {
  useLastTap.setState({ pageY: nativeEvent.pageY })
  clearTimeout(clearTimer)
  clearTimer = setTimeout(() => useLastTap.setState({}, true), DOUBLE_TAP_INTERVAL_MS)
}

/**
 * Briefly covers the position of the last tap, so that the second half of a double tap reaches
 * neither that control nor the one that replaces it. Mount it once, above all screens and sheets.
 */
export function DoubleTapGuard() {
  const { pageY } = useLastTap()
  if (!pageY) return null
  return <View collapsable={false} style={[styles.guard, { top: pageY - MIN_TOUCH_SIZE / 2 }]} />
}

const styles = StyleSheet.create({
  guard: { position: 'absolute', left: 0, right: 0, height: MIN_TOUCH_SIZE },
})
