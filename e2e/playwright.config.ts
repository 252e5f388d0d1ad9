import { defineConfig, devices } from '@playwright/test'
import { pathOf } from '../scripts/system/programs.ts'

// Left alone, Chromium calls its maker's servers at every start.
const QUIET_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
]

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './start-demo.ts',
  outputDir: '../test-results/browser',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    ...devices['Pixel 7'],
    // Workers read this file again, after the set-up has started the demo.
    baseURL: process.env.DEMO_URL,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    trace: 'retain-on-failure',
    launchOptions: { executablePath: pathOf('chromium'), args: QUIET_FLAGS },
  },
})
