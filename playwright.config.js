import { defineConfig } from '@playwright/test'

import { findChromiumPath } from '#cli/chromium.js'

const PORT = 5183

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromiumPath() }
  },
  webServer: { command: `npm run dev -- --port ${PORT} --strictPort`, port: PORT }
})
