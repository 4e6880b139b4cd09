import { expect, type Page } from '@playwright/test'

/** Screens lower in the stack stay in the page, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true })
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click()
}

export function chooseOption(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name }).first().click()
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click()
}

export async function submitSignIn(page: Page, { email, password }) {
  await page.getByLabel('Work e-mail').fill(email)
  await page.getByLabel('Password', { exact: true }).fill(password)
  await pressButton(page, 'Sign in')
}

export async function signIn(page: Page, account) {
  await page.goto('/')
  await submitSignIn(page, account)
  await expect(page.getByLabel('Work e-mail')).toBeHidden()
  // The address bar settles only once the first screen has mounted.
  await expect(page).toHaveURL(/\/(account-status)?$/)
}

export async function swipeLeft(page, row) {
  const { x, y, width, height } = await row.boundingBox()
  await page.mouse.move(x + width - 40, y + height / 2)
  await page.mouse.down()
  await page.mouse.move(x + 40, y + height / 2, { steps: 10 })
  await page.mouse.up()
}
