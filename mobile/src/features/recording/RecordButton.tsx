import { wording } from '@saywell/core/data/wording'
import Mic from 'lucide-react-native/icons/mic'
import Square from 'lucide-react-native/icons/square'
import { useRef } from 'react'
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
  const press = useRef({ hasToggled: false, isHeld: false })
  const toggleRecording = isRecording ? onStop : onStart

  function handlePressIn() {
    press.current = { hasToggled: true, isHeld: false }
    toggleRecording()
  }

  function handleLongPress() {
    press.current = { hasToggled: false, isHeld: true }
  }

  function handlePressOut() {
    if (press.current.isHeld) onStop()
  }

  // A screen reader sends `onPress` without `onPressIn`.
  function handlePress() {
    if (!press.current.hasToggled) toggleRecording()
    press.current.hasToggled = false
  }

  return (
    <Touchable
      label={isRecording ? wording.recording.stop : wording.recording.start}
      delayLongPress={HOLD_THRESHOLD_MS}
      pressRetentionOffset={HOLD_RETENTION_DISTANCE}
      onPressIn={handlePressIn}
      onLongPress={handleLongPress}
      onPressOut={handlePressOut}
      onPress={handlePress}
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
