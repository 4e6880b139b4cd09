import { createFactorSearch } from '@scopebook/emissions'
import { loadFactorLibrary } from '@scopebook/emissions/library'
import { beforeEach, describe, expect, it } from 'vitest'
import { getErrorCode } from '../../../test/api-client'
import { listAuditEvents, queryRows } from '../../../test/database-probes'
import { createTestCompany, DIESEL_FACTOR_INPUT } from '../../../test/fixtures'
import { startTestServer } from '../../../test/test-server'
import { installFactorLibrary } from './library-service'

const server = await startTestServer()
const library = loadFactorLibrary()
let company
beforeEach(async () => {
  company = await createTestCompany(server)
})

const GERMAN_GRID_ID = 'eea-2026_2024-DE-electricity'
const NO_GASES = { co2: undefined, ch4: undefined, n2o: undefined }

const create = (overrides) =>
  company.admin.mutate('factor.create', { ...DIESEL_FACTOR_INPUT, ...overrides })
const archive = (id) => company.admin.mutate('factor.archive', { id })

async function listIds(input, client = company.admin) {
  const { items, nextCursor } = await client.query('factor.list', input)
  const remainingIds = nextCursor ? await listIds({ ...input, cursor: nextCursor }, client) : []
  return [...items.map(({ id }) => id), ...remainingIds]
}

describe('list', () => {
  it('pages through the ranking of the search that the app runs', async () => {
    const matches = createFactorSearch([...library.factors, company.factor]).search({
      query: 'diesel',
      periodYear: new Date().getUTCFullYear(),
    })

    const ids = await listIds({ search: 'diesel', limit: 20 })

    expect(ids.length).toBeGreaterThan(20)
    expect(ids).toEqual(matches.map(({ factor }) => factor.id))
  })

  it('filters by category, region and year', async () => {
    expect(await listIds({ category: 'electricity', region: 'DE', year: 2024 })).toEqual([
      GERMAN_GRID_ID,
    ])
  })

  it("starts with the company's own factors when there is no input", async () => {
    const { items } = await company.admin.query('factor.list')

    expect(items).toHaveLength(50)
    expect(items[0]).toEqual(company.factor)
  })

  it("omits another company's factors", async () => {
    const otherCompany = await createTestCompany(server)

    expect(await listIds({ search: 'Test diesel' }, otherCompany.admin)).toEqual([
      otherCompany.factor.id,
    ])
  })
})

describe('a company factor', () => {
  it('takes its scope from its category', async () => {
    expect(await create({ category: 'waste', scope: 1 })).toMatchObject({ scope: 3 })
  })

  it('may have a direct value of 0', async () => {
    const { id: factorId } = await create({ ...NO_GASES, co2eDirect: 0 })

    expect(await company.createEntry({ factorId })).toMatchObject({ co2eKg: 0 })
  })

  it.each([
    ['no source', { source: ' ' }],
    ['no value', NO_GASES],
    ['both gases and a direct value', { co2eDirect: 2.7 }],
    ['a negative value', { co2: -1 }],
  ])('is refused with %s', async (_, overrides) => {
    expect(await getErrorCode(create(overrides))).toBe('INVALID_INPUT')
  })

  it('is hidden from search once archived', async () => {
    await archive(company.factor.id)

    expect(await listIds({ search: 'Test diesel' })).toEqual([])
  })

  it('stays valid for a queued entry once archived', async () => {
    await archive(company.factor.id)

    expect(await company.createEntry()).toMatchObject({ co2eKg: 2688.25 })
  })
})

describe('a correction', () => {
  const correct = () => create({ co2: 3, replacesId: company.factor.id })

  it('continues the series and archives the earlier version', async () => {
    const { id } = await correct()

    const { items } = await company.admin.query('factor.listCompany')

    expect(items).toContainEqual({ ...company.factor, archived: true })
    expect(items).toContainEqual({ ...company.factor, id, co2: 3 })
  })

  it('changes no stored entry', async () => {
    const entry = await company.createEntry()

    await correct()

    expect(await company.admin.query('entry.get', entry)).toMatchObject(entry)
  })

  it('is stored once when two are simultaneous', async () => {
    const outcomes = await Promise.all([correct(), correct()].map(getErrorCode))

    expect(outcomes.sort()).toEqual(['FACTOR_ARCHIVED', 'OK'])
  })

  it('is audited on both versions', async () => {
    const { id } = await correct()

    expect(await listAuditEvents(server, company.factor.id)).toMatchObject([
      { action: 'created' },
      { action: 'archived', actorId: company.admin.userId },
    ])
    expect(await listAuditEvents(server, id)).toMatchObject([
      { action: 'created', before: { co2: 2.68 }, after: { co2: 3 } },
    ])
  })
})

describe('the library', () => {
  it('cannot be archived by a company', async () => {
    expect(await getErrorCode(archive(GERMAN_GRID_ID))).toBe('NOT_FOUND')
  })

  it('has the three GWP sets', async () => {
    expect((await company.admin.query('gwpSet.list')).items).toMatchObject([
      { id: 'AR4', ch4: 25, n2o: 298 },
      { id: 'AR5', ch4: 28, n2o: 265 },
      { id: 'AR6', ch4: 27.9, n2o: 273 },
    ])
  })

  it('is unchanged by a second installation', async () => {
    const hashFactors = () =>
      queryRows(server, `select md5(string_agg(factors::text, '' order by id)) from factors`)
    const hashBefore = await hashFactors()

    await installFactorLibrary(server.database, library)

    expect(await hashFactors()).toEqual(hashBefore)
  })

  describe('after an update that corrects a factor', () => {
    const original = library.factors.find(({ id }) => id === GERMAN_GRID_ID)
    const libraryVersion = library.version + 1
    const factors = [
      { ...original, libraryVersion, co2eDirect: 9, archived: true },
      { ...original, libraryVersion, co2eDirect: 9, id: `${original.id}-corrected` },
    ]
    const installUpdate = () => installFactorLibrary(server.database, { ...library, factors })

    it('keeps a stored entry and the values of its factor', async () => {
      const entry = await company.createEntry({
        factorId: original.id,
        unit: 'kWh',
        quantity: 10_000,
      })

      await installUpdate()

      expect(await company.admin.query('entry.get', entry)).toMatchObject({
        co2eKg: 2910,
        factor: { co2eDirect: 0.291, archived: true },
      })
    })

    it('gives an older app the changed factors with their source', async () => {
      await installUpdate()

      const changes = await company.admin.query('factor.listLibraryChanges', {
        sinceVersion: library.version,
      })

      expect(changes.factors.map(({ id }) => id).sort()).toEqual(factors.map(({ id }) => id))
      expect(changes.sources).toMatchObject([{ id: original.sourceId }])
    })
  })
})
