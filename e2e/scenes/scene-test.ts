import { test as baseTest, type Page } from '@playwright/test'

const ACTION_TIMEOUT_MS = 30_000

/** Leaves `page` on the preview's origin, outside the app, with nothing stored or intercepted. */
async function resetPage(page: Page) {
  await page.unrouteAll({ behavior: 'ignoreErrors' })
  await page.context().setOffline(false)
  await page.goto('/status')
  const session = await page.context().newCDPSession(page)
  await session.send('Storage.clearDataForOrigin', {
    origin: new URL(page.url()).origin,
    storageTypes: 'local_storage,indexeddb',
  })
  await session.detach()
}

/** A worker's scenes share one page, since a new one costs more than most scenes do. */
export const test = baseTest.extend<object, { sharedPage: Page }>({
  sharedPage: [
    async ({ browser }, provide, { project }) => {
      const { baseURL, locale } = project.use
      const context = await browser.newContext({ baseURL, locale, reducedMotion: 'reduce' })
      context.setDefaultTimeout(ACTION_TIMEOUT_MS)
      await provide(await context.newPage())
      await context.close()
    },
    { scope: 'worker' },
  ],
  page: async ({ sharedPage, viewport }, provide) => {
    await resetPage(sharedPage)
    await sharedPage.setViewportSize(viewport)
    await sharedPage.emulateMedia({ colorScheme: 'light' })
    await provide(sharedPage)
    for (const event of ['request', 'requestfinished', 'requestfailed'])
      sharedPage.removeAllListeners(event)
  },
})
