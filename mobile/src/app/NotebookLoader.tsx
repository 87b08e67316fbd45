import { wording } from '@saywell/core/data/wording'
import { NewerFormatError } from '@saywell/core/domain/errors'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { type ReactNode, useCallback, useEffect, useState } from 'react'
import { ActivityIndicator } from 'react-native'
import { useExpoMicrophone } from '../adapters/useExpoMicrophone'
import { type AppContext, createAppContext } from '../store/createAppContext'
import { AppProvider } from '../store/useApp'
import { EmptyState } from '../ui/EmptyState'
import { LaunchScreen } from './LaunchScreen'
import type { Services } from './services'
import { useColors } from './theme'

interface NotebookLoaderProps {
  services: Services
  areAssetsReady: boolean
  children: ReactNode
}

/** Mounts `children` only after a successful read, so that nothing is written after a failed one. */
export function NotebookLoader({ services, areAssetsReady, children }: NotebookLoaderProps) {
  const colors = useColors()
  const microphone = useExpoMicrophone()
  const [result, setResult] = useState<{ context: AppContext } | { error: unknown }>()

  const loadNotebook = useCallback(() => {
    createAppContext(services, microphone).then(
      (context) => setResult({ context }),
      (error: unknown) => setResult({ error }),
    )
  }, [services, microphone])
  useEffect(loadNotebook, [loadNotebook])

  if (!result || !areAssetsReady) {
    return (
      <LaunchScreen>
        <ActivityIndicator
          size="large"
          color={colors.onBand}
          aria-label={wording.storage.loading}
        />
      </LaunchScreen>
    )
  }
  if ('context' in result) return <AppProvider value={result.context}>{children}</AppProvider>

  function retryLoading() {
    setResult(undefined)
    loadNotebook()
  }

  return (
    <LaunchScreen>
      {result.error instanceof NewerFormatError ? (
        <EmptyState
          icon={CircleAlert}
          title={wording.storage.newerVersionTitle}
          hint={wording.storage.newerVersionHint}
        />
      ) : (
        <EmptyState
          icon={CircleAlert}
          title={wording.storage.loadFailedTitle}
          hint={wording.storage.loadFailedHint}
          action={{ label: wording.common.retry, onPress: retryLoading }}
        />
      )}
    </LaunchScreen>
  )
}
