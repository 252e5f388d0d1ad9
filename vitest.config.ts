import { configDefaults, defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    include: ['{packages/*,apps/server}/src/**/*.test.ts'],
    // These need PostgreSQL or other programs. `npm run test:system` provides them, and sets SYSTEM.
    exclude: [...configDefaults.exclude, ...(process.env.SYSTEM ? [] : ['**/*.system.test.ts'])],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
})
