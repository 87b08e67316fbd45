import { useNavigation } from '@react-navigation/native'
import { wording } from '@saywell/core/data/wording'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import { type ReactNode, useEffect, useRef, useState } from 'react'
import { View } from 'react-native'
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { CONTENT_COLUMN, createStyles, SPACING } from '../app/theme'
import { Header, type HeaderProps } from './Header'
import { SaveFailureBanner } from './SaveFailureBanner'
import { Snackbar } from './Snackbar'

/** Lets the last item scroll clear of the snackbar and the floating button. */
export const SCROLL_END_PADDING = 104
/** Keeps the hint or error under the focused field clear of the footer and the keyboard. */
const CARET_MARGIN = 48

export interface ScreenProps extends Omit<HeaderProps, 'backAction'> {
  children: ReactNode
  /** A `stack` screen has a back button. A `tab` screen leaves the bottom inset to the tab bar. */
  placement?: 'stack' | 'tab' | 'root'
  /** Pass false if `children` is a list that scrolls by itself. */
  isScrollable?: boolean
  /** The content scrolls back to the top whenever this changes. */
  scrollResetKey?: string
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode
  floatingButton?: ReactNode
}

/** Owns the header, safe area, keyboard avoidance and scrolling of every screen. */
export function Screen({
  children,
  placement = 'stack',
  isScrollable = true,
  scrollResetKey,
  footer,
  floatingButton,
  ...header
}: ScreenProps) {
  const styles = useStyles()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const bottomInset = placement === 'tab' ? 0 : insets.bottom
  const backAction = {
    icon: ArrowLeft,
    label: wording.common.back,
    onPress: () => navigation.goBack(),
  }
  // Scrollable content runs under the keyboard and follows the caret. A list is resized instead.
  const stickyProps = { enabled: isScrollable, offset: { opened: bottomInset } }
  const [footerBandHeight, setFooterBandHeight] = useState(bottomInset)
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null)
  useEffect(() => {
    if (scrollResetKey !== undefined) scrollView.current?.scrollTo({ y: 0, animated: false })
  }, [scrollResetKey])

  return (
    <KeyboardAvoidingView
      enabled={!isScrollable}
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <Header {...header} backAction={placement === 'stack' ? backAction : undefined} />
      <SaveFailureBanner />
      <View style={styles.body}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            ref={scrollView}
            bottomOffset={footerBandHeight - bottomInset + CARET_MARGIN}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
        <KeyboardStickyView {...stickyProps} pointerEvents="box-none" style={styles.overlay}>
          {floatingButton}
          <Snackbar />
        </KeyboardStickyView>
      </View>
      <KeyboardStickyView
        {...stickyProps}
        onLayout={(event) => setFooterBandHeight(event.nativeEvent.layout.height)}
        style={[Boolean(footer) && styles.footerBand, { paddingBottom: bottomInset }]}
      >
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </KeyboardStickyView>
    </KeyboardAvoidingView>
  )
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  body: { flex: 1 },
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    gap: SPACING.lg,
    padding: SPACING.lg,
    paddingBottom: SCROLL_END_PADDING,
  },
  overlay: {
    ...CONTENT_COLUMN,
    position: 'absolute',
    bottom: 0,
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  footerBand: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.card },
  footer: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}))
