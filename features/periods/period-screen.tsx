import { formatIsoDate, formatPeriodLabel, STANDARD_LABELS } from '@scopebook/emissions'
import { router, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { EmptyState } from '@/components/data/empty-state'
import { DetailRow } from '@/components/data/list-row'
import { OfflineBanner } from '@/components/data/offline-banner'
import { QueryContent } from '@/components/data/query-content'
import { PermissionGate } from '@/components/layout/permission-gate'
import { StackScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Button } from '@/components/ui/button'
import { RowGroup } from '@/components/ui/card'
import { Notice } from '@/components/ui/notice'
import { getGwpSet } from '@/features/factors/factor-catalogue'
import type { Period } from '@/lib/api/types'
import { useFormat } from '@/lib/format/use-format'
import { usePermissions } from '@/lib/session/member-context'
import { LockNotice } from './lock-notice'
import { PeriodForm } from './period-form'
import { getNewPeriodValues } from './period-form-values'
import { usePeriods } from './selected-period'

const NEW_PERIOD_TITLE = 'New period'

function PeriodFacts({ period }: { period: Period }) {
  const { formatExact, formatTonnes } = useFormat()
  return (
    <>
      <LockNotice period={period} />
      {period.status === 'open' && <Notice message="Only an admin can change a period." />}
      <RowGroup>
        <DetailRow label="Year" value={String(period.year)} />
        <DetailRow label="Standard" value={STANDARD_LABELS[period.standard]} />
        <DetailRow label="Start date" value={formatIsoDate(period.startDate)} />
        <DetailRow label="End date" value={formatIsoDate(period.endDate)} />
        <DetailRow label="Warming potentials" value={getGwpSet(period.gwpSetId).label} />
        <DetailRow label="Entries" value={formatExact(period.entryCount)} />
        <DetailRow label="Total" value={`${formatTonnes(period.totalCo2eKg)} tCO₂e`} />
      </RowGroup>
      {period.status === 'locked' && (
        <Button
          variant="secondary"
          label="Go to reports"
          onPress={() => router.dismissTo('/reports')}
        />
      )}
    </>
  )
}

/** The form for an admin while the period is open, and otherwise its values. */
export function PeriodScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const { isAdmin } = usePermissions()
  const query = usePeriods()
  const period = query.data?.find((candidate) => candidate.id === id)
  const title = period ? `${formatPeriodLabel(period)} period` : 'Period'

  if (isAdmin && period?.status === 'open') {
    const { year, standard, startDate, endDate, gwpSetId } = period
    const initialValues = { year, standard, startDate, endDate, gwpSetId }
    return <PeriodForm title={title} period={period} initialValues={initialValues} />
  }
  return (
    <StackScreen title={title}>
      <ScrollContent isRefreshable>
        <OfflineBanner query={query} />
        <QueryContent query={query}>
          {() =>
            period ? (
              <PeriodFacts period={period} />
            ) : (
              <EmptyState
                icon="calendar-outline"
                tone="neutral"
                title="Period not found"
                message="Go back and choose one from the list."
              />
            )
          }
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  )
}

export function NewPeriodScreen(): ReactElement {
  const query = usePeriods()
  return (
    <PermissionGate permission="isAdmin" title={NEW_PERIOD_TITLE}>
      {query.data ? (
        <PeriodForm
          title={NEW_PERIOD_TITLE}
          initialValues={getNewPeriodValues(query.data, new Date().getFullYear())}
        />
      ) : (
        <StackScreen title={NEW_PERIOD_TITLE}>
          <ScrollContent>
            <QueryContent query={query}>{() => null}</QueryContent>
          </ScrollContent>
        </StackScreen>
      )}
    </PermissionGate>
  )
}
