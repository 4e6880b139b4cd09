import { describe, expect, it } from 'vitest'
import { assembleFactors } from './assemble'
import { createDataset, GWP_SETS } from './fixtures'

const values = { co2: 2, ch4: 0.01, n2o: 0.001 }

describe('assembleFactors', () => {
  it('builds the id from publisher, edition, row and category', () => {
    expect(assembleFactors([createDataset({})], GWP_SETS)).toMatchObject([
      { id: 'test-2025-row0-stationary_fuel', seriesId: 'test-row0-stationary_fuel', scope: 1 },
    ])
  })

  it('gives the data years of a time series one series id', () => {
    const dataset = createDataset({ rowKey: 'DE', year: 2023 }, { rowKey: 'DE', year: 2024 })
    expect(assembleFactors([{ ...dataset, isTimeSeries: true }], GWP_SETS)).toMatchObject([
      { id: 'test-2025_2023-DE-stationary_fuel', seriesId: 'test-DE-stationary_fuel' },
      { id: 'test-2025_2024-DE-stationary_fuel', seriesId: 'test-DE-stationary_fuel' },
    ])
  })

  it('accepts gases that rebuild the published total', () => {
    const dataset = createDataset({
      values,
      publishedTotal: { co2eKg: 2.545, gwpSetId: 'AR5', toleranceKg: 0 },
    })
    expect(assembleFactors([dataset], GWP_SETS)).toMatchObject([{ ...values, co2eDirect: null }])
  })

  it('rejects gases that miss the published total', () => {
    const dataset = createDataset({
      values,
      publishedTotal: { co2eKg: 2.5, gwpSetId: 'AR5', toleranceKg: 0.01 },
    })
    expect(() => assembleFactors([dataset], GWP_SETS)).toThrow(
      /calculates to 2.545 .* total is 2.5/,
    )
  })

  it.each([
    ['a negative value', createDataset({ values: -1 }), /are not all in/],
    ['NaN', createDataset({ values: NaN }), /are not all in/],
    ['an unknown region', createDataset({ region: 'EL' }), /"EL" is not a country code/],
    ['an id that is not URL-safe', createDataset({ rowKey: 'a/b' }), /id does not match/],
    ['a repeated id', createDataset({ rowKey: 'a' }, { rowKey: 'a' }), /duplicate id/],
    ['a repeated name', createDataset({ name: 'Gas' }, { name: 'Gas' }), /duplicate name/],
    ['an empty dataset', createDataset(), /no factors/],
  ])('rejects %s', (_description, dataset, expectedError) => {
    expect(() => assembleFactors([dataset], GWP_SETS)).toThrow(expectedError)
  })
})
