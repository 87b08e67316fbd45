import { useRef, useState } from 'react'

/** Runs one task at a time and drops a task that is started while another is running. */
export function useExclusiveTask() {
  const isLocked = useRef(false)
  const [isRunning, setIsRunning] = useState(false)

  async function runTask(task: () => Promise<void>) {
    if (isLocked.current) return
    isLocked.current = true
    setIsRunning(true)
    try {
      await task()
    } finally {
      isLocked.current = false
      setIsRunning(false)
    }
  }

  return { runTask, isRunning }
}
