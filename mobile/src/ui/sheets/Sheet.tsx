import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { wording } from '@saywell/core/data/wording'
import type { ReactNode } from 'react'
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { CONTENT_COLUMN, createStyles, RADIUS, SCRIM_COLOR, SPACING } from '../../app/theme'
import { Button } from '../Button'
import { Text } from '../Text'
import { useHardwareBack } from './useHardwareBack'

interface SheetProps {
  title: string
  dismissLabel?: string
  onDismiss: () => void
  children: ReactNode
}

// The library's own handle and background announce themselves to screen readers as sliders.
function SheetHandle() {
  return <View style={useStyles().handle} />
}

function SheetBackground({ style }: { style?: StyleProp<ViewStyle> }) {
  return <View style={[style, useStyles().background]} />
}

/** The shell of every sheet. Mount it through `openSheet`. */
export function Sheet({
  title,
  dismissLabel = wording.common.cancel,
  onDismiss,
  children,
}: SheetProps) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const dismiss = () => onDismiss()
  useHardwareBack(onDismiss)

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <Pressable aria-hidden tabIndex={-1} onPress={dismiss} style={StyleSheet.absoluteFill} />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        collapsable={false}
        onAccessibilityEscape={dismiss}
        style={styles.column}
      >
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          topInset={insets.top + SPACING.xl}
          handleComponent={SheetHandle}
          backgroundComponent={SheetBackground}
          onClose={dismiss}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={styles.header}>
              <View style={styles.headerSide}>
                <Button variant="text" label={dismissLabel} onPress={dismiss} />
              </View>
              <Text role="heading" variant="heading" isCentered style={styles.title}>
                {title}
              </Text>
              <View style={styles.headerSide} />
            </View>
            <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </KeyboardAvoidingView>
  )
}

const useStyles = createStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: SCRIM_COLOR },
  column: { ...CONTENT_COLUMN, flex: 1, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: `0 -1px 0 ${colors.divider}`,
    backgroundColor: colors.canvas,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.sm },
  headerSide: { minWidth: 72, alignItems: 'flex-start' },
  title: { flex: 1 },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
}))
