import { defineConfig } from '@playwright/test'
import baseConfig from './playwright.config'

/** `npm run screenshots -- --grep dashboard` captures only the scenes whose names match. */
export default defineConfig({ ...baseConfig, testMatch: ['scenes.spec.ts', 'screenshots.ts'] })
