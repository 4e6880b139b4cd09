import { formatPeriodLabel } from '@scopebook/emissions'
import { useQuery } from '@tanstack/react-query'
import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { QueryContent, Skeleton } from '@/components/data/query-content'
import { StackScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { usePeriods } from '@/features/periods/selected-period'
import { useIsOnline } from '@/lib/api/connectivity'
import { useTRPC } from '@/lib/api/trpc'
import { usePermissions } from '@/lib/session/member-context'
import { DisclosuresForm } from './disclosures-form'
import { DisclosuresView } from './disclosures-view'

export function DisclosuresScreen(): ReactElement {
  const { periodId } = useLocalSearchParams<{ periodId: string }>()
  const { isAdmin } = usePermissions()
  const isOnline = useIsOnline()
  const periodsQuery = usePeriods()
  const query = useQuery(
    useTRPC().disclosures.get.queryOptions({ periodId }, { refetchOnMount: 'always' }),
  )
  const periods = periodsQuery.data ?? []
  const period = periods.find(({ id }) => id === periodId)
  const title = period ? `Report details, ${formatPeriodLabel(period)}` : 'Report details'

  // The form starts from the server's text, since cached text may have been changed since.
  if (period && query.data && (query.isFetchedAfterMount || !isOnline)) {
    const Content = isAdmin && period.status === 'open' ? DisclosuresForm : DisclosuresView
    return <Content title={title} period={period} periods={periods} disclosures={query.data} />
  }
  return (
    <StackScreen title={title}>
      <ScrollContent>
        <QueryContent query={query}>
          {() => <QueryContent query={periodsQuery}>{() => <Skeleton />}</QueryContent>}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  )
}
