import { onTestFinished, vi } from 'vitest'

/** Changes the process's time zone until the current test ends. */
export function setTimeZone(timeZone) {
  vi.stubEnv('TZ', timeZone)
  onTestFinished(() => void vi.unstubAllEnvs())
}
