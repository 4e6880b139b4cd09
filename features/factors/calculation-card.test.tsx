import { render, screen } from '@testing-library/react-native'
import { AdaptersContext } from '@/lib/device/adapters'
import { buildFactor } from '@/test/fixtures'
import { CalculationCard } from './calculation-card'

jest.mock('@/components/ui/icon', () => ({ Icon: () => null }))

const NO_GAS_SPLIT = { co2: 0, ch4: 0, n2o: 0 }

function renderCard(factorOverrides, props = {}) {
  const factor = buildFactor(factorOverrides)
  render(
    <AdaptersContext value={{ decimalSeparator: '.' }}>
      <CalculationCard
        factor={factor}
        gwpSetId="AR6"
        quantity={1000}
        unit={factor.activityUnit}
        {...props}
      />
    </AdaptersContext>,
  )
}

function renderRefrigerant(refrigerant) {
  renderCard(
    { ...NO_GAS_SPLIT, activityUnit: 'kg', co2eDirect: 1500, refrigerant },
    { quantity: 2 },
  )
}

it('follows the GWP set', () => {
  renderCard({}, { gwpSetId: 'AR5' })
  expect(screen.getByText('2,688.10')).toBeOnTheScreen()
  expect(screen.getByText('1,000 L × 0.0001 × 28')).toBeOnTheScreen()
})

it.each([
  [1000, '1,000 L × 0.333333'],
  [1_000_000, '1,000,000 L × 0.33333333'],
])('shows enough digits of a rate to repeat the sum for %d L', (quantity, expectedFormula) => {
  renderCard({ co2: 1 / 3 }, { quantity })
  expect(screen.getByText(expectedFormula)).toBeOnTheScreen()
})

it('shows a unit conversion with its densities', () => {
  const density = { kgPerLitre: 0.0008, kgPerCubicMetre: 0.8 }
  renderCard({ activityUnit: 'm3', density }, { unit: 'L' })
  expect(
    screen.getByText('1,000 L is 1 m³, at 0.0008 kg per L and 0.8 kg per m³.'),
  ).toBeOnTheScreen()
})

it('keeps biogenic CO₂ outside the total', () => {
  renderCard({ biogenicCo2: 0.15 })
  expect(screen.getByText('2,688.25')).toBeOnTheScreen()
  expect(screen.getByText('150.00 kg')).toBeOnTheScreen()
})

it('keeps a non-Kyoto gas outside the total', () => {
  renderRefrigerant({ gasGroup: 'non_kyoto', gwpBySet: { AR6: 2000 } })
  expect(screen.getByText('0.00')).toBeOnTheScreen()
  expect(screen.getByText('4,000.00 kg')).toBeOnTheScreen()
})

it('names the fallback of a refrigerant that has no value in the GWP set', () => {
  renderRefrigerant({ gasGroup: 'HFCs', gwpBySet: {} })
  expect(screen.getByText('2 kg × 1,500')).toBeOnTheScreen()
  expect(screen.getByText(/no IPCC AR6 warming potential/)).toBeOnTheScreen()
})

it('shows the market-based figure beside the location-based one', () => {
  const marketInstrument = {
    type: 'certificate',
    coveredQuantity: 600_000,
    kgCo2ePerUnit: 0,
    residualKgCo2ePerUnit: 0.45,
  }
  renderCard(
    { ...NO_GAS_SPLIT, activityUnit: 'kWh', co2eDirect: 0.2 },
    { quantity: 1_000_000, marketInstrument },
  )
  expect(screen.getByText('200,000.00')).toBeOnTheScreen()
  expect(screen.getByText('180,000.00 kg CO₂e')).toBeOnTheScreen()
})
