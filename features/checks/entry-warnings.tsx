import { getMonthName } from '@scopebook/emissions'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Notice } from '@/components/ui/notice'
import { useTRPC } from '@/lib/api/trpc'
import type { Inputs } from '@/lib/api/types'
import { useFormat } from '@/lib/format/use-format'
import { describeUnusualCandidate } from './finding-text'

/** When editing, `id` is the stored entry's, so that the entry is not compared with itself. */
export type Candidate = Inputs['check']['inspectEntry']

/** Advice on an entry about to be saved. Renders nothing offline or if the check fails. */
export function EntryWarnings({ candidate }: { candidate: Candidate }): ReactElement | null {
  const format = useFormat()
  const { id, periodId, facilityId, factorId, month, quantity, unit } = candidate
  const { data: check } = useQuery(
    useTRPC().check.inspectEntry.queryOptions(
      { id, periodId, facilityId, factorId, month, quantity, unit },
      // Each candidate is checked once, so the result is not kept in the offline cache.
      { gcTime: 0 },
    ),
  )
  if (!check || (!check.unusualAmount && check.duplicateCount === 0)) return null

  return (
    <View aria-live="polite" className="gap-2">
      {check.duplicateCount > 0 && (
        <Notice
          tone="warning"
          message={`${getMonthName(month)} already has ${format.formatCount(check.duplicateCount, 'entry', 'entries')} of ${format.formatQuantity(quantity, unit)} for this source. Check that this isn’t a duplicate.`}
        />
      )}
      {check.unusualAmount && (
        <Notice tone="warning" message={describeUnusualCandidate(check.unusualAmount, format)} />
      )}
    </View>
  )
}
