import { AxeBuilder } from '@axe-core/playwright'
import { expect, type Page } from '@playwright/test'
import { SCENES } from './scenes'
import { openScene, waitForLayout } from './scenes/scene'
import { test } from './scenes/scene-test'

async function listSeriousIssues(page: Page) {
  // Legacy mode scans in the page itself, which is faster and differs only for cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`))
}

test.describe.configure({ mode: 'parallel' })

for (const scene of SCENES.filter(({ isScanned }) => isScanned)) {
  test(`${scene.name} has no serious accessibility issue`, async ({ page }) => {
    await openScene(page, scene)
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme })
      await waitForLayout(page)
      expect(await listSeriousIssues(page), colorScheme).toEqual([])
    }
  })
}
