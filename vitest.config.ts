import { configDefaults, defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    include: ['{packages/*,apps/server}/src/**/*.test.ts'],
    // These need PostgreSQL or other programs. `npm run test:system` provides them, and sets SYSTEM.
    exclude: [...configDefaults.exclude, ...(process.env.SYSTEM ? [] : ['**/*.system.test.ts'])],
    // The default leaves a core free, which on a small machine is half of it.
    maxWorkers: '100%',
    expect: { poll: { timeout: 15_000 } },
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
})
