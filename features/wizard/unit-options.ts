import {
  listAcceptedUnits,
  UNIT_DETAILS,
  UNITS,
  type EmissionFactor,
  type FactorContext,
  type FactorSearch,
  type Unit,
} from '@scopebook/emissions'
import type { PickerOption } from '@/components/ui/picker-sheet'

const LIQUEFIED_GAS_NAME = /\b(LPG|LNG|propane|butane)\b/i
/** The library's names for one fuel differ only by these suffixes. Gross, as on most bills, leads. */
const CALORIFIC_SUFFIXES = [', gross calorific value', ', net calorific value']

/** Returns the phase in which a gas fuel is measured in `unit`, since the volumes differ widely. */
function getPhase({ name, density }: EmissionFactor, unit: Unit): string | undefined {
  if (unit !== 'L' && unit !== 'm3') return undefined
  if (LIQUEFIED_GAS_NAME.test(name)) return unit === 'L' ? 'liquid' : 'vapour'
  return density ? 'gas' : undefined
}

/** Returns "Litres", or "Litres of liquid" for a gas fuel. */
function getUnitLabel(factor: EmissionFactor, unit: Unit): string {
  const phase = getPhase(factor, unit)
  return phase ? `${UNIT_DETAILS[unit].name} of ${phase}` : UNIT_DETAILS[unit].name
}

/** Returns the same publisher's factors for the same activity in each other unit. */
export function listUnitVariants(
  factor: EmissionFactor,
  search: FactorSearch,
  context: FactorContext,
): EmissionFactor[] {
  const baseName = CALORIFIC_SUFFIXES.reduce(
    (name, suffix) => name.replace(suffix, ''),
    factor.name,
  )
  const request = { ...context, category: factor.category, region: factor.region }
  return ['', ...CALORIFIC_SUFFIXES]
    .flatMap((suffix) => search.findByName(baseName + suffix, request))
    .map((match) => match.factor)
    .filter(
      ({ companyId, activityUnit }) =>
        companyId === factor.companyId && !listAcceptedUnits(factor).includes(activityUnit),
    )
}

/** Lists the factor's units, then those of its `variants`, then all others. */
export function listUnitOptions(
  factor: EmissionFactor,
  variants: EmissionFactor[],
): PickerOption<Unit>[] {
  const acceptedUnits = listAcceptedUnits(factor)
  const variantUnits = variants.map(({ activityUnit }) => activityUnit)

  function describeFit(unit: Unit): string {
    if (unit === factor.activityUnit) return 'This factor’s unit'
    if (acceptedUnits.includes(unit)) return 'Converted for you'
    return variantUnits.includes(unit) ? 'Has a factor of its own' : 'Needs a different factor'
  }

  return [...new Set([...acceptedUnits, ...variantUnits, ...UNITS])].map((unit) => ({
    value: unit,
    label: getUnitLabel(factor, unit),
    description: `${UNIT_DETAILS[unit].symbol} · ${describeFit(unit)}`,
  }))
}
