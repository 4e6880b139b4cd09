import { readFile } from 'node:fs/promises'
import { expect, type Page } from '@playwright/test'
import { chooseOption, pressButton } from './pages'

export const GERMAN_GRID = {
  scope: 2,
  category: 'Electricity',
  factor: 'Grid electricity, Germany',
}

/** From the wizard's first step to its amount step. The defaults fit `createCompany`. */
export async function chooseFactor(
  page: Page,
  {
    facility = 'Hamburg office',
    scope = 1,
    category = 'Vehicle fuel',
    factor = 'Fleet diesel',
  } = {},
) {
  await chooseOption(page, facility)
  await chooseOption(page, `Scope ${scope},`)
  await chooseOption(page, category)
  await chooseOption(page, factor)
}

export function getAmountField(page: Page) {
  return page.getByRole('textbox', { name: 'Amount', exact: true })
}

export async function enterAmount(page: Page, { quantity = '1000', month = 'March' } = {}) {
  await getAmountField(page).fill(quantity)
  await chooseOption(page, month)
}

/** From the amount step, through the review. */
export async function saveEntry(page: Page) {
  await pressButton(page, 'Next')
  await pressButton(page, 'Save entry')
}

export async function attachPhoto(page: Page) {
  const fileChooser = page.waitForEvent('filechooser')
  await pressButton(page, 'Library')
  const buffer = await readFile('assets/icon.png')
  await (await fileChooser).setFiles({ name: 'bill.png', mimeType: 'image/png', buffer })
  await expect(page.getByRole('button', { name: 'View photo 1' })).toBeVisible()
}
