import { screen, waitFor } from '@testing-library/react-native'
import { refuseWith } from '@/test/fake-api'
import { buildUser } from '@/test/fixtures'
import { press, renderApp, typeInto } from '@/test/render-app'

function buildMember(userId, fullName, permissions = {}, status = 'active') {
  const email = `${userId}@example.test`
  const account = { userId, companyId: 'company-1', email, fullName, status }
  return { ...account, ...buildUser(permissions).permissions }
}

const anna = buildMember('user-1', 'Anna Lindqvist', { isAdmin: true })
const marek = buildMember('marek', 'Marek Zieliński', { canEdit: true, canExport: true })
const jonas = buildMember('jonas', 'Jonas Weber', { isAdmin: true })
const neverResolve = () => new Promise(() => {})

function renderMembers(items, update) {
  return renderApp('/members', { handlers: { member: { list: () => ({ items }), update } } })
}

const getSwitch = (name) => screen.getByRole('switch', { name })

it('lists each member with their permissions', async () => {
  await renderMembers([anna, marek, buildMember('tomas', 'Tomas', { canView: false }, 'disabled')])

  expect(await screen.findByRole('button', { name: /Anna Lindqvist \(you\)/ })).toHaveTextContent(
    /All permissions.*Admin/,
  )
  expect(screen.getByRole('button', { name: /Marek/ })).toHaveTextContent(/View · Edit · Export/)
  expect(screen.getByRole('button', { name: /Tomas/ })).toHaveTextContent(/No access.*Disabled/)
})

it('says how to get an account for a colleague', async () => {
  await renderMembers([anna])

  expect(await screen.findByText(/to your Scopebook provider/)).toBeOnTheScreen()
})

it('finds a member of a long list without accents', async () => {
  const others = Array.from({ length: 9 }, (_, index) =>
    buildMember(`id${index}`, `Other ${index}`),
  )
  await renderMembers([anna, ...others, marek])

  await typeInto('Search by name or e-mail', 'zielinski')

  expect(screen.getByText('Marek Zieliński')).toBeOnTheScreen()
  expect(screen.queryByText('Other 1')).toBeNull()
})

it('sends only the switch that changed', async () => {
  const { api } = await renderMembers([anna, marek], () => ({ ...marek, canDelete: true }))
  await press(/Marek/)

  await press('Delete', 'switch')

  expect(api.listInputs('member.update')).toEqual([{ userId: 'marek', canDelete: true }])
})

it('turns off the dependent switches with View before the server answers', async () => {
  await renderMembers([anna, marek], neverResolve)
  await press(/Marek/)

  await press('View', 'switch')

  await waitFor(() => expect(screen.queryAllByRole('switch', { checked: true })).toHaveLength(0))
})

it('moves a switch back and explains when the save fails', async () => {
  await renderMembers([anna, marek], refuseWith(500, 'INTERNAL_ERROR'))
  await press(/Marek/)

  await press('Delete', 'switch')

  expect(await screen.findByText(/try again/i)).toBeOnTheScreen()
  await waitFor(() => expect(getSwitch('Delete')).not.toBeChecked())
})

it("disables an admin's implied switches", async () => {
  await renderMembers([anna, jonas])

  await press(/Jonas/)

  expect(getSwitch('Edit')).toBeDisabled()
  expect(getSwitch('Admin')).toBeEnabled()
})

it('disables the switches once the connection is lost', async () => {
  const { api } = await renderMembers([anna, marek])
  await press(/Marek/)
  api.isOffline = true
  await press('Delete', 'switch')
  await screen.findByText(/No network/)
  await press('Done')

  await press(/Marek/)

  expect(await screen.findByText(/Connect to change permissions/)).toBeOnTheScreen()
  expect(getSwitch('Edit')).toBeDisabled()
})

it('explains why the last active admin cannot step down', async () => {
  await renderMembers([anna, { ...jonas, status: 'disabled' }])
  await press(/Anna/)

  await press('Admin', 'switch')

  expect(await screen.findByText(/needs at least one admin/)).toBeOnTheScreen()
  expect(getSwitch('Admin')).toBeChecked()
})

it('keeps the admin role if the confirmation is cancelled', async () => {
  const { api } = await renderMembers([anna, jonas])
  await press(/Anna/)
  await press('Admin', 'switch')

  await press('Cancel')

  expect(api.listInputs('member.update')).toEqual([])
})

it('shows a refusal that arrives after the sheet has closed', async () => {
  await renderMembers([anna, jonas], refuseWith(409, 'LAST_ADMIN'))
  await press(/Anna/)
  await press('Admin', 'switch')

  await press('Give up the role')

  expect(await screen.findByText(/Nothing changed for Anna.*at least one admin/)).toBeOnTheScreen()
})

it('is closed to a member who is not an admin', async () => {
  await renderApp('/members', { user: buildUser({ canEdit: true }) })

  expect(await screen.findByText('You don’t have access to this')).toBeOnTheScreen()
})
