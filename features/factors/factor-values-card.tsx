import {
  calculateEmissions,
  GAS_LABELS,
  GWP_SET_IDS,
  type EmissionFactor,
  type GwpSet,
} from '@scopebook/emissions'
import type { ReactElement } from 'react'
import { DetailRow } from '@/components/data/list-row'
import { RowGroup } from '@/components/ui/card'
import { useFormat, type Format } from '@/lib/format/use-format'
import { getGwpSet } from './factor-catalogue'

/** A gas's mass is often derived by division, which leaves digits that the source never had. */
const MAX_DIGIT_COUNT = 8

interface ValueRow {
  label: string
  value: string
}

function listGasRows(
  factor: EmissionFactor,
  gwpSet: GwpSet,
  { formatExact, formatSignificant }: Format,
): ValueRow[] {
  const { refrigerant, co2eDirect } = factor
  if (!refrigerant) {
    return calculateEmissions(1, factor, gwpSet).gasLines.map(({ gas, kgPerUnit, gwp }) => ({
      label: GAS_LABELS[gas],
      value: [
        `${formatSignificant(kgPerUnit, MAX_DIGIT_COUNT)} ${gas === 'unsplit' ? 'kg CO₂e' : 'kg'}`,
        ...(gwp === 1 ? [] : [formatExact(gwp)]),
      ].join(' × '),
    }))
  }

  const { gasGroup, gwpBySet } = refrigerant
  return [
    { label: 'Gas group', value: gasGroup === 'non_kyoto' ? 'Non-Kyoto' : GAS_LABELS[gasGroup] },
    ...GWP_SET_IDS.map((id) => {
      const gwp = gwpBySet[id]
      return {
        label: `GWP, ${getGwpSet(id).label}`,
        value:
          gwp === undefined ? `${formatExact(co2eDirect ?? 0)} (source’s value)` : formatExact(gwp),
      }
    }),
  ]
}

function listMemoRows(factor: EmissionFactor, gwpSet: GwpSet, { formatExact }: Format): ValueRow[] {
  const { biogenicCo2Kg, nonKyotoCo2eKg } = calculateEmissions(1, factor, gwpSet)
  return [
    { label: 'Biogenic CO₂, outside the total', kg: biogenicCo2Kg, unit: 'kg' },
    { label: 'Non-Kyoto gases, outside the total', kg: nonKyotoCo2eKg, unit: 'kg CO₂e' },
  ]
    .filter(({ kg }) => kg > 0)
    .map(({ label, kg, unit }) => ({ label, value: `${formatExact(kg)} ${unit}` }))
}

/** What one unit of the activity emits, gas by gas. */
export function FactorValuesCard({
  factor,
  gwpSet,
}: {
  factor: EmissionFactor
  gwpSet: GwpSet
}): ReactElement {
  const format = useFormat()
  const rows = [...listGasRows(factor, gwpSet, format), ...listMemoRows(factor, gwpSet, format)]
  return (
    <RowGroup>
      {rows.map((row) => (
        <DetailRow key={row.label} {...row} />
      ))}
    </RowGroup>
  )
}
