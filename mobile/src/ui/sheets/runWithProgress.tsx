import { delay, noop } from 'es-toolkit'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { createStore, type StoreApi, useStore } from 'zustand'
import { CONTENT_COLUMN, SCRIM_COLOR, SPACING, useColors } from '../../app/theme'
import { runWithRenderingPaused } from '../../store/useNotebook'
import { Card } from '../Card'
import { Column, Row } from '../layout'
import { ProgressBar } from '../ProgressBar'
import { Text } from '../Text'
import { openSheet } from './SheetHost'
import { useHardwareBack } from './useHardwareBack'

function ProgressDialog({ label, progress }: { label: string; progress: StoreApi<number> }) {
  const colors = useColors()
  const fraction = useStore(progress)
  useHardwareBack(noop)
  return (
    <View role="dialog" aria-modal aria-label={label} style={styles.scrim}>
      <View style={CONTENT_COLUMN}>
        <Card>
          <Row gap="md">
            <ActivityIndicator aria-hidden color={colors.accent} />
            <Column isFlexible>
              <Text variant="strong">{label}</Text>
            </Column>
          </Row>
          {fraction > 0 && <ProgressBar label={label} value={fraction} />}
        </Card>
      </View>
    </View>
  )
}

/** Blocks input and shows `label` while `task` runs. `task` may report a fraction from 0 to 1. */
export async function runWithProgress<Result>(
  label: string,
  task: (onProgress: (fraction: number) => void) => Result | Promise<Result>,
): Promise<Result> {
  const progress = createStore(() => 0)
  let closeDialog = noop
  void openSheet((close) => {
    closeDialog = close
    return <ProgressDialog label={label} progress={progress} />
  })
  try {
    // Lets the dialog paint before `task` occupies the JavaScript thread.
    await new Promise(requestAnimationFrame)
    await delay(0)
    return await runWithRenderingPaused(() => task(progress.setState))
  } finally {
    closeDialog()
  }
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'center', padding: SPACING.xl, backgroundColor: SCRIM_COLOR },
})
