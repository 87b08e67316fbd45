import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    include: ['test/release/*.test.ts'],
    // Metro uses two cores by itself.
    fileParallelism: false,
    hookTimeout: 600_000,
  },
})
