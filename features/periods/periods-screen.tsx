import { formatPeriodLabel, STANDARD_LABELS } from '@scopebook/emissions'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { ScrollView, View } from 'react-native'
import { IconTile } from '@/components/data/icon-tile'
import { ListRow } from '@/components/data/list-row'
import { OfflineBanner } from '@/components/data/offline-banner'
import { QueryContent } from '@/components/data/query-content'
import { Tonnes } from '@/components/data/tonnes'
import { FloatingAddButton } from '@/components/layout/floating-add-button'
import { StackScreen } from '@/components/layout/screen'
import { LIST_STYLE, QueryRefreshControl } from '@/components/layout/scroll-content'
import { Badge } from '@/components/ui/badge'
import { RowGroup } from '@/components/ui/card'
import type { Period } from '@/lib/api/types'
import { formatDateRange } from '@/lib/format/dates'
import { usePermissions } from '@/lib/session/member-context'
import { LOCK_REASON_LABELS } from './lock-notice'
import { NoPeriodsState } from './no-periods-state'
import { usePeriods } from './selected-period'

function PeriodRow({ period }: { period: Period }) {
  const isOpen = period.status === 'open'
  const tone = isOpen ? 'success' : 'neutral'
  const lines = [
    `${STANDARD_LABELS[period.standard]} · ${formatDateRange(period)}`,
    period.lockReason && LOCK_REASON_LABELS[period.lockReason],
  ]
  return (
    <ListRow
      leading={<IconTile icon={isOpen ? 'calendar-outline' : 'lock-closed-outline'} tone={tone} />}
      title={formatPeriodLabel(period)}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={
        <View className="items-end gap-1">
          {period.entryCount > 0 && <Tonnes co2eKg={period.totalCo2eKg} />}
          <Badge tone={tone} label={isOpen ? 'Open' : 'Locked'} />
        </View>
      }
      onPress={() => router.push(`/periods/${period.id}`)}
    />
  )
}

export function PeriodsScreen(): ReactElement {
  const query = usePeriods()
  const { isAdmin } = usePermissions()
  return (
    <StackScreen title="Periods">
      <ScrollView
        contentContainerStyle={{ ...LIST_STYLE, gap: 16 }}
        refreshControl={<QueryRefreshControl />}
      >
        <OfflineBanner query={query} />
        <QueryContent query={query}>
          {(periods) =>
            periods.length === 0 ? (
              <NoPeriodsState />
            ) : (
              <RowGroup>
                {periods.map((period) => (
                  <PeriodRow key={period.id} period={period} />
                ))}
              </RowGroup>
            )
          }
        </QueryContent>
      </ScrollView>
      {isAdmin && Boolean(query.data?.length) && (
        <FloatingAddButton label="Add a period" onPress={() => router.push('/periods/new')} />
      )}
    </StackScreen>
  )
}
