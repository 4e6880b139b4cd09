import {
  calculateCo2ePerUnit,
  calculateEmissions,
  calculateMarketCo2eKg,
  convertQuantity,
  GAS_LABELS,
  getNonKyotoCo2ePerUnit,
  MARKET_INSTRUMENT_LABELS,
  toReliablePrecision,
  type EmissionFactor,
  type GasLine,
  type GwpSet,
  type GwpSetId,
  type MarketInstrument,
  type Unit,
} from '@scopebook/emissions'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Figure } from '@/components/data/figure'
import { Card, Divider } from '@/components/ui/card'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { getErrorCodeMessage } from '@/lib/api/error-messages'
import { useFormat, type Format } from '@/lib/format/use-format'
import { getGwpSet } from './factor-catalogue'
import { FactorHeading } from './factor-heading'
import { describeGwpBasis } from './factor-text'

const MIN_RATE_DIGIT_COUNT = 6
const MAX_RATE_DIGIT_COUNT = 15

interface CalculationCardProps {
  factor: EmissionFactor
  gwpSetId: GwpSetId
  /** As typed, in `unit`. */
  quantity: number
  unit: Unit
  marketInstrument?: MarketInstrument | null
}

/** `quantity` is in the factor's unit. */
interface CalculationProps {
  factor: EmissionFactor
  gwpSet: GwpSet
  quantity: number
}

function ReceiptLine({ label, formula, kg }: { label: string; formula: string; kg: number }) {
  const { formatKilograms } = useFormat()
  return (
    <View accessible className="flex-row items-baseline gap-2 border-t border-border py-2">
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="small" weight="semibold" className="min-w-7">
          {label}
        </Text>
        <Text variant="caption" color="muted" className="shrink">
          {formula}
        </Text>
      </View>
      <Text variant="small">{formatKilograms(kg)} kg</Text>
    </View>
  )
}

function Caption({ text }: { text: string }) {
  return (
    <Text variant="caption" color="muted">
      {text}
    </Text>
  )
}

/** Shortens each rate to the fewest digits with which the product still gives the shown result. */
function formatProduct(format: Format, quantity: number, unit: Unit, rates: number[]): string {
  const formatResult = (digitCount: number) =>
    format.formatKilograms(
      rates.reduce((product, rate) => product * Number(rate.toPrecision(digitCount)), quantity),
    )
  let digitCount = MIN_RATE_DIGIT_COUNT
  while (formatResult(digitCount) !== formatResult(MAX_RATE_DIGIT_COUNT)) digitCount += 1

  const rateTexts = rates.map((rate) => format.formatExact(Number(rate.toPrecision(digitCount))))
  return [format.formatQuantity(quantity, unit), ...rateTexts].join(' × ')
}

/** Omits a multiplier that is 1 by definition: a refrigerant's mass, or the GWP of CO₂. */
function listMultipliers(line: GasLine, factor: EmissionFactor): number[] {
  if (factor.refrigerant) return [line.gwp]
  return line.gwp === 1 ? [line.kgPerUnit] : [line.kgPerUnit, line.gwp]
}

function GasLines({ factor, gwpSet, quantity }: CalculationProps) {
  const format = useFormat()
  const { gasLines, biogenicCo2Kg, nonKyotoCo2eKg } = calculateEmissions(quantity, factor, gwpSet)
  const formatFormula = (rates: number[]) =>
    formatProduct(format, quantity, factor.activityUnit, rates)

  return (
    <View>
      {gasLines.map((line) => (
        <ReceiptLine
          key={line.gas}
          label={GAS_LABELS[line.gas]}
          formula={formatFormula(listMultipliers(line, factor))}
          kg={line.co2eKg}
        />
      ))}
      {biogenicCo2Kg > 0 && (
        <ReceiptLine
          label="Biogenic CO₂, outside the total"
          formula={formatFormula([factor.biogenicCo2])}
          kg={biogenicCo2Kg}
        />
      )}
      {nonKyotoCo2eKg > 0 && (
        <ReceiptLine
          label="Non-Kyoto gases, outside the total"
          formula={formatFormula([getNonKyotoCo2ePerUnit(factor, gwpSet)])}
          kg={nonKyotoCo2eKg}
        />
      )}
    </View>
  )
}

function MarketLines({
  factor,
  gwpSet,
  quantity,
  instrument,
}: CalculationProps & { instrument: MarketInstrument }) {
  const format = useFormat()
  const { coveredQuantity, kgCo2ePerUnit, residualKgCo2ePerUnit } = instrument
  const uncoveredQuantity = toReliablePrecision(quantity - coveredQuantity)
  const uncoveredRate = residualKgCo2ePerUnit ?? calculateCo2ePerUnit(factor, gwpSet)
  const marketCo2eKg = calculateMarketCo2eKg(quantity, factor, gwpSet, instrument)

  return (
    <View className="rounded-xl bg-surface px-3">
      <View accessible className="flex-row flex-wrap justify-between gap-x-3 py-2.5">
        <Text weight="semibold">Market-based</Text>
        <Text weight="semibold">{format.formatKilograms(marketCo2eKg)} kg CO₂e</Text>
      </View>
      <ReceiptLine
        label={MARKET_INSTRUMENT_LABELS[instrument.type]}
        formula={formatProduct(format, coveredQuantity, factor.activityUnit, [kgCo2ePerUnit])}
        kg={coveredQuantity * kgCo2ePerUnit}
      />
      {uncoveredQuantity > 0 && (
        <ReceiptLine
          label={residualKgCo2ePerUnit === undefined ? 'Rest, at this factor' : 'Residual mix'}
          formula={formatProduct(format, uncoveredQuantity, factor.activityUnit, [uncoveredRate])}
          kg={uncoveredQuantity * uncoveredRate}
        />
      )}
    </View>
  )
}

function describeConversion(
  format: Format,
  { factor, quantity, unit }: CalculationCardProps,
  convertedQuantity: number,
): string | null {
  if (unit === factor.activityUnit || !factor.density) return null
  const { kgPerLitre, kgPerCubicMetre } = factor.density
  return (
    `${format.formatQuantity(quantity, unit)} is ` +
    `${format.formatQuantity(convertedQuantity, factor.activityUnit)}, at ` +
    `${format.formatExact(kgPerLitre)} kg per L and ${format.formatExact(kgPerCubicMetre)} kg per m³.`
  )
}

/** An entry's total with every term of its sum, so that a verifier can repeat the calculation. */
export function CalculationCard(props: CalculationCardProps): ReactElement {
  const { factor, unit, marketInstrument } = props
  const format = useFormat()
  const gwpSet = getGwpSet(props.gwpSetId)
  const quantity = convertQuantity(props.quantity, unit, factor)
  if (quantity === null) {
    const details = { unit, expectedUnit: factor.activityUnit }
    return <Notice tone="danger" message={getErrorCodeMessage('UNIT_MISMATCH', details)} />
  }

  const calculation = { factor, gwpSet, quantity }
  const { co2eKg } = calculateEmissions(quantity, factor, gwpSet)
  const conversion = describeConversion(format, props, quantity)
  const source = factor.companyId
    ? `Company factor, ${factor.year}: ${factor.source}`
    : factor.source

  return (
    <Card>
      <FactorHeading factor={factor} />
      <Figure
        value={format.formatKilograms(co2eKg)}
        unit={marketInstrument ? 'kg CO₂e, location-based' : 'kg CO₂e'}
      />
      {conversion !== null && <Caption text={conversion} />}
      <GasLines {...calculation} />
      {marketInstrument ? (
        <MarketLines {...calculation} instrument={marketInstrument} />
      ) : (
        <View className="-mt-3">
          <Divider />
        </View>
      )}
      <View className="gap-0.5">
        <Caption text={source} />
        <Caption text={describeGwpBasis(factor, gwpSet)} />
      </View>
    </Card>
  )
}
