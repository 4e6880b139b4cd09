import {
  calculateEmissions,
  formatCitation,
  getScope,
  getSeriesId,
  GLOBAL_REGION,
  isCountryCode,
  LIMITS,
  toReliablePrecision,
  type EmissionFactor,
  type GwpSet,
} from '@scopebook/emissions'
import type { Dataset, FactorDraft, PublishedTotal } from './draft'

const ID_PATTERN = /^\w+-\w+-\w+-\w+$/

function createFactor({ source, isTimeSeries }: Dataset, draft: FactorDraft): EmissionFactor {
  const { values, category } = draft
  const id = `${source.id}${isTimeSeries ? `_${draft.year}` : ''}-${draft.rowKey}-${category}`
  const masses = typeof values === 'number' ? { co2: 0, ch4: 0, n2o: 0 } : values
  return {
    id,
    seriesId: getSeriesId(id),
    companyId: null,
    name: draft.name,
    scope: getScope(category),
    category,
    activityUnit: draft.activityUnit,
    region: draft.region,
    year: draft.year,
    co2: toReliablePrecision(masses.co2),
    ch4: toReliablePrecision(masses.ch4),
    n2o: toReliablePrecision(masses.n2o),
    co2eDirect: typeof values === 'number' ? toReliablePrecision(values) : null,
    biogenicCo2: toReliablePrecision(draft.biogenicCo2 ?? 0),
    density: draft.density ?? null,
    refrigerant: draft.refrigerant ?? null,
    source: formatCitation(source),
    sourceId: source.id,
    tags: draft.tags,
    archived: false,
  }
}

function findFieldProblem(factor: EmissionFactor): string | null {
  const values = [factor.co2, factor.ch4, factor.n2o, factor.co2eDirect ?? 0, factor.biogenicCo2]
  if (!ID_PATTERN.test(factor.id)) return `id does not match ${ID_PATTERN}`
  if (!values.every((value) => value >= 0 && value <= LIMITS.kgPerUnit)) {
    return `values ${values.join(', ')} are not all in 0–${LIMITS.kgPerUnit}`
  }
  if (factor.name.length > LIMITS.factorNameLength) {
    return `name "${factor.name}" exceeds ${LIMITS.factorNameLength} characters`
  }
  if (factor.region !== GLOBAL_REGION && !isCountryCode(factor.region)) {
    return `region "${factor.region}" is not a country code`
  }
  return null
}

function findTotalProblem(
  factor: EmissionFactor,
  { co2eKg, gwpSetId, toleranceKg }: PublishedTotal,
  gwpSets: GwpSet[],
): string | null {
  const gwpSet = gwpSets.find(({ id }) => id === gwpSetId)
  if (!gwpSet) return `GWP set ${gwpSetId} is missing`
  const emissions = calculateEmissions(1, factor, gwpSet)
  const isMemoItem = factor.refrigerant?.gasGroup === 'non_kyoto'
  const calculatedKg = isMemoItem ? emissions.nonKyotoCo2eKg : emissions.co2eKg
  return Math.abs(calculatedKg - co2eKg) <= toleranceKg
    ? null
    : `calculates to ${calculatedKg} kg CO2e under ${gwpSetId}, but the published total is ${co2eKg}`
}

function listDuplicates(keys: string[]): string[] {
  return keys.toSorted().filter((key, index, sortedKeys) => key === sortedKeys[index - 1])
}

/** Turns drafts into factors. Throws one error that lists every factor that fails a check. */
export function assembleFactors(datasets: Dataset[], gwpSets: GwpSet[]): EmissionFactor[] {
  const factors: EmissionFactor[] = []
  const problems: string[] = []
  for (const dataset of datasets) {
    if (dataset.drafts.length === 0) problems.push(`${dataset.source.id}: no factors`)
    for (const draft of dataset.drafts) {
      const factor = createFactor(dataset, draft)
      const problem =
        findFieldProblem(factor) ??
        (draft.publishedTotal && findTotalProblem(factor, draft.publishedTotal, gwpSets))
      if (problem) problems.push(`${factor.id}: ${problem}`)
      factors.push(factor)
    }
  }

  const nameKeys = factors.map(({ name, year, region, category, activityUnit }) =>
    [name, year, region, category, activityUnit].join(' / '),
  )
  problems.push(
    ...listDuplicates(factors.map(({ id }) => id)).map((id) => `${id}: duplicate id`),
    ...listDuplicates(nameKeys).map((key) => `${key}: duplicate name`),
  )
  if (problems.length > 0) throw new Error(`Invalid factors:\n${problems.join('\n')}`)
  return factors
}
