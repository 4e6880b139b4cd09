import {
  createFactorSearch,
  type EmissionFactor,
  type FactorSearch,
  type FactorSource,
  type GwpSet,
  type GwpSetId,
} from '@scopebook/emissions'
import { loadFactorLibrary, loadLibraryHeader } from '@scopebook/emissions/library'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useMemo } from 'react'
import { useTRPC } from '@/lib/api/trpc'
import type { Outputs } from '@/lib/api/types'

export interface FactorCatalogue {
  /** Includes archived factors, which existing and queued entries may still use. */
  factorsById: Map<string, EmissionFactor>
  sourcesById: Map<string, FactorSource>
  search: FactorSearch
}

export function listGwpSets(): GwpSet[] {
  return loadLibraryHeader().gwpSets
}

export function getGwpSet(id: GwpSetId): GwpSet {
  const gwpSet = listGwpSets().find((candidate) => candidate.id === id)
  if (!gwpSet) throw new Error(`GWP set ${id} is not in the bundled library`)
  return gwpSet
}

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]))
}

/** The company's own factors, archived ones included. */
export function useCompanyFactors(): UseQueryResult<{ items: EmissionFactor[] }, unknown> {
  return useQuery(useTRPC().factor.listCompany.queryOptions())
}

/** What the server's library has gained or archived since the bundled version. */
export function useLibraryChanges(): UseQueryResult<
  Outputs['factor']['listLibraryChanges'],
  unknown
> {
  const sinceVersion = loadLibraryHeader().version
  return useQuery(useTRPC().factor.listLibraryChanges.queryOptions({ sinceVersion }))
}

/**
 * The bundled library, the server's later changes to it, and the company's own factors.
 * The first call parses the library, so no screen that opens at start may use this hook.
 */
export function useFactorCatalogue(): FactorCatalogue {
  const changes = useLibraryChanges().data
  const companyFactors = useCompanyFactors().data?.items

  return useMemo(() => {
    const library = loadFactorLibrary()
    const factorsById = indexById<EmissionFactor>([
      ...library.factors,
      ...(changes?.factors ?? []),
      ...(companyFactors ?? []),
    ])
    return {
      factorsById,
      sourcesById: indexById([...library.sources, ...(changes?.sources ?? [])]),
      search: createFactorSearch([...factorsById.values()]),
    }
  }, [changes, companyFactors])
}
