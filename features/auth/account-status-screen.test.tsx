import { screen } from '@testing-library/react-native'
import { createQueueTable } from '@/features/queue/queue-table'
import { getOwnerKey } from '@/lib/storage/owner-slot'
import { buildNewEntry, buildUser } from '@/test/fixtures'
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

it('signs out after a warning of unsent entries', async () => {
  const user = buildUser({ canView: false })
  const { database } = await renderApp('/', { user })
  await createQueueTable(database, getOwnerKey(user)).upsert(buildNewEntry())

  await press('Sign out')
  await press('Sign out anyway')

  expect(await screen.findByLabelText('Work e-mail')).toBeOnTheScreen()
})
