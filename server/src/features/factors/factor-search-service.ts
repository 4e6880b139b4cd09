import { createFactorSearch, type FactorSearch } from '@scopebook/emissions'
import { loadFactorLibrary } from '@scopebook/emissions/library'
import type { Queryable } from '../../db/client'
import type { Actor } from '../../lib/actor'
import { DomainError } from '../../lib/domain-error'
import type { FactorPage, ListFactorsInput } from './factor-schemas'
import { listCompanyFactors } from './factor-service'

let librarySearch: FactorSearch | undefined

/**
 * Company factors always rank before the library's, so the two are searched apart and all
 * companies share the library's index. The cursor is the id of the page's last factor.
 */
export async function listFactors(
  database: Queryable,
  actor: Actor,
  { search, limit, cursor, ...filters }: ListFactorsInput,
): Promise<FactorPage> {
  const companySearch = createFactorSearch(await listCompanyFactors(database, actor.companyId))
  librarySearch ??= createFactorSearch(loadFactorLibrary().factors)
  const request = { ...filters, query: search, periodYear: new Date().getUTCFullYear() }
  const matches = [...companySearch.search(request), ...librarySearch.search(request)]

  const startIndex = matches.findIndex(({ factor }) => factor.id === cursor) + 1
  if (cursor && startIndex === 0) {
    throw new DomainError('INVALID_INPUT', 'cursor is not in the results', { field: 'cursor' })
  }
  const items = matches.slice(startIndex, startIndex + limit).map(({ factor }) => factor)
  const hasNextPage = startIndex + limit < matches.length
  return { items, nextCursor: hasNextPage ? (items.at(-1)?.id ?? null) : null }
}
