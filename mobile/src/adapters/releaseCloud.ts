import AsyncStorage from '@react-native-async-storage/async-storage'
import type { Cloud } from '@saywell/core/ports/cloud'
import { initializeApp } from 'firebase/app'
import {
  getReactNativePersistence,
  initializeAuth,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth'
import { getFirestore } from 'firebase/firestore/lite'
import { getFunctions } from 'firebase/functions'
import { Platform } from 'react-native'
import { createFirebaseCloud } from './firebaseCloud'
import { promptForGoogleIdToken } from './googleSignIn'

// The React Native build of firebase/auth exports this function, but its public types omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence
}

/** Returns undefined unless the settings in `.env.example` are present for this platform. */
export function createReleaseCloud(): Cloud | undefined {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID
  const viewerUrl = process.env.EXPO_PUBLIC_VIEWER_URL
  const clientId = Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  })
  if (!apiKey || !projectId || !viewerUrl || !clientId) return undefined

  return createFirebaseCloud({
    viewerUrl,
    accountStorage: AsyncStorage,
    promptForIdToken: () => promptForGoogleIdToken(clientId),
    createClients() {
      const app = initializeApp({ apiKey, projectId })
      return {
        auth: initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) }),
        firestore: getFirestore(app),
        functions: getFunctions(app),
      }
    },
  })
}
