import { getShortMonthName } from '@scopebook/emissions'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { CategoryTile } from '@/components/data/icon-tile'
import { ListRow } from '@/components/data/list-row'
import { Tonnes } from '@/components/data/tonnes'
import { Section } from '@/components/layout/section'
import { Badge } from '@/components/ui/badge'
import { RowGroup } from '@/components/ui/card'
import { getFailureMessage, type QueuedEntry } from '@/features/queue/queued-entry'
import { useFormat } from '@/lib/format/use-format'

export function QueueStateBadge({ state }: Pick<QueuedEntry, 'state'>): ReactElement {
  return state === 'failed' ? (
    <Badge tone="danger" label="Failed" />
  ) : (
    <Badge tone="warning" label="Pending" />
  )
}

function QueuedEntryRow({ entry }: { entry: QueuedEntry }) {
  const { formatQuantity } = useFormat()
  const { input, summary, state } = entry
  const details = [
    summary.facilityName,
    `${getShortMonthName(input.month)} ${summary.year}`,
    formatQuantity(input.quantity, input.unit),
  ]
  return (
    <ListRow
      leading={<CategoryTile category={summary.category} />}
      title={summary.factorName}
      subtitle={state === 'failed' ? getFailureMessage(entry) : details.join(' · ')}
      subtitleColor={state === 'failed' ? 'danger' : 'muted'}
      trailing={
        <View className="items-end gap-0.5">
          <Tonnes co2eKg={summary.co2eKg} />
          <QueueStateBadge state={state} />
        </View>
      }
      onPress={() => router.push(`/entries/queued/${input.id}`)}
    />
  )
}

/** Unsent entries of every period, whatever the filters, so that a failure is never out of sight. */
export function QueuedEntryGroup({ entries }: { entries: QueuedEntry[] }): ReactElement | null {
  if (entries.length === 0) return null
  return (
    <Section title="Not yet saved to your company">
      <RowGroup>
        {entries.map((entry) => (
          <QueuedEntryRow key={entry.input.id} entry={entry} />
        ))}
      </RowGroup>
    </Section>
  )
}
