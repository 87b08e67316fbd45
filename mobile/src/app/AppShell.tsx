import { wording } from '@saywell/core/data/wording'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary'
import { useApp } from '../store/useApp'
import { DoubleTapGuard } from '../ui/DoubleTapGuard'
import { EmptyState } from '../ui/EmptyState'
import { dismissAllSheets, SheetHost } from '../ui/sheets/SheetHost'
import { LaunchScreen } from './LaunchScreen'
import { StackNavigator } from './StackNavigator'
import { useAppLifecycle } from './useAppLifecycle'

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { crashTitle, crashHint, crashAction } = wording.common
  return (
    <LaunchScreen>
      <EmptyState
        icon={CircleAlert}
        title={crashTitle}
        hint={crashHint}
        action={{ label: crashAction, onPress: resetErrorBoundary }}
      />
    </LaunchScreen>
  )
}

/** The notebook lives above the error boundary, so a screen that crashes loses no draft. */
export function AppShell() {
  const { store } = useApp()
  useAppLifecycle()

  function handleCrash() {
    dismissAllSheets()
    void store.flush()
  }

  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={handleCrash}>
      <SheetHost>
        <StackNavigator />
      </SheetHost>
      <DoubleTapGuard />
    </ErrorBoundary>
  )
}
