import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    include: ['{packages/*,apps/server}/src/**/*.test.ts'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
})
