import { readFile } from 'node:fs/promises'
import { expect, test, type Page } from '@playwright/test'
import { createCompany } from './support/accounts'
import { chooseOption, getVisibleText, openTab, pressButton, signIn } from './support/pages'

/** 3,000 L in all: 8,064.75 kg CO₂e. */
const TEMPLATE_FILE = `Facility,Month,Factor,Quantity,Unit,Note
Hamburg office,March 2025,Fleet diesel,1000,litres,
Hamburg office,April 2025,Fleet diesel,2000,L,Second tank`

const SUPPLIER_FILE = `Fuel card statement

Date;Volume;Unit
03/04/2025;400,5;l
05/04/2025;599,5;l
06/04/2025;12;kg`

async function openFromMore(page: Page, account, rowName: RegExp) {
  await signIn(page, account)
  await openTab(page, 'More')
  await pressButton(page, rowName)
}

async function chooseFile(page: Page, content: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser')
  await pressButton(page, 'Choose a file')
  const file = { name: 'fuel.csv', mimeType: 'text/csv', buffer: Buffer.from(content) }
  await (await fileChooser).setFiles(file)
}

async function importTemplate(page: Page, admin) {
  await openFromMore(page, admin, /Import a spreadsheet/)
  await chooseFile(page, TEMPLATE_FILE)
  await pressButton(page, 'Import 2 entries')
  await expect(getVisibleText(page, 'Imported by')).toBeVisible()
}

function listEntries({ admin, period }) {
  return admin.api.entry.list.query({ periodId: period.id })
}

test('a filled-in template becomes entries', async ({ page }) => {
  const company = await createCompany()

  await importTemplate(page, company.admin)

  expect(await listEntries(company)).toMatchObject({ entryCount: 2, totalCo2eKg: 8064.75 })
})

test('an import leads to its entries', async ({ page }) => {
  await importTemplate(page, (await createCompany()).admin)

  await pressButton(page, 'See entries')

  await expect(page.getByRole('button', { name: /Fleet diesel/ })).toHaveCount(2)
})

test('a supplier’s file is mapped, asked about and summed per month', async ({ page }) => {
  const company = await createCompany()
  await openFromMore(page, company.admin, /Import a spreadsheet/)
  await chooseFile(page, SUPPLIER_FILE)
  await pressButton(page, /^Facility/)
  await chooseOption(page, /Hamburg office/)
  await pressButton(page, /^Emission factor/)
  await chooseOption(page, /Fleet diesel/)
  await pressButton(page, 'Next')
  await chooseOption(page, /3 April/)
  await pressButton(page, 'Next')
  await expect(getVisibleText(page, 'In another unit')).toBeVisible()

  await pressButton(page, 'Import 1 entry')

  await expect(getVisibleText(page, 'Imported by')).toBeVisible()
  expect((await listEntries(company)).items).toMatchObject([{ month: 4, quantity: 1000 }])
})

test('an undo keeps the entry that was edited since', async ({ page }) => {
  const company = await createCompany()
  await importTemplate(page, company.admin)
  const [{ id, version }] = (await listEntries(company)).items
  await company.admin.api.entry.update.mutate({ id, version, quantity: 2500 })

  await pressButton(page, 'Undo import')
  await pressButton(page, 'Delete the entries')

  await expect(getVisibleText(page, 'Kept, because they were edited')).toBeVisible()
  expect((await listEntries(company)).items).toMatchObject([{ id, quantity: 2500 }])
})

test('an exported workbook restores a deleted entry', async ({ page }) => {
  const company = await createCompany()
  const { id } = await company.createEntry()
  await openFromMore(page, company.admin, /Export entries/)
  const download = page.waitForEvent('download')
  await pressButton(page, 'Export and share')
  const workbook = await readFile(await (await download).path())
  await company.admin.api.entry.delete.mutate({ id })

  await pressButton(page, 'Go back')
  await pressButton(page, /Import a spreadsheet/)
  await chooseFile(page, workbook)
  await pressButton(page, 'Import 1 entry')

  await expect(getVisibleText(page, 'Imported by')).toBeVisible()
  expect(await listEntries(company)).toMatchObject({ entryCount: 1, totalCo2eKg: 2688.25 })
})
