import type { EmissionFactor } from '@scopebook/emissions'
import type { ReactElement, ReactNode } from 'react'
import { EmptyState } from '@/components/data/empty-state'
import { QueryContent, Skeleton } from '@/components/data/query-content'
import { StackScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { useCompanyFactors, useFactorCatalogue, type FactorCatalogue } from './factor-catalogue'

interface FactorLookupProps {
  id: string
  /** Of the screen that is shown while there is no factor. */
  title: string
  children: (factor: EmissionFactor, catalogue: FactorCatalogue) => ReactElement
}

/** Renders the screen for one factor, or its loading, error or not-found state. */
export function FactorLookup({ id, title, children }: FactorLookupProps): ReactNode {
  const catalogue = useFactorCatalogue()
  const companyFactorsQuery = useCompanyFactors()
  const factor = catalogue.factorsById.get(id)
  if (factor) return children(factor, catalogue)

  return (
    <StackScreen title={title}>
      <ScrollContent isRefreshable>
        <QueryContent query={companyFactorsQuery}>
          {() =>
            companyFactorsQuery.isFetching ? (
              <Skeleton />
            ) : (
              <EmptyState
                icon="search-outline"
                tone="neutral"
                title="We couldn’t find this factor"
                message="Go back and search the factor library for it."
              />
            )
          }
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  )
}
