import { chromium } from '@playwright/test'
import { CHROMIUM_OPTIONS, PREVIEW_PORT } from './environment'

const BUNDLING_TIMEOUT_MS = 600_000

/** The first page load builds the bundle, which would exceed a test's timeout. */
export default async function buildPreviewBundle() {
  const browser = await chromium.launch(CHROMIUM_OPTIONS)
  const page = await browser.newPage()
  await page.goto(`http://localhost:${PREVIEW_PORT}`, { timeout: BUNDLING_TIMEOUT_MS })
  await browser.close()
}
