import {
  getFactorMismatch,
  getRegionName,
  OFF_SITE_CHARGING,
  type EmissionFactor,
  type FactorMatch,
  type FactorSearchHints,
} from '@scopebook/emissions'
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { IconTile } from '@/components/data/icon-tile'
import { ListRow } from '@/components/data/list-row'
import { Button } from '@/components/ui/button'
import { RowGroup } from '@/components/ui/card'
import { CompanyFactorsNotice } from '@/features/factors/company-factors-notice'
import { useFactorCreatedListener } from '@/features/factors/factor-events'
import { FactorList } from '@/features/factors/factor-list'
import { FactorRow } from '@/features/factors/factor-row'
import { FactorSearchBar, type SearchCriteria } from '@/features/factors/factor-search-bar'
import { NoFactorFound, openFactorForm } from '@/features/factors/no-factor-found'
import { useFormat } from '@/lib/format/use-format'
import { usePermissions } from '@/lib/session/member-context'
import { applyFactor, getFactorContext, listRecentSeries } from '../selection'
import type { FactorStepProps } from './step-props'

interface SearchHintsProps {
  hints: FactorSearchHints
  country: string
  /** Without a query, a hint must leave room for the everyday factors below it. */
  isBrief: boolean
  onSelect: (factor: EmissionFactor) => void
  onAddFactor: () => void
}

function SearchHints({ hints, country, isBrief, onSelect, onAddFactor }: SearchHintsProps) {
  const { isAdmin } = usePermissions()
  const { offSiteCharging, offersSupplierFactor } = hints
  if (!offSiteCharging && !offersSupplierFactor) return null

  const supplierAdvice = isAdmin ? 'Add the figure from your bill.' : 'Ask an admin to add it.'
  return (
    <View className="pb-4">
      <RowGroup>
        {offersSupplierFactor && (
          <ListRow
            title="Use your supplier’s factor"
            subtitle={`The library has none for ${getRegionName(country)}. ${supplierAdvice}`}
            leading={<IconTile icon="receipt-outline" tone="primary" />}
            hasChevron={isAdmin}
            onPress={isAdmin ? onAddFactor : undefined}
          />
        )}
        {offSiteCharging && (
          <ListRow
            title={OFF_SITE_CHARGING.title}
            subtitle={
              isBrief
                ? 'Electric vehicles. On-site charging is already in the site’s bill.'
                : OFF_SITE_CHARGING.description
            }
            leading={<IconTile icon="battery-charging-outline" tone="scope-2" />}
            hasChevron
            onPress={() => onSelect(offSiteCharging.factor)}
          />
        )}
      </RowGroup>
    </View>
  )
}

export function FactorStep(props: FactorStepProps): ReactElement {
  const { wizard, facility, period } = props
  const { values, selection, data } = wizard
  const { search, sourcesById } = data.catalogue
  const format = useFormat()
  const { isAdmin } = usePermissions()
  const initialCriteria = { query: '', category: values.category ?? undefined }
  const [criteria, setCriteria] = useState<SearchCriteria>(initialCriteria)
  const deferredCriteria = useDeferredValue(criteria)
  const { matches, hints } = useMemo(() => {
    const request = { ...deferredCriteria, ...getFactorContext(facility, period) }
    return { matches: search.search(request), hints: search.getHints(request) }
  }, [search, deferredCriteria, facility, period])

  const selectFactor = (factor: EmissionFactor) =>
    wizard.choose(applyFactor(values, factor), 'amount')
  const addFactor = () =>
    openFactorForm({ ...criteria, region: criteria.region ?? facility.country })
  useFactorCreatedListener(data.catalogue, selectFactor)

  // Until the user searches, an earlier choice leads: it may be archived or of another year.
  const { query, category, region, year } = deferredCriteria
  const isFiltered = region !== undefined || year !== undefined
  const chosenFactor =
    query === '' && !isFiltered && category === values.category ? selection.factor : undefined
  const chosenMatches = chosenFactor
    ? [
        {
          factor: chosenFactor,
          ...getFactorMismatch(chosenFactor, getFactorContext(facility, period)),
        },
      ]
    : []
  const otherMatches = matches.filter(({ factor }) => factor.id !== chosenFactor?.id)
  const usedSeriesIds = listRecentSeries(data, facility.id).map((recent) => recent.factorSeriesId)
  const isUsed = ({ factor }: FactorMatch) => usedSeriesIds.includes(factor.seriesId)
  const usedMatches = otherMatches.filter(isUsed)
  const remainingMatches = otherMatches.filter((match) => !isUsed(match))
  const noun = chosenFactor || usedMatches.length > 0 ? 'more factor' : 'factor'

  function renderFooter(): ReactElement | null {
    if (matches.length === 0 && !chosenFactor && !hints.offSiteCharging) {
      const clearFilters = isFiltered || category ? () => setCriteria({ query }) : undefined
      return <NoFactorFound onAddFactor={addFactor} onClearFilters={clearFilters} />
    }
    if (!isAdmin) return null
    return <Button variant="link" icon="add" label="Add a company factor" onPress={addFactor} />
  }

  return (
    <>
      <FactorSearchBar
        search={search}
        facilityCountry={facility.country}
        criteria={criteria}
        onChange={setCriteria}
      />
      <FactorList
        searchKey={deferredCriteria}
        sections={[
          { introduction: <CompanyFactorsNotice />, title: 'Your choice', data: chosenMatches },
          { title: `Used at ${facility.name}`, data: usedMatches },
          {
            introduction: (
              <SearchHints
                hints={hints}
                country={facility.country}
                isBrief={query === ''}
                onSelect={selectFactor}
                onAddFactor={addFactor}
              />
            ),
            title: format.formatCount(remainingMatches.length, noun, `${noun}s`),
            data: remainingMatches,
          },
        ]}
        renderMatch={(match) => (
          <FactorRow
            match={match}
            sourcesById={sourcesById}
            gwpSetId={period.gwpSetId}
            showsCategory={category === undefined}
            isChecked={match.factor.id === values.factorId}
            onPress={() => selectFactor(match.factor)}
          />
        )}
        ListFooterComponent={renderFooter()}
      />
    </>
  )
}
