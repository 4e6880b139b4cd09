import { expect, test } from '@playwright/test'
import { createCompany, getDemoAccount } from './support/accounts'
import { getVisibleText, pressButton, signIn } from './support/pages'
import { enterAmount, saveEntry } from './support/wizard'

test('a library factor shows its value, source and licence', async ({ page }) => {
  await signIn(page, getDemoAccount('viewer'))
  await page.goto('/factors')
  await page.getByLabel('Search factors').fill('electricity germany')
  await pressButton(page, /^Grid electricity, Germany/)

  await expect(getVisibleText(page, '0.291 kg CO₂e').first()).toBeVisible()
  await expect(getVisibleText(page, /^EEA$/)).toBeVisible()
  await expect(getVisibleText(page, /^Licence$/)).toBeVisible()
})

test('an admin adds a company factor from the wizard and saves an entry on it', async ({
  page,
}) => {
  const { admin, facility, period } = await createCompany()
  await signIn(page, admin)
  await page.goto(`/entries/new?facilityId=${facility.id}&category=heating_cooling`)
  await pressButton(page, /^Use your supplier’s factor/)
  await page.getByLabel('Name', { exact: true }).fill('Elbe district heat')
  await page.getByLabel('kg CO₂e per kWh').fill('0.15')
  await page.getByLabel('Source', { exact: true }).fill('Supplier certificate 2025')
  await pressButton(page, 'Save factor')
  await enterAmount(page, { quantity: '2000' })
  await saveEntry(page)

  await expect
    .poll(async () => (await admin.api.entry.list.query({ periodId: period.id })).items)
    .toMatchObject([{ factorName: 'Elbe district heat', co2eKg: 300 }])
})

test('a correction replaces the factor in search and keeps the old version on file', async ({
  page,
}) => {
  const { admin } = await createCompany()
  await signIn(page, admin)
  await page.goto('/factors')
  await pressButton(page, /^Fleet diesel/)
  await pressButton(page, 'Correct as a new version')
  await page.getByLabel('kg CO₂ per L').fill('2.5')
  await pressButton(page, 'Save as a new version')

  await expect(getVisibleText(page, /^2\.50825$/)).toBeVisible()
  await expect(getVisibleText(page, 'Company factor 2025 · Germany · Archived')).toBeVisible()
  await pressButton(page, 'Go back')
  await expect(page.getByRole('button', { name: /^Fleet diesel/ })).toHaveText([/2\.508/])
})
