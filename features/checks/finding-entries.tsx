import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { QueryContent, Skeleton } from '@/components/data/query-content'
import { Button } from '@/components/ui/button'
import { RowGroup } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { getEntriesHref } from '@/features/entries/entry-filters'
import { EntryRow } from '@/features/entries/entry-row'
import { useEntryPermissions } from '@/features/entries/use-entry-permissions'
import { useSelectedPeriod } from '@/features/periods/selected-period'
import { useTRPC } from '@/lib/api/trpc'
import type { Entry, Period } from '@/lib/api/types'
import { ConfirmAmountButton } from './confirm-amount-button'
import type { Finding } from './finding-text'

const SEARCHED_ENTRY_COUNT = 200
const VISIBLE_ENTRY_COUNT = 4

function isInvolved(entry: Entry, { factorId, details }: Finding): boolean {
  return (
    entry.factorId === factorId &&
    (details.kind !== 'duplicate' || entry.quantity === details.quantity)
  )
}

/** The entries behind a duplicate or an unusual amount, the most suspect first. */
export function FindingEntries({
  finding,
  period,
}: {
  finding: Finding
  period: Period
}): ReactElement {
  const { facilityId, category, month, details } = finding
  const periodId = period.id
  const { canEdit } = useEntryPermissions(period)
  const { selectPeriod } = useSelectedPeriod()
  const isTooLow = details.kind === 'unusual_amount' && details.amount < details.usualAmount
  const query = useQuery(
    useTRPC().entry.list.queryOptions({
      periodId,
      facilityId,
      category,
      month,
      sortBy: 'co2eKg',
      sortOrder: isTooLow ? 'asc' : 'desc',
      limit: SEARCHED_ENTRY_COUNT,
    }),
  )

  function openEntryList(): void {
    selectPeriod(periodId)
    router.dismissTo(getEntriesHref({ facilityId, category, month }))
  }

  return (
    <View className="gap-2 bg-surface p-3">
      <QueryContent query={query} skeleton={<Skeleton rowCount={1} />}>
        {({ items, entryCount }) => {
          const entries = items
            .filter((entry) => isInvolved(entry, finding))
            .slice(0, VISIBLE_ENTRY_COUNT)
          return (
            <RowGroup>
              {entries.map((entry) => (
                <EntryRow key={entry.id} entry={entry} showsFacility={false} />
              ))}
              {entryCount > entries.length && (
                <Button variant="link" label="See the whole month" onPress={openEntryList} />
              )}
            </RowGroup>
          )
        }}
      </QueryContent>
      {canEdit && details.kind === 'unusual_amount' && (
        <ConfirmAmountButton periodId={periodId} findingId={finding.id} amount={details.amount} />
      )}
      {canEdit && details.kind === 'duplicate' && (
        <Text variant="caption" color="muted" className="px-1">
          Not duplicates? Give each its own note, such as a receipt number.
        </Text>
      )}
    </View>
  )
}
