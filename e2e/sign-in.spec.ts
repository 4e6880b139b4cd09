import { expect, test } from '@playwright/test'
import { getDemoAccount } from './support/accounts'
import { API_URL } from './support/environment'
import { getVisibleText, openTab, pressButton, signIn, submitSignIn } from './support/pages'

test('acceptance 1: a user without a company sees only the account status', async ({ page }) => {
  await signIn(page, getDemoAccount('unlinked'))
  await expect(getVisibleText(page, 'not linked to a company')).toBeVisible()

  await page.goto('/')

  await expect(page).toHaveURL('/account-status')
  await expect(page.getByRole('tab')).toHaveCount(0)
})

test('acceptance 2: there is no way to register', async ({ page, request }) => {
  await page.goto('/')

  await expect(getVisibleText(page, 'Accounts come from your employer.')).toBeVisible()
  await expect(page.getByText(/sign up|register|create.*account/i)).toHaveCount(0)
  expect((await request.post(`${API_URL}/auth/register`, { data: {} })).status()).toBe(404)
})

test('a disabled account is told so', async ({ page }) => {
  await page.goto('/')
  await submitSignIn(page, getDemoAccount('disabled'))
  await expect(page.getByRole('alert')).toContainText('This account is disabled')
})

test('the session survives a restart', async ({ page }) => {
  await signIn(page, getDemoAccount('viewer'))
  // A phone restarts at the root, whereas a reload may catch the URL in the middle of sign-in.
  await page.goto('/')
  await expect(getVisibleText(page, 'Nordvik Components').first()).toBeVisible()
})

test('signing out returns to the sign-in screen', async ({ page }) => {
  await signIn(page, getDemoAccount('viewer'))
  await openTab(page, 'More')
  await pressButton(page, 'Sign out')
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click()
  await expect(page.getByLabel('Work e-mail')).toBeVisible()
})
