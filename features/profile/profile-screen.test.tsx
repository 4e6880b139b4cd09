import { screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { refuseWith } from '@/test/fake-api'
import { buildUser } from '@/test/fixtures'
import { press, renderApp, typeInto } from '@/test/render-app'

const REQUEST = {
  id: 'request-1',
  userId: 'user-1',
  status: 'received',
  createdAt: '2025-04-02T12:00:00.000Z',
}
const NEW_PASSWORD = 'four unrelated words here'

describe('the profile', () => {
  it('shows the name, the company and the permissions', async () => {
    await renderApp('/profile', { user: buildUser({ canExport: true }) })

    expect(await screen.findByText('Anna Lindqvist')).toBeOnTheScreen()
    expect(screen.getByText('Test Components')).toBeOnTheScreen()
    expect(screen.getByText('View · Export')).toBeOnTheScreen()
  })

  it('marks an open deletion request', async () => {
    await renderApp('/profile', { handlers: { deletionRequest: { getCurrent: () => REQUEST } } })

    expect(await screen.findByText('Request received')).toBeOnTheScreen()
  })
})

describe('changing the password', () => {
  async function submitPasswords(current, next, repeated, changePassword = () => buildUser()) {
    const app = await renderApp('/profile', { handlers: { user: { changePassword } } })
    await press(/Change password/)
    await typeInto('Current password', current)
    await typeInto('New password', next)
    await typeInto('Repeat new password', repeated)
    await press('Save password')
    return app
  }

  it('sends both passwords as typed', async () => {
    const { api } = await submitPasswords(' old ', NEW_PASSWORD, NEW_PASSWORD)

    expect(await screen.findByText('Password changed')).toBeOnTheScreen()
    expect(api.listInputs('user.changePassword')).toEqual([
      { currentPassword: ' old ', newPassword: NEW_PASSWORD },
    ])
  })

  it.each([
    ['Enter your current password.', '', NEW_PASSWORD, NEW_PASSWORD],
    ['Use at least 12 characters.', 'old', 'short', 'short'],
    ['The two passwords don’t match.', 'old', NEW_PASSWORD, 'other'],
    [
      'Choose a password that differs from your current one.',
      NEW_PASSWORD,
      NEW_PASSWORD,
      NEW_PASSWORD,
    ],
  ])('says %j and sends nothing', async (message, ...passwords) => {
    const { api } = await submitPasswords(...passwords)

    expect(await screen.findByText(message)).toBeOnTheScreen()
    expect(api.listInputs('user.changePassword')).toEqual([])
  })

  it('reports a wrong current password until it is edited', async () => {
    await submitPasswords('wrong', NEW_PASSWORD, NEW_PASSWORD, refuseWith(400, 'WRONG_PASSWORD'))
    await screen.findByText('That isn’t your current password.')

    await typeInto('Current password', 'right')

    expect(await screen.findByText(/Forgotten it\?/)).toBeOnTheScreen()
  })

  it('says how long to wait after too many attempts', async () => {
    const refuse = refuseWith(429, 'TOO_MANY_ATTEMPTS', { retryAfterMinutes: 12 })

    await submitPasswords('wrong', NEW_PASSWORD, NEW_PASSWORD, refuse)

    expect(await screen.findByText(/Try again in 12 minutes/)).toBeOnTheScreen()
  })
})

describe('data deletion', () => {
  function renderDataDeletion(create) {
    const handlers = { deletionRequest: { getCurrent: () => null, create } }
    return renderApp('/profile/data-deletion', { handlers })
  }

  it('says beforehand that names in approved reports are kept', async () => {
    await renderDataDeletion()

    expect(await screen.findByText('Your name in approved reports')).toBeOnTheScreen()
  })

  it('sends nothing if the confirmation is cancelled', async () => {
    const { api } = await renderDataDeletion()
    await press('Request data deletion')

    await press('Cancel')

    expect(api.listInputs('deletionRequest.create')).toEqual([])
  })

  it('replaces the button with the status of the request', async () => {
    const { api } = await renderDataDeletion(() => REQUEST)
    await press('Request data deletion')
    api.addHandlers({ deletionRequest: { getCurrent: () => REQUEST } })

    await press('Send request')

    expect(await screen.findByText(/Sent 2 Apr/)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Request data deletion' })).toBeNull()
  })

  it('tells the last admin to hand over first', async () => {
    await renderDataDeletion(refuseWith(409, 'LAST_ADMIN'))
    await press('Request data deletion')

    await press('Send request')

    expect(await screen.findByText(/needs at least one admin/)).toBeOnTheScreen()
  })
})

describe('the data sources', () => {
  it("show an attribution once for all of a publisher's editions", async () => {
    await renderApp('/profile/data-sources')

    expect(await screen.findAllByText(/Contains public sector information/)).toHaveLength(1)
  })

  it("open the publisher's page", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
    await renderApp('/profile/data-sources')

    await press(/ENER038/)

    expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('eea.europa.eu'))
  })
})
