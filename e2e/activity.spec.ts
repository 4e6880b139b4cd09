import { expect, test } from '@playwright/test'
import { createCompany, createMember } from './support/accounts'
import { chooseOption, getVisibleText, openTab, pressButton, signIn } from './support/pages'

test("an entry's history tells a viewer who changed what", async ({ page }) => {
  const { admin, createEntry } = await createCompany()
  const { id, version } = await createEntry()
  const editor = await createMember(admin, { canEdit: true }, 'Eddie Editor')
  await editor.api.entry.update.mutate({ id, version, quantity: 1200 })
  await signIn(page, await createMember(admin))

  await page.goto(`/entries/${id}`)

  await expect(getVisibleText(page, 'Amount: 1,000 L → 1,200 L')).toBeVisible()
  await expect(getVisibleText(page, /^Eddie Editor · /)).toBeVisible()
})

test('the activity log shows a permission change', async ({ page }) => {
  const { admin } = await createCompany()
  await createMember(admin, { canExport: true })
  await signIn(page, admin)

  await openTab(page, 'More')
  await pressButton(page, /^Activity log/)

  await expect(getVisibleText(page, 'Given: export')).toBeVisible()
})

test('the activity log filters to deletions', async ({ page }) => {
  const { admin, createEntry } = await createCompany()
  await admin.api.entry.delete.mutate({ id: (await createEntry()).id })
  await signIn(page, admin)
  await page.goto('/activity')

  await pressButton(page, 'Show: All activity')
  await chooseOption(page, 'Deletions')

  await expect(getVisibleText(page, 'Facility added')).toHaveCount(0)
  await expect(
    getVisibleText(page, 'Fleet diesel · 1,000 L · Hamburg office · March 2025'),
  ).toBeVisible()
})
