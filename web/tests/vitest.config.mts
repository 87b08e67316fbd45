import { defineConfig } from 'vitest/config'

// Set here rather than in `test.env`, which does not apply to the global setup.
process.env.EXPO_PUBLIC_EMULATOR_PORT_OFFSET = '200'

export default defineConfig({
  test: {
    include: ['web/tests/*.test.ts'],
    globalSetup: 'web/tests/globalSetup.ts',
    // Every test clears the one Firestore emulator.
    fileParallelism: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    unstubGlobals: true,
  },
})
