import { calculateEmissions, usesFallbackGwp } from './calculation'
import { calculateMarketCo2eKg } from './market-based'

const AR5 = { id: 'AR5', label: 'AR5', ch4: 28, n2o: 265 }
const AR6 = { id: 'AR6', label: 'AR6', ch4: 27.9, n2o: 273 }
const zero = { co2: 0, ch4: 0, n2o: 0, co2eDirect: null, biogenicCo2: 0, refrigerant: null }
const diesel = { ...zero, co2: 2.68, ch4: 0.0001, n2o: 0.00002 }

describe('calculateEmissions', () => {
  it.each([
    [AR6, 2688.25],
    [AR5, 2688.1],
  ])('weights each gas by the GWP set (%#)', (gwpSet, expectedKg) => {
    expect(calculateEmissions(1000, diesel, gwpSet).co2eKg).toBe(expectedKg)
  })

  it('returns one line per gas', () => {
    const { gasLines } = calculateEmissions(1000, diesel, AR6)
    expect(gasLines.map((line) => [line.gas, line.massKg, line.co2eKg])).toEqual([
      ['CO2', 2680, 2680],
      ['CH4', 0.1, 2.79],
      ['N2O', 0.02, 5.46],
    ])
  })

  it('reports a direct factor as unsplit', () => {
    expect(calculateEmissions(10000, { ...zero, co2eDirect: 0.291 }, AR6)).toMatchObject({
      co2eKg: 2910,
      gasLines: [{ gas: 'unsplit', massKg: null }],
    })
  })

  it('keeps biogenic CO2 out of the total', () => {
    expect(calculateEmissions(1000, { ...diesel, biogenicCo2: 0.14 }, AR6)).toMatchObject({
      co2eKg: 2688.25,
      biogenicCo2Kg: 140,
    })
  })
})

describe('refrigerants', () => {
  const blend = {
    ...zero,
    co2eDirect: 1924,
    refrigerant: { gasGroup: 'HFCs', gwpBySet: { AR6: 2256 } },
  }

  it("uses the GWP of the period's set", () => {
    expect(calculateEmissions(2, blend, AR6).co2eKg).toBe(4512)
  })

  it('falls back to co2eDirect when the set has no GWP', () => {
    expect(usesFallbackGwp(blend, AR5)).toBe(true)
    expect(calculateEmissions(2, blend, AR5).co2eKg).toBe(3848)
  })

  it('reports a non-Kyoto gas as a memo item only', () => {
    const r22 = { ...zero, co2eDirect: 1760, refrigerant: { gasGroup: 'non_kyoto', gwpBySet: {} } }
    expect(calculateEmissions(2, r22, AR5)).toMatchObject({ co2eKg: 0, nonKyotoCo2eKg: 3520 })
  })
})

describe('calculateMarketCo2eKg', () => {
  const grid = { ...zero, co2eDirect: 0.2 }
  const certificate = { type: 'certificate', coveredQuantity: 600_000, kgCo2ePerUnit: 0 }

  it('values the uncovered quantity at the residual rate', () => {
    const instrument = { ...certificate, residualKgCo2ePerUnit: 0.45 }
    expect(calculateMarketCo2eKg(1_000_000, grid, AR6, instrument)).toBe(180_000)
  })

  it('values the uncovered quantity at the factor when there is no residual rate', () => {
    expect(calculateMarketCo2eKg(1_000_000, grid, AR6, certificate)).toBe(80_000)
  })

  it('equals the location-based figure when there is no instrument', () => {
    expect(calculateMarketCo2eKg(1_000_000, grid, AR6, null)).toBe(200_000)
  })
})
