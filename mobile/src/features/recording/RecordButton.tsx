import { wording } from '@saywell/core/data/wording'
import Mic from 'lucide-react-native/icons/mic'
import Square from 'lucide-react-native/icons/square'
import { useRef } from 'react'
import type { GestureResponderEvent } from 'react-native'
import { createStyles, RADIUS } from '../../app/theme'
import { Icon } from '../../ui/Icon'
import { Touchable } from '../../ui/Touchable'

const HOLD_THRESHOLD_MS = 400
/** A thumb drifts during a long take. The hold lasts within this distance of the button. */
const HOLD_RETENTION_DISTANCE = 300

interface RecordButtonProps {
  isRecording: boolean
  onStart: () => void
  onStop: () => void
}

/** Records while held. A short tap, or a screen reader's activation, toggles recording instead. */
export function RecordButton({ isRecording, onStart, onStop }: RecordButtonProps) {
  const styles = useStyles()
  const press = useRef({ hasToggled: false, startTime: 0 })
  const toggleRecording = isRecording ? onStop : onStart

  function handlePressIn({ timeStamp }: GestureResponderEvent) {
    press.current = { hasToggled: true, startTime: timeStamp }
    toggleRecording()
  }

  // `onLongPress` cannot detect the hold, because a drift of 10 points cancels it.
  function handlePressOut({ timeStamp }: GestureResponderEvent) {
    if (isRecording && timeStamp - press.current.startTime >= HOLD_THRESHOLD_MS) onStop()
  }

  function resetPress() {
    press.current.hasToggled = false
  }

  // A screen reader sends `onPress` without `onPressIn`.
  function handlePress() {
    if (!press.current.hasToggled) toggleRecording()
    resetPress()
  }

  return (
    <Touchable
      label={isRecording ? wording.recording.stop : wording.recording.start}
      pressRetentionOffset={HOLD_RETENTION_DISTANCE}
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
      onPress={handlePress}
      onTouchCancel={resetPress}
      style={[styles.button, isRecording && styles.recording]}
    >
      <Icon icon={isRecording ? Square : Mic} color="onAccent" size={28} />
    </Touchable>
  )
}

const useStyles = createStyles((colors) => ({
  button: {
    alignItems: 'center',
    width: 72,
    height: 72,
    borderWidth: 5,
    borderColor: colors.soft,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  recording: { backgroundColor: colors.danger },
}))
