import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    include: ['{core,mobile,web,dev}/src/**/*.test.ts'],
    setupFiles: ['test/support/seedPropertyTests.ts'],
  },
})
