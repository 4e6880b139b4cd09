import { screen } from '@testing-library/react-native'
import { refuseWith } from '@/test/fake-api'
import { buildPeriod, buildUser } from '@/test/fixtures'
import { press, renderApp } from '@/test/render-app'

const EXPORT_PATH = '/periods/period-2025/export'

it('shares the period in the chosen format', async () => {
  const { adapters } = await renderApp('/export', {
    handlers: { routes: { [EXPORT_PATH]: () => '' } },
  })

  await press(/CSV file/, 'radio')
  await press('Export and share')

  expect(adapters.files.shareDownload).toHaveBeenCalledWith(expect.anything(), {
    name: 'scopebook-entries-2025.csv',
    mimeType: 'text/csv',
  })
})

it('shows a refusal instead of sharing it as a file', async () => {
  const { adapters } = await renderApp('/export', {
    handlers: { routes: { [EXPORT_PATH]: refuseWith(400, 'EXPORT_TOO_MANY_ROWS') } },
  })

  await press('Export and share')

  expect(await screen.findByText(/Export it as CSV/)).toBeOnTheScreen()
  expect(adapters.files.shareDownload).not.toHaveBeenCalled()
})

it('has nothing to share for an empty period', async () => {
  const period = { list: () => ({ items: [buildPeriod({ entryCount: 0 })] }) }
  await renderApp('/export', { handlers: { period } })

  expect(await screen.findByText('No entries in this period')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Export and share' })).toBeNull()
})

it('is disabled offline', async () => {
  const { setConnected } = await renderApp('/export')
  const button = await screen.findByRole('button', { name: 'Export and share' })

  await setConnected(false)

  expect(button).toBeDisabled()
})

it('needs export permission', async () => {
  await renderApp('/export', { user: buildUser({ canEdit: true }) })

  expect(await screen.findByText('You don’t have access to this')).toBeOnTheScreen()
})
