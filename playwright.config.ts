import { availableParallelism } from 'node:os'
import { resolve } from 'node:path'
import { defineConfig } from '@playwright/test'
import { findChromium } from './test/support/chromium'

const PORT = 8181

// Lets the tests run beside `npm run dev`.
process.env.EXPO_PUBLIC_EMULATOR_PORT_OFFSET = '100'

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(availableParallelism(), 3),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    permissions: ['microphone', 'clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-audio-capture=${resolve('test/fixtures/speech/feedback.wav')}`,
      ],
    },
  },
  webServer: {
    command: 'tsx test/support/serveApp.mts',
    cwd: __dirname,
    env: { PORT: String(PORT) },
    port: PORT,
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
  },
})
