import { router } from 'expo-router'
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { OfflineBanner } from '@/components/data/offline-banner'
import { FloatingAddButton } from '@/components/layout/floating-add-button'
import { StackScreen } from '@/components/layout/screen'
import { LIST_STYLE, QueryRefreshControl } from '@/components/layout/scroll-content'
import { useFormat } from '@/lib/format/use-format'
import { usePermissions } from '@/lib/session/member-context'
import { useCompanyFactors, useFactorCatalogue } from './factor-catalogue'
import { useFactorCreatedListener } from './factor-events'
import { FactorList } from './factor-list'
import { FactorRow } from './factor-row'
import { FactorSearchBar, type SearchCriteria } from './factor-search-bar'
import { toPlainMatch } from './factor-text'
import { NoFactorFound, openFactorForm } from './no-factor-found'
import { useLibraryBasis } from './use-library-basis'

const NO_CRITERIA: SearchCriteria = { query: '' }

export function FactorsScreen(): ReactElement {
  const { formatCount } = useFormat()
  const { isAdmin } = usePermissions()
  const catalogue = useFactorCatalogue()
  const { search, sourcesById } = catalogue
  const companyFactorsQuery = useCompanyFactors()
  const { periodYear, gwpSetId } = useLibraryBasis()
  const [criteria, setCriteria] = useState(NO_CRITERIA)
  const deferredCriteria = useDeferredValue(criteria)
  const matches = useMemo(
    () =>
      search.search({ ...deferredCriteria, periodYear }).map(({ factor }) => toPlainMatch(factor)),
    [search, deferredCriteria, periodYear],
  )
  const libraryMatches = matches.filter(({ factor }) => factor.companyId === null)

  // The current criteria could hide the new factor.
  useFactorCreatedListener(catalogue, () => setCriteria(NO_CRITERIA))

  return (
    <StackScreen title="Factor library">
      <FactorSearchBar search={search} criteria={criteria} onChange={setCriteria} />
      <FactorList
        searchKey={deferredCriteria}
        sections={[
          {
            title: 'Your company’s factors',
            matches: matches.filter(({ factor }) => factor.companyId !== null),
          },
          {
            title: formatCount(libraryMatches.length, 'library factor', 'library factors'),
            matches: libraryMatches,
          },
        ]}
        renderMatch={(match) => (
          <FactorRow
            match={match}
            sourcesById={sourcesById}
            gwpSetId={gwpSetId}
            showsCategory={deferredCriteria.category === undefined}
            onPress={() =>
              router.push({ pathname: '/factors/[id]', params: { id: match.factor.id } })
            }
          />
        )}
        contentContainerStyle={LIST_STYLE}
        refreshControl={<QueryRefreshControl />}
        ListHeaderComponent={
          <View className="gap-3">
            <OfflineBanner query={companyFactorsQuery} />
            <View />
          </View>
        }
        ListEmptyComponent={
          <NoFactorFound
            onAddFactor={() => openFactorForm(criteria)}
            onClearFilters={() => setCriteria(NO_CRITERIA)}
          />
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
