import { expect, test, type Page } from '@playwright/test'
import { createCompany, createMember } from './support/accounts'
import { API_URL } from './support/environment'
import { getVisibleText, openTab, pressButton, signIn, submitSignIn } from './support/pages'
import { attachPhoto, chooseFactor, enterAmount, saveEntry } from './support/wizard'

let company
test.beforeEach(async ({ page }) => {
  company = await createCompany()
  await company.createEntry({ month: 1 })
  const prefetches = ['facility.list', 'factor.listCompany', 'entry.list'].map((name) =>
    page.waitForResponse((response) => new URL(response.url()).pathname === `/trpc/${name}`),
  )
  await signIn(page, company.admin)
  await expect(getVisibleText(page, 'Monthly trend')).toBeVisible()
  await Promise.all(prefetches)
})

async function listStoredEntries() {
  return (await company.admin.api.entry.list.query({ periodId: company.period.id })).items
}

async function fillWizard(page: Page) {
  await pressButton(page, 'Add data')
  await chooseFactor(page)
  await enterAmount(page)
}

async function saveEntryOffline(page: Page) {
  await page.context().setOffline(true)
  await fillWizard(page)
  await saveEntry(page)
  await openTab(page, 'Entries')
  await expect(getVisibleText(page, 'Pending')).toBeVisible()
}

test('acceptance 9: an entry saved offline is pending, then synced and counted', async ({
  page,
}) => {
  await saveEntryOffline(page)

  await page.context().setOffline(false)

  await expect(getVisibleText(page, 'Pending')).toBeHidden()
  await expect(getVisibleText(page, 'March 2025')).toBeVisible()
  await openTab(page, 'Dashboard')
  await expect(getVisibleText(page, '5.38').first()).toBeVisible()
})

test('acceptance 12: a denied permission is explained, and the entry is saved', async ({
  page,
}) => {
  await page.evaluate(() => localStorage.setItem('scopebook.photoPermission', 'denied'))
  await fillWizard(page)

  await pressButton(page, 'Camera')

  await expect(getVisibleText(page, 'Scopebook can’t use the camera.')).toBeVisible()
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible()
  await saveEntry(page)
  await expect.poll(listStoredEntries).toHaveLength(2)
})

test('an entry fails, and stays on the phone, if its period was locked meanwhile', async ({
  page,
}) => {
  await saveEntryOffline(page)
  const { report } = company.admin.api
  const { id } = await report.generate.mutate({ periodId: company.period.id })
  await report.submit.mutate({ id })

  await page.context().setOffline(false)

  await expect(getVisibleText(page, 'Period locked — entry not saved')).toBeVisible()
  await page.reload()
  await expect(getVisibleText(page, 'Period locked — entry not saved')).toBeVisible()
  expect(await listStoredEntries()).toHaveLength(1)
})

test('a photo survives a restart without network, and arrives with its entry', async ({ page }) => {
  // The preview's own files still have to load, so only the API is cut off.
  await page.route(`${API_URL}/**`, (route) => route.abort())
  await fillWizard(page)
  await attachPhoto(page)
  await saveEntry(page)
  await expect(getVisibleText(page, '1 entry not yet counted.')).toBeVisible()
  await expect(page).toHaveURL('/')
  await page.reload()
  await expect(getVisibleText(page, /Showing data from/)).toBeVisible()

  await page.unrouteAll()

  await expect(getVisibleText(page, '5.38').first()).toBeVisible()
  const [entry] = await listStoredEntries()
  await page.goto(`/entries/${entry.id}`)
  await expect(page.getByRole('button', { name: 'View photo 1' }).locator('img')).toHaveJSProperty(
    'naturalWidth',
    1024,
  )
})

test('a photo can be added to a stored entry', async ({ page }) => {
  const [{ id }] = await listStoredEntries()
  await page.goto(`/entries/${id}/edit`)

  await attachPhoto(page)
  await pressButton(page, 'Next')
  await pressButton(page, 'Save changes')

  await expect.poll(listStoredEntries).toMatchObject([{ photoKeys: [expect.any(String)] }])
})

test('an entry whose response was lost is stored once', async ({ page }) => {
  await page.route(
    (url) => url.pathname === '/trpc/entry.create',
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  )
  await fillWizard(page)

  await saveEntry(page)

  await expect(getVisibleText(page, '5.38').first()).toBeVisible()
  await expect(getVisibleText(page, 'not yet counted')).toBeHidden()
  expect(await listStoredEntries()).toHaveLength(2)
})

test("a second user sees and sends nothing of the first user's", async ({ page }) => {
  const colleague = await createMember(company.admin, { canEdit: true })
  await saveEntryOffline(page)
  await openTab(page, 'More')
  await pressButton(page, 'Sign out')
  await pressButton(page, 'Sign out anyway')
  await expect(page.getByLabel('Work e-mail')).toBeVisible()
  await page.context().setOffline(false)

  await submitSignIn(page, colleague)
  await openTab(page, 'Entries')

  await expect(getVisibleText(page, 'January 2025')).toBeVisible()
  await expect(getVisibleText(page, 'Pending')).toBeHidden()
  expect(await listStoredEntries()).toHaveLength(1)
})
