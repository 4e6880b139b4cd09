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
import { useFactorCreatedListener } from '@/features/factors/factor-events'
import { FactorList, type FactorSection } from '@/features/factors/factor-list'
import { FactorRow } from '@/features/factors/factor-row'
import { FactorSearchBar, type SearchCriteria } from '@/features/factors/factor-search-bar'
import { NoFactorFound, openFactorForm } from '@/features/factors/no-factor-found'
import { useFormat, type Format } from '@/lib/format/use-format'
import { usePermissions } from '@/lib/session/member-context'
import { applyFactor, getFactorContext, listRecentSeries } from '../selection'
import type { FactorStepProps } from './step-props'

interface SearchHintsProps {
  hints: FactorSearchHints
  country: string
  onSelect: (factor: EmissionFactor) => void
  onAddFactor: () => void
}

function SearchHints({ hints, country, onSelect, onAddFactor }: SearchHintsProps) {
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
            subtitle={OFF_SITE_CHARGING.description}
            leading={<IconTile icon="battery-charging-outline" tone="scope-2" />}
            hasChevron
            onPress={() => onSelect(offSiteCharging.factor)}
          />
        )}
      </RowGroup>
    </View>
  )
}

function groupMatches(
  matches: FactorMatch[],
  { wizard, facility }: FactorStepProps,
  format: Format,
): FactorSection[] {
  const usedSeriesIds = new Set(
    listRecentSeries(wizard.data, facility.id).map(({ factorSeriesId }) => factorSeriesId),
  )
  const used = matches.filter(({ factor }) => usedSeriesIds.has(factor.seriesId))
  const others = matches.filter(({ factor }) => !usedSeriesIds.has(factor.seriesId))
  const noun = used.length > 0 ? 'more factor' : 'factor'
  return [
    { title: `Used at ${facility.name}`, matches: used },
    { title: format.formatCount(others.length, noun, `${noun}s`), matches: others },
  ]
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
          { title: 'Your choice', matches: chosenMatches },
          ...groupMatches(otherMatches, props, format),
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
        ListHeaderComponent={
          <SearchHints
            hints={hints}
            country={facility.country}
            onSelect={selectFactor}
            onAddFactor={addFactor}
          />
        }
        ListEmptyComponent={
          hints.offSiteCharging ? null : (
            <NoFactorFound
              onAddFactor={addFactor}
              onClearFilters={isFiltered || category ? () => setCriteria({ query }) : undefined}
            />
          )
        }
        ListFooterComponent={
          isAdmin && matches.length > 0 ? (
            <Button
              variant="link"
              icon="add"
              label="Add a company factor"
              className="mt-3"
              onPress={addFactor}
            />
          ) : null
        }
      />
    </>
  )
}
