import { screen } from '@testing-library/react-native'
import { refuseWith } from '@/test/fake-api'
import { buildUser } from '@/test/fixtures'
import { press, renderApp, typeInto } from '@/test/render-app'
import { buildCredentials } from '@/test/test-device'

function renderSignIn(handleLogin) {
  return renderApp('/', { user: null, handlers: { routes: { '/auth/login': handleLogin } } })
}

async function submitCredentials() {
  await typeInto('Work e-mail', 'anna@example.test')
  await typeInto('Password', 'secret')
  await press('Sign in')
}

it('opens the dashboard for a member', async () => {
  await renderSignIn(() => buildCredentials(buildUser()))
  await submitCredentials()
  expect(await screen.findByText('Test Components')).toBeOnTheScreen()
})

it('opens the account status for a user without a company', async () => {
  await renderSignIn(() => buildCredentials(buildUser({ canView: false }, { companyId: null })))
  await submitCredentials()
  expect(await screen.findByText(/not linked to a company/)).toBeOnTheScreen()
})

it.each([
  [401, 'INVALID_CREDENTIALS', /don’t match/],
  [403, 'ACCOUNT_DISABLED', /account is disabled/],
])('explains a %d %s', async (status, errorCode, expectedMessage) => {
  await renderSignIn(refuseWith(status, errorCode))
  await submitCredentials()
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
})

it('explains that there is no network', async () => {
  const { setConnected } = await renderSignIn(() => buildCredentials(buildUser()))
  await setConnected(false)
  await submitCredentials()
  expect(await screen.findByText(/No network/)).toBeOnTheScreen()
})

it('shows the error of an empty field under it', async () => {
  await renderSignIn(() => buildCredentials(buildUser()))
  await press('Sign in')
  expect(await screen.findByText('Enter your work e-mail address.')).toBeOnTheScreen()
})
