import {
  createFactorSearch,
  type EmissionFactor,
  type FactorSearchRequest,
} from '@scopebook/emissions'
import { router } from 'expo-router'
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react'
import { FloatingAddButton } from '@/components/layout/floating-add-button'
import { StackScreen } from '@/components/layout/screen'
import { LIST_STYLE, QueryRefreshControl } from '@/components/layout/scroll-content'
import { Chip } from '@/components/ui/chip'
import { useFormat } from '@/lib/format/use-format'
import { usePermissions } from '@/lib/session/member-context'
import { CompanyFactorsNotice } from './company-factors-notice'
import { useCompanyFactors, useFactorCatalogue } from './factor-catalogue'
import { useFactorCreatedListener } from './factor-events'
import { FactorList } from './factor-list'
import { FactorRow } from './factor-row'
import { FactorSearchBar, type SearchCriteria } from './factor-search-bar'
import { toPlainMatch } from './factor-text'
import { NoFactorFound, openFactorForm } from './no-factor-found'
import { useLibraryBasis } from './use-library-basis'

const NO_CRITERIA: SearchCriteria = { query: '' }

/** `createFactorSearch` skips archived factors and lists one of each series, so both are masked. */
function searchArchived(factors: EmissionFactor[], request: FactorSearchRequest): EmissionFactor[] {
  const searchable = factors.map((factor) => ({ ...factor, archived: false, seriesId: factor.id }))
  const matches = createFactorSearch(searchable).search(request)
  const matchingIds = new Set(matches.map(({ factor }) => factor.id))
  return factors.filter(({ id }) => matchingIds.has(id))
}

export function FactorsScreen(): ReactElement {
  const { formatCount } = useFormat()
  const { isAdmin } = usePermissions()
  const catalogue = useFactorCatalogue()
  const companyFactors = useCompanyFactors().data?.items
  const { periodYear, gwpSetId } = useLibraryBasis()
  const [criteria, setCriteria] = useState(NO_CRITERIA)
  const [showsArchived, setShowsArchived] = useState(false)
  const deferredCriteria = useDeferredValue(criteria)

  const matches = useMemo(() => {
    const request = { ...deferredCriteria, periodYear }
    const factors = showsArchived
      ? searchArchived(companyFactors?.filter(({ archived }) => archived) ?? [], request)
      : catalogue.search.search(request).map(({ factor }) => factor)
    return factors.map(toPlainMatch)
  }, [catalogue, companyFactors, deferredCriteria, periodYear, showsArchived])
  const libraryMatches = matches.filter(({ factor }) => factor.companyId === null)

  function clearFilters(): void {
    setCriteria(NO_CRITERIA)
    setShowsArchived(false)
  }

  // The current filters could hide the new factor.
  useFactorCreatedListener(catalogue, clearFilters)

  return (
    <StackScreen title="Factor library">
      <FactorSearchBar search={catalogue.search} criteria={criteria} onChange={setCriteria}>
        {companyFactors?.some(({ archived }) => archived) && (
          <Chip
            label="Archived"
            accessibilityLabel="Archived company factors"
            isChecked={showsArchived}
            onPress={() => setShowsArchived(!showsArchived)}
          />
        )}
      </FactorSearchBar>
      <FactorList
        searchKey={deferredCriteria}
        sections={[
          {
            introduction: <CompanyFactorsNotice />,
            title: 'Your company’s factors',
            data: matches.filter(({ factor }) => factor.companyId !== null),
          },
          {
            title: formatCount(libraryMatches.length, 'library factor', 'library factors'),
            data: libraryMatches,
          },
        ]}
        renderMatch={(match) => (
          <FactorRow
            match={match}
            sourcesById={catalogue.sourcesById}
            gwpSetId={gwpSetId}
            showsCategory={deferredCriteria.category === undefined}
            onPress={() =>
              router.push({ pathname: '/factors/[id]', params: { id: match.factor.id } })
            }
          />
        )}
        contentContainerStyle={LIST_STYLE}
        refreshControl={<QueryRefreshControl />}
        ListFooterComponent={
          matches.length === 0 ? (
            <NoFactorFound
              onAddFactor={() => openFactorForm(criteria)}
              onClearFilters={clearFilters}
            />
          ) : null
        }
      />
      {isAdmin && matches.length > 0 && (
        <FloatingAddButton
          label="Add a company factor"
          onPress={() => openFactorForm({ ...criteria, query: '' })}
        />
      )}
    </StackScreen>
  )
}
