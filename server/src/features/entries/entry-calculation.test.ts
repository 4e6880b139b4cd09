import { beforeEach, describe, expect, it } from 'vitest'
import { getErrorCode } from '../../../test/api-client'
import {
  buildDirectFactorInput,
  createTestCompany,
  DIESEL_FACTOR_INPUT,
} from '../../../test/fixtures'
import { startTestServer } from '../../../test/test-server'

const server = await startTestServer()
let company
beforeEach(async () => {
  company = await createTestCompany(server)
})

const NATURAL_GAS_M3_ID = 'desnz-2025-1_100_1004_1-stationary_fuel'
const R410A_ID = 'desnz-2025-3_201_2156_3-refrigerants'
const R22_ID = 'desnz-2025-3_202_2388_3-refrigerants'

const getDashboard = () => company.admin.query('dashboard.get', { periodId: company.period.id })

async function createDirectEntry(category, unit, kgCo2ePerUnit, overrides) {
  const input = buildDirectFactorInput(category, unit, kgCo2ePerUnit)
  const { id: factorId } = await company.admin.mutate('factor.create', input)
  return company.createEntry({ factorId, unit, ...overrides })
}

describe('the stored figure', () => {
  it('weights each gas by its GWP', async () => {
    expect(await company.createEntry()).toMatchObject({ co2eKg: 2688.25, gwpSetId: 'AR6' })
  })

  it('ignores the scope, category and figures that a client sends', async () => {
    const forgedFields = { scope: 3, category: 'waste', co2eKg: 1, gwpSetId: 'AR4', year: 2001 }

    expect(await company.createEntry(forgedFields)).toMatchObject({
      scope: 1,
      category: 'mobile_fuel',
      co2eKg: 2688.25,
      gwpSetId: 'AR6',
      year: 2025,
    })
  })

  it('is not rounded', async () => {
    expect(await company.createEntry({ quantity: 0.001234 })).toMatchObject({
      co2eKg: 0.0033173005,
    })
  })

  it('is summed without floating-point error', async () => {
    for (const quantity of [0.1, 0.2]) await createDirectEntry('waste', 'kg', 1, { quantity })

    expect(await getDashboard()).toMatchObject({ totalCo2eKg: 0.3 })
  })

  it('excludes biogenic CO₂', async () => {
    const input = { ...DIESEL_FACTOR_INPUT, biogenicCo2: 0.5 }
    const { id: factorId } = await company.admin.mutate('factor.create', input)

    expect(await company.createEntry({ factorId })).toMatchObject({ co2eKg: 2688.25 })
  })

  it.each([
    ['R-410A', 'AR6', 2255.5, R410A_ID],
    ['R-410A', 'AR5', 1924, R410A_ID],
    ['the non-Kyoto R-22', 'AR6', 0, R22_ID],
  ])('for 1 kg of %s under %s is %d kg', async (_, gwpSetId, co2eKg, factorId) => {
    await company.createEntry({ factorId, quantity: 1, unit: 'kg' })

    await company.admin.mutate('period.update', { ...company.period, gwpSetId })

    expect(await getDashboard()).toMatchObject({ totalCo2eKg: co2eKg })
  })
})

describe('units and quantities', () => {
  it('names both units in a mismatch', async () => {
    await expect(createDirectEntry('electricity', 'kWh', 0.2, { unit: 'L' })).rejects.toMatchObject(
      {
        errorCode: 'UNIT_MISMATCH',
        code: 'BAD_REQUEST',
        details: { unit: 'L', expectedUnit: 'kWh' },
      },
    )
  })

  it('converts litres of natural gas to m³ and keeps the typed quantity', async () => {
    const factorId = NATURAL_GAS_M3_ID
    const { co2eKg } = await company.createEntry({ factorId, quantity: 2.5, unit: 'm3' })

    expect(await company.createEntry({ factorId, quantity: 2500, unit: 'L' })).toMatchObject({
      quantity: 2500,
      unit: 'L',
      convertedQuantity: 2.5,
      co2eKg,
    })
  })

  it('refuses m³ for a fuel without a density', async () => {
    expect(await getErrorCode(company.createEntry({ unit: 'm3' }))).toBe('UNIT_MISMATCH')
  })

  it.each([
    [0, 'INVALID_INPUT'],
    [1e-12, 'OK'],
    [1e9, 'OK'],
    [1e9 + 0.001, 'INVALID_INPUT'],
    ['1000', 'INVALID_INPUT'],
  ])('answers the quantity %j with %s', async (quantity, expectedCode) => {
    expect(await getErrorCode(company.createEntry({ quantity }))).toBe(expectedCode)
  })
})

describe('Scope 2', () => {
  const certificate = { type: 'certificate', coveredQuantity: 600_000, kgCo2ePerUnit: 0 }
  const createElectricityEntry = (instrumentFields, quantity = 1_000_000) =>
    createDirectEntry('electricity', 'kWh', 0.2, {
      quantity,
      marketInstrument: { ...certificate, ...instrumentFields },
    })

  it('keeps the location-based headline beside the market-based total', async () => {
    await createElectricityEntry({ residualKgCo2ePerUnit: 0.45 })

    expect(await getDashboard()).toMatchObject({
      totalCo2eKg: 200_000,
      scope2: { locationCo2eKg: 200_000, marketCo2eKg: 180_000 },
    })
    expect(
      await company.admin.mutate('report.generate', { periodId: company.period.id }),
    ).toMatchObject({ totalCo2eKg: 200_000, scope2MarketCo2eKg: 180_000 })
  })

  it('values the rest at the factor when there is no residual rate', async () => {
    expect(await createElectricityEntry()).toMatchObject({ marketCo2eKg: 80_000 })
  })

  it('refuses a covered quantity above the quantity', async () => {
    const call = createElectricityEntry({ coveredQuantity: 1_000_001 })

    expect(await getErrorCode(call)).toBe('INVALID_MARKET_INSTRUMENT')
  })

  it('accepts full cover of a quantity with 17 significant digits', async () => {
    const quantity = 0.1 + 0.2

    expect(await createElectricityEntry({ coveredQuantity: quantity }, quantity)).toMatchObject({
      marketCo2eKg: 0,
    })
  })

  it('refuses an instrument on another scope', async () => {
    const call = company.createEntry({ marketInstrument: { ...certificate, coveredQuantity: 1 } })

    expect(await getErrorCode(call)).toBe('INVALID_MARKET_INSTRUMENT')
  })
})

// GHG Protocol, Technical Guidance for Calculating Scope 3 Emissions, version 1.0 (2013).
// A line is [category, quantity, unit, kg CO₂e per unit].
describe('the GHG Protocol worked examples', () => {
  it.each([
    {
      example: '4.2, freight (p. 62)',
      lines: [
        ['freight', 4000, 'tonne_km', 0.2],
        ['freight', 3000, 'tonne_km', 1],
        ['freight', 24_000, 'tonne_km', 0.05],
      ],
      expectedCo2eKg: 5000,
    },
    {
      example: '5.1, waste (p. 75)',
      lines: [
        ['waste', 2000, 't', 40],
        ['waste', 5000, 't', 2],
        ['waste', 4000, 't', 10],
        ['waste', 5000, 'm3', 0.5],
      ],
      expectedCo2eKg: 132_500,
    },
    {
      example: '6.1, business travel (pp. 85–86)',
      lines: [
        ['business_travel', 250, 'km', 1],
        ['business_travel', 2000, 'km', 2],
        ['business_travel', 3333.333333, 'km', 4],
        ['flights', 100_000, 'passenger_km', 5],
        ['flights', 300_000, 'passenger_km', 6],
        ['flights', 1_200_000, 'passenger_km', 5],
      ],
      expectedCo2eKg: 8_317_583.33,
    },
  ])('reproduces example $example', async ({ lines, expectedCo2eKg }) => {
    for (const [category, quantity, unit, kgCo2ePerUnit] of lines) {
      await createDirectEntry(category, unit, kgCo2ePerUnit, { quantity })
    }

    const { totalCo2eKg, scopes } = await getDashboard()

    expect(totalCo2eKg).toBeCloseTo(expectedCo2eKg, 2)
    expect(scopes).toContainEqual({ scope: 3, co2eKg: totalCo2eKg, percent: 100 })
  })
})
