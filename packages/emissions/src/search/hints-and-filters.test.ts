import type { Category } from '../categories'
import { loadFactorLibrary } from '../library'
import { createFactorSearch, type FactorSearchRequest } from './factor-search'

const library = createFactorSearch(loadFactorLibrary().factors)
const GERMAN_CONTEXT = { facilityCountry: 'DE', periodYear: 2025 }

describe('hints', () => {
  it.each<Partial<FactorSearchRequest>>([
    { category: 'mobile_fuel' },
    { category: 'mobile_fuel', query: 'electric' },
    { category: 'mobile_fuel', query: 'plug-in hybrid' },
    { query: 'electric car' },
    { query: 'EV' },
  ])('offers off-site charging at the facility’s grid factor for %j', (request) => {
    const { offSiteCharging } = library.getHints({ ...GERMAN_CONTEXT, ...request })
    expect(offSiteCharging?.factor.id).toBe('eea-2026_2024-DE-electricity')
  })

  it.each<Partial<FactorSearchRequest>>([
    { category: 'mobile_fuel', query: 'diesel' },
    { category: 'business_travel', query: 'electric car' },
    { query: 'electricity' },
    { query: 'electr' },
  ])('offers no off-site charging for %j', (request) => {
    expect(library.getHints({ ...GERMAN_CONTEXT, ...request }).offSiteCharging).toBeNull()
  })

  it('lists no zero-emission electric car under vehicle fuel', () => {
    const matches = library.search({
      ...GERMAN_CONTEXT,
      category: 'mobile_fuel',
      query: 'electric',
    })
    expect(matches.filter(({ factor }) => !factor.tags.includes('plug_in'))).toEqual([])
  })

  it.each<[string, Category, boolean]>([
    ['DE', 'heating_cooling', true],
    ['FR', 'heating_cooling', false],
    ['DE', 'electricity', false],
    ['AQ', 'electricity', true],
    ['DE', 'waste', false],
  ])('in %s under %s, offersSupplierFactor is %s', (facilityCountry, category, expected) => {
    expect(
      library.getHints({ facilityCountry, category, periodYear: 2025 }).offersSupplierFactor,
    ).toBe(expected)
  })
})

describe('filter values', () => {
  it('lists a category’s regions by name', () => {
    expect(library.listRegions({ category: 'stationary_fuel' })).toEqual(['FR', 'GB', 'US'])
  })

  it('lists the years that a facility’s factors have, latest first', () => {
    expect(library.listYears({ category: 'electricity', facilityCountry: 'GB' })).toEqual([
      2026, 2025, 2024, 2023,
    ])
  })
})
