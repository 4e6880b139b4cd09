import type { Page } from '@playwright/test'
import { SCENES } from './scenes'
import { openScene, waitForLayout } from './scenes/scene'
import { test } from './scenes/scene-test'

const OUTPUT_DIRECTORY = 'screenshots'
const DEFAULT_MAX_PAGE_COUNT = 3
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]

/** Scrolls the content in front to the screenful `pageIndex`. Returns false past its end. */
function scrollToPage(page: Page, pageIndex: number) {
  return page.evaluate((index) => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight * 0.7)
    const isScrollView = (node) =>
      node.tagName === 'DIV' && getComputedStyle(node).overflowY === 'auto'
    while (element && !isScrollView(element)) element = element.parentElement
    if (!element) return index === 0
    const previousOffset = element.scrollTop
    element.scrollTop = index * element.clientHeight * 0.85
    return index === 0 || element.scrollTop > previousOffset + 24
  }, pageIndex)
}

async function capturePages(page: Page, fileName: string, maxPageCount = DEFAULT_MAX_PAGE_COUNT) {
  for (let index = 0; index < maxPageCount && (await scrollToPage(page, index)); index++) {
    await waitForLayout(page)
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}.${index + 1}.png` })
  }
}

test.describe.configure({ mode: 'parallel' })

for (const scene of SCENES) {
  test(scene.name, async ({ page }) => {
    await openScene(page, scene)
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme })
      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport)
        const fileName = `${scene.name}.${colorScheme}.${viewport.width}`
        await capturePages(page, fileName, scene.maxPageCount)
      }
    }
  })
}
