import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular'
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold'
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold'
import { DARK_PALETTE, LIGHT_PALETTE } from '@saywell/core/data/palette'
import { useFonts } from 'expo-font'
import { StatusBar } from 'expo-status-bar'
import type { ComponentType } from 'react'
import { useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { AppShell } from './AppShell'
import { NotebookLoader } from './NotebookLoader'
import type { Services } from './services'
import { PaletteContext } from './theme'

const FONTS = { Figtree_400Regular, Figtree_600SemiBold, Figtree_700Bold }

/** Builds the root component. Every entry point calls this with its own `services`. */
export function createApp(services: Services): ComponentType {
  return function App() {
    const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE
    const [areFontsLoaded, fontError] = useFonts(FONTS)
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <PaletteContext value={palette}>
              <StatusBar style="light" />
              <NotebookLoader
                services={services}
                areAssetsReady={areFontsLoaded || fontError !== null}
              >
                <AppShell />
              </NotebookLoader>
            </PaletteContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    )
  }
}
