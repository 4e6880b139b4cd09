import { isDeepStrictEqual } from 'node:util'
import type { EmissionFactor, FactorLibrary, LibraryFactor } from '@scopebook/emissions'

export type BuiltLibrary = Pick<FactorLibrary, 'gwpSets' | 'sources'> & {
  factors: EmissionFactor[]
}

function assertUnchanged(previous: LibraryFactor, factor: EmissionFactor): void {
  const changedFields = (Object.keys(factor) as (keyof EmissionFactor)[]).filter(
    (field) => !isDeepStrictEqual(previous[field], factor[field]),
  )
  if (changedFields.length > 0) {
    throw new Error(
      `Factor ${factor.id} changed (${changedFields.join(', ')}). Factors are immutable: give its source a new edition id.`,
    )
  }
}

/**
 * Merges a build into the committed library: unchanged factors keep their `libraryVersion`,
 * absent ones are archived, and the version increases only if something differs.
 */
export function mergeLibrary(previous: FactorLibrary | null, built: BuiltLibrary): FactorLibrary {
  if (previous && !isDeepStrictEqual(previous.gwpSets, built.gwpSets)) {
    throw new Error('gwpSets differ from the committed seed. GWP sets are immutable.')
  }

  const version = (previous?.version ?? 0) + 1
  const previousFactors = new Map(previous?.factors.map((factor) => [factor.id, factor]))
  const builtIds = new Set([...built.factors, ...built.sources].map(({ id }) => id))

  const currentFactors = built.factors.map((factor) => {
    const previousFactor = previousFactors.get(factor.id)
    if (previousFactor) assertUnchanged(previousFactor, factor)
    return previousFactor ?? { ...factor, libraryVersion: version }
  })
  const archivedFactors = [...previousFactors.values()]
    .filter(({ id }) => !builtIds.has(id))
    .map((factor) =>
      factor.archived ? factor : { ...factor, archived: true, libraryVersion: version },
    )

  const factors = [...currentFactors, ...archivedFactors]
  const sources = [
    ...built.sources,
    ...(previous?.sources ?? []).filter(({ id }) => !builtIds.has(id)),
  ]
  const isUnchanged =
    factors.every(({ libraryVersion }) => libraryVersion < version) &&
    isDeepStrictEqual(previous?.sources, sources)
  return previous && isUnchanged ? previous : { version, gwpSets: built.gwpSets, sources, factors }
}
