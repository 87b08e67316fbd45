import { useEffect, useState } from 'react'

const DOUBLE_TAP_INTERVAL_MS = 300

/** True just after mounting, while a press is likely the second half of the tap that caused it. */
export function useDoubleTapGuard(): boolean {
  const [isGuarded, setIsGuarded] = useState(true)
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_INTERVAL_MS)
    return () => clearTimeout(timer)
  }, [])
  return isGuarded
}
