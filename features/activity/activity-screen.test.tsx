import { screen } from '@testing-library/react-native'
import { buildUser } from '@/test/fixtures'
import { press, renderApp } from '@/test/render-app'

const ENTRY_STATE = {
  facilityName: 'Hamburg office',
  factorName: 'Fleet diesel',
  year: 2025,
  month: 3,
  quantity: 1000,
  unit: 'L',
  co2eKg: 2688.25,
  photoKeys: ['photo-1'],
}

function buildEvent(overrides) {
  return {
    id: 1,
    createdAt: '2025-04-02T09:00:00.000Z',
    actorName: 'Marek Zieliński',
    subjectType: 'entry',
    subjectId: 'entry-1',
    action: 'updated',
    before: ENTRY_STATE,
    after: ENTRY_STATE,
    changedFields: [],
    ...overrides,
  }
}

function renderLog(items, user) {
  const audit = { list: () => ({ items, nextCursor: null }) }
  return renderApp('/activity', { user, handlers: { audit } })
}

describe('the activity log', () => {
  it.each([
    ['Fleet diesel · 1,000 L · Hamburg office · March 2025', { action: 'deleted', after: null }],
    ['Amount: 1,000 L → 1,200 L', { after: { ...ENTRY_STATE, quantity: 1200 } }],
    [
      'Factor year: 2024 → 2025',
      { before: { ...ENTRY_STATE, factorYear: 2024 }, after: { ...ENTRY_STATE, factorYear: 2025 } },
    ],
    [
      'CO₂e: 0.15 kg → 0 kg',
      {
        subjectType: 'factor',
        action: 'created',
        before: { co2eDirect: 0.15 },
        after: { co2eDirect: 0 },
      },
    ],
    [
      'Photos replaced',
      { after: { ...ENTRY_STATE, photoKeys: ['photo-2'] }, changedFields: ['photoKeys'] },
    ],
    [
      'Removed: delete',
      { subjectType: 'membership', before: { canDelete: true }, after: { canDelete: false } },
    ],
    [
      'Warming potentials: AR6 → AR5',
      { subjectType: 'period', before: { gwpSetId: 'AR6' }, after: { gwpSetId: 'AR5' } },
    ],
    [
      'fuel.csv · 1,204 entries',
      {
        subjectType: 'import',
        action: 'created',
        after: { fileName: 'fuel.csv', entryCount: 1204 },
      },
    ],
    [
      '“Gas is missing”',
      { subjectType: 'report', action: 'rejected', after: { reviewComment: 'Gas is missing' } },
    ],
    [/^Scopebook support · /, { actorName: null }],
  ])('shows %s', async (expected, overrides) => {
    await renderLog([buildEvent(overrides)])
    expect(await screen.findByText(expected)).toBeOnTheScreen()
  })

  it('filters by kind', async () => {
    const { api } = await renderLog([])
    await press('Show: All activity')
    await press('Deletions', 'radio')

    await screen.findByRole('button', { name: 'Clear filter' })

    expect(api.listInputs('audit.list').at(-1)).toMatchObject({ kind: 'deletion' })
  })

  it('is closed to an editor', async () => {
    await renderLog([], buildUser({ canEdit: true }))
    expect(await screen.findByText('You don’t have access to this')).toBeOnTheScreen()
  })
})

describe("an entry's history", () => {
  it('loads earlier changes on request', async () => {
    const listEntryHistory = ({ cursor }) =>
      cursor
        ? { items: [buildEvent({ action: 'created', before: null })], nextCursor: null }
        : { items: [buildEvent({ id: 2 })], nextCursor: '2' }
    await renderApp('/entries/entry-1', { handlers: { audit: { listEntryHistory } } })

    await press('Show earlier changes')

    expect(await screen.findByText('Entry added')).toBeOnTheScreen()
  })
})
