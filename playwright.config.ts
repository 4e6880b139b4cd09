import { defineConfig } from '@playwright/test'
import {
  API_PORT,
  API_URL,
  CHROMIUM_OPTIONS,
  PREVIEW_PORT,
  SERVER_ENVIRONMENT,
} from './e2e/support/environment'

const STARTUP_TIMEOUT_MS = 300_000

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    launchOptions: CHROMIUM_OPTIONS,
    screenshot: 'only-on-failure',
  },
  webServer: [
    {
      command: 'npm run --silent dev:disposable --prefix server',
      url: `${API_URL}/health`,
      env: { ...SERVER_ENVIRONMENT, PORT: API_PORT },
      gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
      timeout: STARTUP_TIMEOUT_MS,
    },
    {
      command: `expo start dev --web --port ${PREVIEW_PORT}`,
      url: `http://localhost:${PREVIEW_PORT}/status`,
      env: { EXPO_PUBLIC_API_PORT: API_PORT, EXPO_OFFLINE: '1', BROWSER: 'none', CI: '1' },
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
})
