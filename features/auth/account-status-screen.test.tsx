import { screen } from '@testing-library/react-native'
import { buildUser } from '@/test/fixtures'
import { press, renderApp } from '@/test/render-app'

const unlinkedUser = buildUser({ canView: false }, { companyId: null, companyName: null })

it('opens the dashboard when a refresh finds the user linked', async () => {
  const { api } = await renderApp('/', { user: unlinkedUser })
  await screen.findByText(/not linked to a company/)
  api.addHandlers({ user: { getCurrent: () => buildUser() } })

  await press('Refresh')

  expect(await screen.findByText('Test Components')).toBeOnTheScreen()
})

it('explains the missing permission to a member who may not view', async () => {
  await renderApp('/', { user: buildUser({ canView: false }) })
  expect(await screen.findByText(/don’t have access to Test Components/)).toBeOnTheScreen()
})

it('returns to sign-in on signing out', async () => {
  await renderApp('/', { user: unlinkedUser })
  await press('Sign out')
  expect(await screen.findByLabelText('Work e-mail')).toBeOnTheScreen()
})
