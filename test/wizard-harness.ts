import { screen, waitFor } from '@testing-library/react-native'
import { buildEntry, buildFacility, buildPeriod } from './fixtures'
import { press, renderApp } from './render-app'

export const WIZARD_URL = '/entries/new'
export const AMOUNT_STEP_URL = `${WIZARD_URL}?facilityId=facility-1&factorId=factor-1&month=3`
export const LYON_STORE = buildFacility({ id: 'facility-2', name: 'Lyon store', country: 'FR' })

export function buildRecentEntry(overrides = {}) {
  return { ...buildEntry(), factorSeriesId: 'factor-1', ...overrides }
}

export function renderWizard(url = WIZARD_URL, { lists = {}, ...options } = {}) {
  const {
    facilities = [buildFacility(), LYON_STORE],
    periods = [buildPeriod()],
    recentEntries = [],
  } = lists
  return renderApp(url, {
    ...options,
    handlers: {
      facility: { list: () => ({ items: facilities }) },
      period: { list: () => ({ items: periods }) },
      entry: {
        listRecent: () => ({ items: recentEntries }),
        create: (input) => buildEntry(input),
      },
      ...options.handlers,
    },
  })
}

export async function saveEntry(api) {
  await press('Next')
  await press('Save entry')
  await waitFor(() => expect(api.listInputs('entry.create')).toHaveLength(1))
  return api.listInputs('entry.create')[0]
}

export function findCurrentStep(label) {
  return screen.findByRole('button', { name: new RegExp(`${label}, current`) })
}

export function waitForCachedFactors(database) {
  return waitFor(async () => {
    const [cache] = await database.select('select content from query_caches', [])
    expect(cache.content).toContain('listCompany')
  })
}
