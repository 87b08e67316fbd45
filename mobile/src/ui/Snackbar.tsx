import { useIsFocused } from '@react-navigation/native'
import { AccessibilityInfo, View } from 'react-native'
import { create } from 'zustand'
import { createStyles, RADIUS, SPACING } from '../app/theme'
import type { LabeledAction } from './Button'
import { Text } from './Text'
import { Touchable } from './Touchable'

const BASE_DURATION_MS = 3000
const DURATION_PER_CHARACTER_MS = 60
const ACTION_DURATION_MS = 5000

const useSnackbarState = create<{ message?: string; action?: LabeledAction }>(() => ({}))
let hideTimer: ReturnType<typeof setTimeout> | undefined

function hideSnackbar() {
  useSnackbarState.setState({}, true)
}

export function showSnackbar(message: string, action?: LabeledAction): void {
  useSnackbarState.setState({ message, action })
  AccessibilityInfo.announceForAccessibility(message)
  const durationMs =
    BASE_DURATION_MS +
    message.length * DURATION_PER_CHARACTER_MS +
    (action ? ACTION_DURATION_MS : 0)
  clearTimeout(hideTimer)
  hideTimer = setTimeout(hideSnackbar, durationMs)
}

/** Every screen mounts one above its footer; only the focused screen's is visible. */
export function Snackbar() {
  const styles = useStyles()
  const { message, action } = useSnackbarState()
  if (!useIsFocused() || message === undefined) return null

  return (
    <View role="status" style={styles.snackbar}>
      <Text variant="caption" color="canvas" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => {
            hideSnackbar()
            action.onPress()
          }}
        >
          <Text variant="strong" color="canvas" isCentered>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.field,
    backgroundColor: colors.text,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
}))
