import { expect, test, type Page } from '@playwright/test'
import { createEmptyCompany, createMember, runBackOffice } from './support/accounts'
import { getVisibleText, openTab, pressButton, signIn, submitSignIn } from './support/pages'

const NEW_PASSWORD = 'four unrelated words here'

function getSwitch(page: Page, name: string) {
  return page.getByRole('switch', { name })
}

async function openFromMore(page: Page, account, ...rowNames: RegExp[]) {
  await signIn(page, account)
  await openTab(page, 'More')
  for (const rowName of rowNames) await pressButton(page, rowName)
}

async function submitPasswords(page: Page, currentPassword: string) {
  await page.getByLabel('Current password').fill(currentPassword)
  await page.getByLabel('New password', { exact: true }).fill(NEW_PASSWORD)
  await page.getByLabel('Repeat new password').fill(NEW_PASSWORD)
  await pressButton(page, 'Save password')
}

test('acceptance 11: the last admin cannot remove their own admin flag', async ({ page }) => {
  const admin = await createEmptyCompany()
  await openFromMore(page, admin, /Members/, /Alex Admin \(you\)/)

  await getSwitch(page, 'Admin').click()

  await expect(page.getByRole('alert')).toContainText('A company needs at least one admin')
  await expect(getSwitch(page, 'Admin')).toBeChecked()
  await expect(
    admin.api.member.update.mutate({ userId: admin.userId, isAdmin: false }),
  ).rejects.toMatchObject({ data: { errorCode: 'LAST_ADMIN' } })
})

test("an admin changes a member's permissions", async ({ page }) => {
  const admin = await createEmptyCompany()
  const member = await createMember(admin)
  await openFromMore(page, admin, /Members/, /Morgan Member/)

  await getSwitch(page, 'Edit').click()
  await getSwitch(page, 'Export').click()
  await pressButton(page, 'Done')

  await expect(getVisibleText(page, 'View · Edit · Export')).toBeVisible()
  await expect
    .poll(async () => (await member.api.user.getCurrent.query()).permissions)
    .toMatchObject({ canEdit: true, canExport: true, canDelete: false })
})

test('an admin steps down once there is another', async ({ page }) => {
  const admin = await createEmptyCompany()
  await createMember(admin, { isAdmin: true })
  await openFromMore(page, admin, /Members/, /Alex Admin \(you\)/)

  await getSwitch(page, 'Admin').click()
  await pressButton(page, 'Give up the role')

  await expect(page).toHaveURL('/more')
  await expect(page.getByRole('button', { name: /Members/ })).toBeHidden()
})

test('a wrong current password is reported without signing the user out', async ({ page }) => {
  await openFromMore(page, await createEmptyCompany(), /Profile/, /Change password/)

  await submitPasswords(page, 'not my password')

  await expect(page.getByRole('alert')).toHaveText('That isn’t your current password.')
})

test('a changed password works at the next sign-in', async ({ page }) => {
  const admin = await createEmptyCompany()
  await openFromMore(page, admin, /Profile/, /Change password/)
  await submitPasswords(page, admin.password)
  await expect(page).toHaveURL('/profile')

  await pressButton(page, 'Sign out')
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click()
  await submitSignIn(page, { email: admin.email, password: NEW_PASSWORD })

  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible()
})

test('a deletion request, once completed, signs the member out', async ({ page }) => {
  const member = await createMember(await createEmptyCompany())
  await openFromMore(page, member, /Profile/, /Request data deletion/)
  await pressButton(page, 'Request data deletion')
  await pressButton(page, 'Send request')
  await expect(getVisibleText(page, 'Received')).toBeVisible()

  const { items } = await runBackOffice('list-deletion-requests', '--status', 'received')
  const { id } = items.find(({ email }) => email === member.email)
  await runBackOffice('complete-deletion-request', '--id', id)
  await page.reload()

  await expect(page.getByLabel('Work e-mail')).toBeVisible()
})
