import {
  CATEGORY_DETAILS,
  getRegionName,
  listTagLabels,
  SCOPE_DETAILS,
  UNIT_DETAILS,
  usesFallbackGwp,
  usesPublisherGwp,
  type Category,
  type EmissionFactor,
  type FactorMatch,
  type FactorSource,
  type GwpSet,
  type Unit,
} from '@scopebook/emissions'

/** Returns "Scope 1 · Vehicle fuel". */
export function describeCategory(category: Category): string {
  const { scope, label } = CATEGORY_DETAILS[category]
  return `${SCOPE_DETAILS[scope].label} · ${label}`
}

/** Returns "kg CO₂e / L". */
export function formatRateUnit(unit: Unit): string {
  return `kg CO₂e / ${UNIT_DETAILS[unit].symbol}`
}

export function describeGwpBasis(factor: EmissionFactor, gwpSet: GwpSet): string {
  if (usesFallbackGwp(factor, gwpSet)) {
    return `This gas has no ${gwpSet.label} warming potential, so the source’s own value is used.`
  }
  const basis = usesPublisherGwp(factor, gwpSet) ? 'included by the source' : gwpSet.label
  return `Warming potentials: ${basis}`
}

export function findSource(
  { sourceId }: EmissionFactor,
  sourcesById: Map<string, FactorSource>,
): FactorSource | undefined {
  return sourceId === null ? undefined : sourcesById.get(sourceId)
}

/** Returns "DESNZ 2026 · United Kingdom (proxy)". */
export function describeOrigin(
  { factor, isRegionProxy, isOtherYear }: FactorMatch,
  sourcesById: Map<string, FactorSource>,
): string {
  const publisher = findSource(factor, sourcesById)?.publisher ?? 'Company factor'
  return [
    `${publisher} ${factor.year}${isOtherYear ? ' (other year)' : ''}`,
    `${getRegionName(factor.region)}${isRegionProxy ? ' (proxy)' : ''}`,
    ...listTagLabels(factor),
    // Explains why the row's rate is 0.
    ...(factor.refrigerant?.gasGroup === 'non_kyoto' ? ['Reported outside the total'] : []),
    ...(factor.archived ? ['Archived'] : []),
  ].join(' · ')
}

/** For a list with no facility or period to compare the factor with. */
export function toPlainMatch(factor: EmissionFactor): FactorMatch {
  return { factor, isRegionProxy: false, isOtherYear: false }
}
