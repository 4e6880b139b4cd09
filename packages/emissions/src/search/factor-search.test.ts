import type { Category } from '../categories'
import type { EmissionFactor } from '../factors'
import { loadFactorLibrary } from '../library'
import { createFactorSearch, type FactorSearchRequest } from './factor-search'

const { factors } = loadFactorLibrary()
const library = createFactorSearch(factors)
const GERMAN_CONTEXT = { facilityCountry: 'DE', periodYear: 2025 }

function searchFactors(request: Partial<FactorSearchRequest>, factorSearch = library) {
  return factorSearch.search({ ...GERMAN_CONTEXT, ...request }).map(({ factor }) => factor)
}

function searchNames(request: Partial<FactorSearchRequest>, factorSearch = library) {
  return searchFactors(request, factorSearch).map(({ name }) => name)
}

function createCompanyFactor(overrides: Partial<EmissionFactor>): EmissionFactor {
  return {
    id: 'company-factor',
    seriesId: 'company-series',
    companyId: 'company',
    name: 'Stadtwerke electricity',
    scope: 2,
    category: 'electricity',
    activityUnit: 'kWh',
    region: 'DE',
    year: 2025,
    co2: 0,
    ch4: 0,
    n2o: 0,
    co2eDirect: 0.2,
    biogenicCo2: 0,
    density: null,
    refrigerant: null,
    source: 'Supplier statement',
    sourceId: null,
    tags: [],
    archived: false,
    ...overrides,
  }
}

function createCompanySearch(overrides: Partial<EmissionFactor>) {
  return createFactorSearch([...factors, createCompanyFactor(overrides)])
}

describe('everyday searches', () => {
  const FORECOURT_DIESEL = 'Diesel, average biofuel blend'
  const FORECOURT_PETROL = 'Petrol, average biofuel blend'
  const GROSS_GAS = 'Natural gas, gross calorific value'
  type SearchCase = [country: string, query: string, category: Category, name: string, unit: string]
  const cases: SearchCase[] = [
    ...['DE', 'GB'].flatMap((country): SearchCase[] => [
      [country, 'diesel', 'mobile_fuel', FORECOURT_DIESEL, 'L'],
      [country, 'gasoline', 'mobile_fuel', FORECOURT_PETROL, 'L'],
      [country, 'petrol', 'mobile_fuel', FORECOURT_PETROL, 'L'],
      [country, 'natural gas', 'stationary_fuel', GROSS_GAS, 'kWh'],
      [country, 'LPG', 'stationary_fuel', 'LPG', 'L'],
    ]),
    ['FR', 'diesel', 'mobile_fuel', 'Diesel, B7', 'L'],
    ['FR', 'gasoline', 'mobile_fuel', 'Petrol, unleaded', 'L'],
    ['FR', 'petrol', 'mobile_fuel', 'Petrol, unleaded', 'L'],
    ['FR', 'natural gas', 'stationary_fuel', GROSS_GAS, 'kWh'],
    ['FR', 'LPG', 'stationary_fuel', 'LPG, propane', 'L'],
    ['DE', 'electricity', 'electricity', 'Grid electricity, Germany', 'kWh'],
    ['FR', 'electricity', 'electricity', 'Grid electricity, France', 'kWh'],
    ['GB', 'electricity', 'electricity', 'Grid electricity, United Kingdom', 'kWh'],
    ['US', 'electricity', 'electricity', 'Grid electricity, United States average', 'kWh'],
  ]

  it.each(cases)(
    'in %s, "%s" with %s first finds "%s"',
    (facilityCountry, query, category, name, activityUnit) => {
      expect(searchFactors({ facilityCountry, query, category })[0]).toMatchObject({
        name,
        activityUnit,
      })
    },
  )

  it.each(cases)(
    'in %s, "%s" alone first finds the %s factor "%s"',
    (facilityCountry, query, category, name, activityUnit) => {
      expect(searchFactors({ facilityCountry, query })[0]).toMatchObject({
        name,
        category,
        activityUnit,
      })
    },
  )

  it.each<[Category, string]>([
    ['stationary_fuel', GROSS_GAS],
    ['mobile_fuel', FORECOURT_DIESEL],
    ['refrigerants', 'R-410A'],
    ['heating_cooling', 'District heat and steam'],
    ['freight', 'Truck, all sizes, average load'],
    ['water', 'Mains water supply'],
  ])('opens %s with "%s"', (category, name) => {
    expect(searchNames({ category })[0]).toBe(name)
  })

  it('lists gross before net calorific value', () => {
    const names = searchNames({ query: 'natural gas', category: 'stationary_fuel', unit: 'kWh' })
    expect(names.slice(0, 2)).toEqual([GROSS_GAS, 'Natural gas, net calorific value'])
  })

  it.each([
    ['GB', 'mile'],
    ['DE', 'km'],
  ])('in %s, lists a car per %s first', (facilityCountry, activityUnit) => {
    const [first] = searchFactors({ facilityCountry, query: 'diesel car', category: 'mobile_fuel' })
    expect(first).toMatchObject({ name: 'Car, diesel, average size', activityUnit })
  })

  it('gives the same order whatever the order of the factors', () => {
    const reversedLibrary = createFactorSearch([...factors].reverse())
    expect(searchFactors({ query: 'car' }, reversedLibrary)).toEqual(
      searchFactors({ query: 'car' }),
    )
  })
})

describe('matching', () => {
  it.each([
    ['R410A', 'R-410A'],
    ['R-410A', 'R-410A'],
    ['r 410 a', 'R-410A'],
    ['air conditioning', 'R-410A'],
    ['r22', 'R-22 (HCFC-22), non-Kyoto'],
    ['SF6', 'Sulphur hexafluoride (SF₆)'],
    ['taxi', 'Taxi'],
    ['taxis', 'Taxi'],
    ['lorry', 'Truck, all sizes, average load'],
    ['DIES', 'Diesel, average biofuel blend'],
    ['gas nat', 'Natural gas, gross calorific value'],
    ['hotel in Spain', 'Hotel stay, Spain'],
    ['chilled water', 'District cooling, French default'],
    ['CNG', 'CNG (compressed natural gas)'],
    ['green electricity', 'Grid electricity, Germany'],
    ['Ökostrom', 'Grid electricity, Germany'],
    ['węgiel', 'Coal, industrial'],
    ['furnace oil', 'Heavy fuel oil'],
  ])('"%s" first finds "%s"', (query, name) => {
    expect(searchNames({ query })[0]).toBe(name)
  })

  it.each(['fraicheur de paris', 'FRAÎCHEUR', '7503F'])('"%s" finds the network', (query) => {
    expect(searchNames({ query, facilityCountry: 'FR' })[0]).toContain('Fraîcheur de Paris')
  })

  it('does not match a complete number to a longer one', () => {
    expect(searchNames({ query: 'R410A', facilityCountry: 'FR' })).toEqual(['R-410A'])
  })

  it('matches a unit named in the query', () => {
    expect(
      searchFactors({ query: 'LPG tonnes', category: 'stationary_fuel' })[0]?.activityUnit,
    ).toBe('t')
  })

  it('finds a name in another script', () => {
    const companySearch = createCompanySearch({ name: 'Ηλεκτρική ενέργεια' })
    expect(searchNames({ query: 'ηλεκτρικη' }, companySearch)).toEqual(['Ηλεκτρική ενέργεια'])
  })

  it('finds nothing unless every word matches', () => {
    expect(searchNames({ query: 'diesel unicorn' })).toEqual([])
  })

  it('filters by scope', () => {
    expect(new Set(searchFactors({ query: 'diesel', scope: 3 }).map(({ scope }) => scope))).toEqual(
      new Set([3]),
    )
  })
})

describe('editions', () => {
  it.each([
    [2024, 2024, false],
    [2028, 2026, true],
    [2019, 2023, true],
  ])('for a %i period gives the %i edition', (periodYear, year, isOtherYear) => {
    expect(
      library.search({ category: 'electricity', facilityCountry: 'GB', periodYear }),
    ).toMatchObject([{ factor: { year }, isOtherYear }])
  })

  it.each([2022, 2023, 2024, 2025, 2026])(
    'lists no two results alike for a %i period',
    (periodYear) => {
      const keys = library
        .search({ periodYear })
        .map(({ factor }) =>
          [factor.name, factor.category, factor.region, factor.activityUnit].join(),
        )
      expect(new Set(keys).size).toBe(keys.length)
    },
  )

  it('lists only the year of the filter', () => {
    expect(searchFactors({ category: 'electricity', year: 2019 })).toMatchObject([{ year: 2019 }])
  })

  it('lists nothing for a year without an edition', () => {
    expect(searchFactors({ category: 'electricity', year: 2026 })).toEqual([])
  })

  it('picks a series’ edition again for another period', () => {
    const match = library.findEdition('desnz-1_101_1011_8-mobile_fuel', {
      facilityCountry: 'DE',
      periodYear: 2024,
    })
    expect(match).toMatchObject({
      factor: { id: 'desnz-2024-1_101_1011_8-mobile_fuel' },
      isRegionProxy: true,
      isOtherYear: false,
    })
  })

  it('finds by exact name only', () => {
    const matches = library.findByName('natural GAS', { ...GERMAN_CONTEXT, unit: 'm3' })
    expect(matches.map(({ factor }) => factor.id)).toEqual([
      'desnz-2025-1_100_1004_1-stationary_fuel',
    ])
  })
})

describe('regions', () => {
  it('never suggests another country’s grid', () => {
    expect(searchNames({ query: 'electricity Poland' })).toEqual([])
  })

  it('lists another country’s grid for that region filter, as a proxy', () => {
    expect(
      library.search({ ...GERMAN_CONTEXT, category: 'electricity', region: 'PL' }),
    ).toMatchObject([{ factor: { region: 'PL' }, isRegionProxy: true }])
  })

  it('lists every country’s grid when no facility is chosen', () => {
    expect(library.search({ query: 'electricity Poland', periodYear: 2024 })).toMatchObject([
      { factor: { region: 'PL' }, isRegionProxy: false },
    ])
  })

  it('offers only DESNZ as a proxy for fuels', () => {
    const sourceIds = searchFactors({ category: 'stationary_fuel' }).map(({ sourceId }) => sourceId)
    expect(new Set(sourceIds)).toEqual(new Set(['desnz-2025']))
  })

  it('lists the facility’s country before the proxy', () => {
    const regions = searchFactors({
      query: 'diesel',
      category: 'stationary_fuel',
      facilityCountry: 'FR',
    }).map(({ region }) => region)
    expect(regions.slice(0, 3)).toEqual(['FR', 'FR', 'GB'])
  })

  it('offers heat and cooling proxies, but no named network, outside France', () => {
    expect(searchNames({ category: 'heating_cooling' })).toEqual([
      'District heat and steam',
      'District cooling, French default',
      'Heat and steam from an on-site supplier',
    ])
  })

  it('does not call a hotel abroad a proxy', () => {
    expect(library.search({ ...GERMAN_CONTEXT, query: 'hotel Japan' })).toMatchObject([
      { isRegionProxy: false },
    ])
  })

  it.each(['', 'flight', 'short-haul flight'])(
    'outside the UK, "%s" leads to non-UK routes with radiative forcing',
    (query) => {
      const firstNames = ['DE', 'FR', 'US'].map(
        (facilityCountry) => searchNames({ query, category: 'flights', facilityCountry })[0],
      )
      expect(new Set(firstNames)).toEqual(
        new Set(['Flight outside the UK, economy, with radiative forcing']),
      )
    },
  )

  it('in the UK, leads to the UK route', () => {
    expect(searchNames({ query: 'short-haul flight', facilityCountry: 'GB' })[0]).toBe(
      'Short-haul flight to or from the UK, economy, with radiative forcing',
    )
  })
})

describe('company factors', () => {
  it.each(['', 'electricity'])('come first for the query "%s"', (query) => {
    expect(searchNames({ query, category: 'electricity' }, createCompanySearch({}))).toEqual([
      'Stadtwerke electricity',
      'Grid electricity, Germany',
    ])
  })

  it('come after the facility’s grid if they are another country’s electricity', () => {
    const companySearch = createCompanySearch({ region: 'PL' })
    expect(searchNames({ category: 'electricity' }, companySearch)[0]).toBe(
      'Grid electricity, Germany',
    )
  })

  it('are ordered by how well their year fits the period', () => {
    const yearlyFactors = [2023, 2024, 2025, 2026, 2027].map((year) =>
      createCompanyFactor({ id: `factor-${year}`, seriesId: `series-${year}`, year }),
    )
    const years = searchFactors({}, createFactorSearch(yearlyFactors)).map(({ year }) => year)
    expect(years).toEqual([2025, 2024, 2023, 2026, 2027])
  })

  it('are hidden once archived', () => {
    expect(searchNames({ query: 'Stadtwerke' }, createCompanySearch({ archived: true }))).toEqual(
      [],
    )
  })

  it('have no edition once archived', () => {
    expect(
      createCompanySearch({ archived: true }).findEdition('company-series', GERMAN_CONTEXT),
    ).toBeNull()
  })
})
