import { expect, test } from '@playwright/test'
import { createCompany } from './support/accounts'
import { chooseOption, openTab, pressButton, signIn } from './support/pages'

async function openPeriods(page, admin) {
  await signIn(page, admin)
  await openTab(page, 'More')
  await pressButton(page, /^Periods/)
}

test('acceptance 5: a second period for the same year is rejected', async ({ page }) => {
  const { admin } = await createCompany()
  await openPeriods(page, admin)

  await pressButton(page, 'Add a period')
  await pressButton(page, /^Year/)
  await chooseOption(page, '2025')
  await pressButton(page, 'Save period')

  await expect(page.getByRole('alert')).toHaveText('You already have a period for 2025.')
  expect((await admin.api.period.list.query()).items).toHaveLength(1)
})

test('changing the warming potentials recalculates the period', async ({ page }) => {
  const { admin, createEntry } = await createCompany()
  await createEntry({ quantity: 1_000_000 })
  await openPeriods(page, admin)

  await pressButton(page, /^2025.*2,688.25 t/)
  await pressButton(page, /^Warming potentials/)
  await chooseOption(page, 'AR5')
  await pressButton(page, 'Save period')
  await pressButton(page, 'Recalculate')

  await expect(page.getByRole('button', { name: /^2025/ })).toContainText('2,688.10 t')
})
