import { expect, test } from '@playwright/test'
import { createCompany } from './support/accounts'
import { chooseOption, getVisibleText, openTab, pressButton, signIn } from './support/pages'

/** 525 t in 2024 and 420 t in 2025. */
async function createCompanyWithTwoYears() {
  const company = await createCompany()
  const { api } = company.admin
  const factor = await api.factor.create.mutate({
    name: 'Kiln',
    category: 'process_emissions',
    activityUnit: 't',
    region: 'DE',
    year: 2024,
    source: 'Stack measurement',
    co2eDirect: 1000,
  })
  const basePeriod = await api.period.create.mutate({
    year: 2024,
    standard: 'GHG_PROTOCOL',
    startDate: '2024-01-01',
    endDate: '2024-12-31',
  })
  const fields = { factorId: factor.id, unit: 't' }
  await company.createEntry({ ...fields, periodId: basePeriod.id, quantity: 525 })
  await company.createEntry({ ...fields, quantity: 420 })
  return company
}

test('a target from 525 t to 190 t is a reduction of 63.8%', async ({ page }) => {
  const { admin } = await createCompanyWithTwoYears()
  await signIn(page, admin)
  await openTab(page, 'More')
  await pressButton(page, /^Reduction target/)

  await pressButton(page, 'Set a target')
  await page.getByLabel('Target year', { exact: true }).fill('2030')
  await chooseOption(page, 'Tonnes')
  await page.getByLabel('Emissions in the target year').fill('190')
  await pressButton(page, 'Save target')

  await expect(getVisibleText(page, 'From 525.00 to 190.00 tCO₂e a year')).toBeVisible()
  await expect(getVisibleText(page, /^63\.8%$/)).toBeVisible()
})

test('the dashboard shows progress against the target', async ({ page }) => {
  const { admin } = await createCompanyWithTwoYears()
  const target = { baseYear: 2024, targetYear: 2034, reductionPercent: 50, scopes: [1] }
  await admin.api.target.set.mutate(target)

  await signIn(page, admin)

  await expect(
    getVisibleText(page, '2025 was 20% below 2024, and 78.75 t under the path.'),
  ).toBeVisible()
})
