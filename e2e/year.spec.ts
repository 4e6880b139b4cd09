import { readFile } from 'node:fs/promises'
import { expect, test } from '@playwright/test'
import { createEmptyCompany } from './support/accounts'
import { chooseOption, getVisibleText, openTab, pressButton, signIn } from './support/pages'
import { chooseFactor, enterAmount, getAmountField, saveEntry } from './support/wizard'

const ENTRIES = [
  { scope: 1, category: 'Stationary fuel', factor: 'Natural gas, gross', quantity: '20000' },
  { scope: 2, category: 'Electricity', factor: 'EEA 2024', quantity: '10000' },
  { scope: 3, category: 'Flights', factor: 'Flight outside the UK, economy', quantity: '5000' },
]

const DISCLOSURES = {
  'Reporting boundary': 'Every facility that we operate',
  'Exclusions and reasons': 'None',
  'Base year': '2025',
  'Recalculation policy': 'After a change of more than 5%',
  'Changes in this period': 'None',
}

function getTotal(page) {
  return page.getByRole('button', { name: /^Total emissions/ })
}

test('an admin takes an empty company to an approved PDF', async ({ page }) => {
  test.slow()
  await signIn(page, await createEmptyCompany())

  await test.step('adds a facility and a period', async () => {
    await pressButton(page, 'Add a facility')
    await page.getByLabel('Name', { exact: true }).fill('Hamburg office')
    await pressButton(page, 'Save facility')
    await pressButton(page, 'Add a period')
    await pressButton(page, /^Year/)
    await chooseOption(page, '2025')
    await pressButton(page, 'Save period')
    await expect(getVisibleText(page, 'No entries in this period')).toBeVisible()
  })

  await test.step('records an entry in each scope', async () => {
    for (const { quantity, ...choices } of ENTRIES) {
      await pressButton(page, 'Add data')
      await chooseFactor(page, choices)
      await enterAmount(page, { quantity })
      await saveEntry(page)
      await expect(getTotal(page)).toBeVisible()
    }
    // 3,659.23 + 2,910.00 + 545.80 kg
    await expect(getTotal(page)).toContainText('7.12')
  })

  await test.step('corrects an amount', async () => {
    await openTab(page, 'Entries')
    await pressButton(page, /^Grid electricity/)
    await pressButton(page, 'Edit')
    await getAmountField(page).fill('12000')
    await pressButton(page, 'Next')
    await pressButton(page, 'Save changes')
    await expect(getVisibleText(page, '10,000 kWh → 12,000 kWh')).toBeVisible()
    await pressButton(page, 'Go back')
    await expect(getVisibleText(page, '3 entries · 7.70 tCO₂e')).toBeVisible()
  })

  await test.step('fills in the report details and generates the report', async () => {
    await openTab(page, 'Reports')
    await pressButton(page, /^Report details/)
    await pressButton(page, /^Consolidation approach/)
    await chooseOption(page, 'Operational control')
    for (const [name, text] of Object.entries(DISCLOSURES)) {
      await page.getByRole('textbox', { name, exact: true }).fill(text)
    }
    await pressButton(page, 'Save details')
    await pressButton(page, /^Generate report/)
    await expect(getVisibleText(page, 'Every required detail is filled in')).toBeVisible()
  })

  await test.step('submits and approves the report', async () => {
    await pressButton(page, 'Submit for approval')
    await pressButton(page, 'Submit and lock period')
    await pressButton(page, 'Approve')
    await pressButton(page, 'Approve report')
    await expect(getVisibleText(page, 'Self-approved')).toBeVisible()
  })

  await test.step('downloads the PDF', async () => {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      pressButton(page, /^Download PDF/),
    ])
    expect(download.suggestedFilename()).toBe('emissions-report-2025-v1-approved.pdf')
    expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/)
  })

  await test.step('finds the period locked, and adds the next one', async () => {
    await pressButton(page, 'Go back')
    await openTab(page, 'Dashboard')
    await expect(getTotal(page)).toContainText('7.70')
    await expect(page.getByRole('button', { name: 'Add data' })).toHaveCount(0)
    await pressButton(page, 'Add a period')
    await pressButton(page, 'Save period')
    await expect(page.getByRole('button', { name: 'Add data' })).toBeVisible()
  })
})
