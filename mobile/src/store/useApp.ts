import { createContext, use } from 'react'
import type { AppContext } from './createAppContext'

export const AppProvider = createContext<AppContext | undefined>(undefined)

export function useApp(): AppContext {
  const context = use(AppProvider)
  if (!context) throw new Error('useApp must be called inside AppProvider')
  return context
}
