import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    include: ['scripts/**/*.test.ts'],
    // These build the web app and reach the registry. `npm run test:system` sets SYSTEM.
    exclude: process.env.SYSTEM ? [] : ['**/*.system.test.ts'],
    testTimeout: 60_000,
  },
})
