import { refreshEntitlement } from '@saywell/core/store/billing'
import { useEffect } from 'react'
import { AppState, type AppStateStatus } from 'react-native'
import { useApp } from '../store/useApp'

/** Saves all work on leaving the foreground, and checks the subscription on entering it. */
export function useAppLifecycle(): void {
  const app = useApp()
  useEffect(() => {
    function handleStatusChange(status: AppStateStatus) {
      if (status !== 'active') {
        void app.recorder.stopRecording()
        void app.store.flush()
      } else if (app.billing) {
        void refreshEntitlement({ ...app, billing: app.billing })
      }
    }
    handleStatusChange('active')
    const subscription = AppState.addEventListener('change', handleStatusChange)
    return () => subscription.remove()
  }, [app])
}
