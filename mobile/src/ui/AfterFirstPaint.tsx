import { type ReactNode, useDeferredValue } from 'react'

/** Mounts `children` after the rest of the screen has painted, for parts that are slow to render. */
export function AfterFirstPaint({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null
}
