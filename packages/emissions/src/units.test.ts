import { convertQuantity } from './units'

const density = { kgPerLitre: 0.000808, kgPerCubicMetre: 0.808 }

describe('convertQuantity', () => {
  it('converts litres of gas to cubic metres through mass', () => {
    expect(convertQuantity(2500, 'L', { activityUnit: 'm3', density })).toBe(2.5)
  })

  it('converts cubic metres of gas to litres through mass', () => {
    expect(convertQuantity(2, 'm3', { activityUnit: 'L', density })).toBe(2000)
  })

  it('refuses a volume conversion without a density', () => {
    expect(convertQuantity(2, 'm3', { activityUnit: 'L', density: null })).toBeNull()
  })

  it('refuses every other conversion', () => {
    expect(convertQuantity(2, 'L', { activityUnit: 'kWh', density })).toBeNull()
  })
})
