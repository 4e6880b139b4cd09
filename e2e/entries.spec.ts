import { expect, test } from '@playwright/test'
import { createCompany } from './support/accounts'
import {
  chooseOption,
  getVisibleText,
  openTab,
  pressButton,
  signIn,
  swipeLeft,
} from './support/pages'

function getRows(page) {
  return page.getByRole('button', { name: /Fleet diesel/ })
}

test('filters narrow the list and its total until they are cleared', async ({ page }) => {
  const { admin, createEntry } = await createCompany()
  const depot = await admin.api.facility.create.mutate({
    name: 'Bremen depot',
    type: 'warehouse',
    country: 'DE',
    city: '',
  })
  await createEntry({ month: 3 })
  await createEntry({ month: 3, facilityId: depot.id, quantity: 2000 })
  await createEntry({ month: 5, facilityId: depot.id })
  await signIn(page, admin)
  await openTab(page, 'Entries')
  await expect(getRows(page)).toHaveCount(3)

  await pressButton(page, 'Facility: All facilities')
  await chooseOption(page, 'Bremen depot')
  await pressButton(page, 'Month: All months')
  await chooseOption(page, 'March 2025')
  await expect(getVisibleText(page, '1 entry · 5.38 tCO₂e')).toBeVisible()
  await expect(getRows(page)).toHaveText([/Bremen depot · 2,000\sL/])

  await pressButton(page, 'Clear filters')
  await expect(getRows(page)).toHaveCount(3)
})

test('swiping deletes an entry, and the dashboard follows', async ({ page }) => {
  const { admin, createEntry } = await createCompany()
  await createEntry({ quantity: 1000 })
  await createEntry({ quantity: 2000 })
  await signIn(page, admin)
  await openTab(page, 'Entries')

  await swipeLeft(page, page.getByRole('button', { name: /2,000\sL/ }))
  await pressButton(page, 'Delete')
  await pressButton(page, 'Delete entry')

  await expect(getRows(page)).toHaveText([/1,000\sL/])
  await openTab(page, 'Dashboard')
  await expect(page.getByRole('button', { name: /^Total emissions/ })).toContainText('2.69')
})

test('scrolling loads the entries beyond the first page', async ({ page }) => {
  const { admin, createEntry } = await createCompany()
  await createEntry({ month: 1, quantity: 777 })
  await Promise.all(Array.from({ length: 60 }, () => createEntry({ month: 6 })))
  await signIn(page, admin)
  await openTab(page, 'Entries')
  await getRows(page).first().hover()

  await expect(async () => {
    await page.mouse.wheel(0, 2000)
    await expect(getVisibleText(page, '777 L')).toBeInViewport({ timeout: 500 })
  }).toPass()
})
