import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'
import { AdaptersContext } from '@/lib/device/adapters'
import { DEFAULT_HANDLERS } from './default-handlers'
import { createFakeApi, type Handlers } from './fake-api'
import { buildUser } from './fixtures'
import './native-styles'
import { createTestDevice } from './test-device'

async function mountApp(adapters, url) {
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AdaptersContext value={adapters}>{children}</AdaptersContext>,
  })
  // renderRouter turns on fake timers. No timeout may be created under them and left pending.
  act(() => jest.runOnlyPendingTimers())
  jest.useRealTimers()
  await waitFor(() => expect(screen.toJSON()).not.toBeNull())
}

/** Starts the whole app at `url`, signed in as `user` (an admin by default; null for signed out). */
export async function renderApp(
  url: string,
  {
    user = buildUser({ isAdmin: true }),
    handlers = {},
    adapters = {},
  }: { user?: object | null; handlers?: Handlers; adapters?: object } = {},
) {
  const userHandlers = user ? { user: { getCurrent: () => user } } : {}
  const api = createFakeApi(DEFAULT_HANDLERS, userHandlers, handlers)
  const device = await createTestDevice(api, user, adapters)
  await mountApp(device.adapters, url)

  return {
    api,
    ...device,
    /** Starts the app again on the same SQLite database and token store. */
    async restart(restartUrl = url) {
      await screen.unmountAsync()
      await mountApp(device.adapters, restartUrl)
    },
  }
}

export async function press(name: string | RegExp, role = 'button') {
  const element = await screen.findByRole(role, { name })
  await act(async () => void fireEvent.press(element))
}

export async function typeInto(label: string | RegExp, text: string) {
  const input = await screen.findByLabelText(label)
  await act(async () => fireEvent.changeText(input, text))
}
