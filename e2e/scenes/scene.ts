import { expect, type Page, type Request } from '@playwright/test'
import { fetchCredentials } from '../support/accounts'
import { API_URL } from '../support/environment'
import { pressButton } from '../support/pages'
import { loadDataset, type DatasetName } from './datasets'

/** One state of a screen. */
export interface SceneOptions {
  /** Defaults to the demo company's admin. */
  dataset?: DatasetName
  /** The address to load, if it is not the route itself. */
  path?: string
  /** Makes every procedure hang or fail, or disconnects once the screen has loaded. */
  fault?: 'loading' | 'error' | 'offline'
  /** Leads from the loaded screen to the state. A string or a pattern is a button to press. */
  steps?: (string | RegExp | ((page: Page) => Promise<unknown>))[]
  /** How many screenfuls to capture if the content scrolls. */
  maxPageCount?: number
  /** Adds the scene to the accessibility scan, which always has the first scene of a route. */
  isScanned?: boolean
}

/** Scenes by name, by route. */
export type SceneTable = Record<string, Record<string, SceneOptions>>

export type Scene = SceneOptions & { name: string; route: string }

export const FAULT_SCENES = {
  loading: { fault: 'loading', maxPageCount: 1 },
  error: { fault: 'error', maxPageCount: 1 },
  offline: { fault: 'offline', maxPageCount: 1 },
} satisfies Record<string, SceneOptions>

export const FORBIDDEN_SCENE = { 'no-permission': { dataset: 'viewer' } } as const

export function refuseRequests(page: Page, urlPattern: string, status: number, errorCode: string) {
  const error = { code: -32603, message: errorCode, data: { httpStatus: status, errorCode } }
  return page.route(urlPattern, (route) => route.fulfill({ status, json: { error } }))
}

/** Returns a function that waits until no request is in flight and no skeleton shows. */
function trackRequests(page: Page) {
  const pendingRequests = new Set<Request>()
  page.on('request', (request) => pendingRequests.add(request))
  page.on('requestfinished', (request) => pendingRequests.delete(request))
  page.on('requestfailed', (request) => pendingRequests.delete(request))
  const countPending = async () =>
    (await page.locator('[aria-label="Loading"]').count()) + pendingRequests.size
  return () => expect.poll(countPending, { intervals: [100] }).toBe(0)
}

export function waitForLayout(page: Page) {
  // A chart measures itself in one frame and is drawn in a later one.
  return page.evaluate(async () => {
    for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame)
  })
}

/** `page` must come from the `test` of scene-test.ts. */
export async function openScene(page: Page, scene: Scene) {
  const { route, path = route, dataset = 'admin', fault, steps = [] } = scene
  const { account, ids } = await loadDataset(dataset)
  if (account) {
    const session = JSON.stringify(await fetchCredentials(account))
    await page.evaluate((value) => localStorage.setItem('scopebook.session', value), session)
  }
  const procedures = `${API_URL}/trpc/**`
  if (fault === 'loading') await page.route(procedures, () => {})
  if (fault === 'error') await refuseRequests(page, procedures, 500, 'INTERNAL_ERROR')

  const waitUntilIdle = trackRequests(page)
  await page.goto(
    path.replace('[id]', ids?.[path.split('/')[1]]).replace('[periodId]', ids?.periods),
  )
  await page.getByRole('heading').first().waitFor()
  if (fault === 'loading') return

  await waitUntilIdle()
  if (fault === 'offline') await page.context().setOffline(true)
  for (const step of steps)
    await (typeof step === 'function' ? step(page) : pressButton(page, step))
  await waitUntilIdle()
}
