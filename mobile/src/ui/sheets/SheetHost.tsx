import type { ReactNode } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { create } from 'zustand'

interface SheetEntry {
  id: number
  element: ReactNode
  dismiss: () => void
}

const useSheetStack = create<{ entries: SheetEntry[] }>(() => ({ entries: [] }))
let nextSheetId = 0

/** Mounts a sheet until it calls `close`. Resolves to its result, or undefined if dismissed. */
export function openSheet<Result>(
  renderSheet: (close: (result?: Result) => void) => ReactNode,
): Promise<Result | undefined> {
  Keyboard.dismiss()
  return new Promise((resolve) => {
    const id = nextSheetId++
    function close(result?: Result) {
      useSheetStack.setState(({ entries }) => ({
        entries: entries.filter((entry) => entry.id !== id),
      }))
      resolve(result)
    }
    const entry = { id, element: renderSheet(close), dismiss: () => close() }
    useSheetStack.setState(({ entries }) => ({ entries: [...entries, entry] }))
  })
}

export function dismissAllSheets(): void {
  for (const entry of useSheetStack.getState().entries) entry.dismiss()
}

/** Draws the open sheets over `children`, and hides all but the top layer from screen readers. */
export function SheetHost({ children }: { children: ReactNode }) {
  const { entries } = useSheetStack()
  return (
    <>
      <View aria-hidden={entries.length > 0} collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
      {entries.map((entry) => (
        <View
          key={entry.id}
          aria-hidden={entry !== entries.at(-1)}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {entry.element}
        </View>
      ))}
    </>
  )
}
