import { getShortMonthName } from '@scopebook/emissions'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Figure } from '@/components/data/figure'
import { CategoryTile, IconTile } from '@/components/data/icon-tile'
import { ListRow } from '@/components/data/list-row'
import { Section } from '@/components/layout/section'
import { Badge } from '@/components/ui/badge'
import { Card, Divider, RowGroup } from '@/components/ui/card'
import type { IconName } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import type { Tone } from '@/components/ui/tones'
import type { Schemas } from '@/lib/api/types'
import { useFormat } from '@/lib/format/use-format'
import type { Preview } from './import-types'
import { ImportedEntryRow } from './imported-entry-row'

type LeftOut = Schemas['ImportLeftOut']
type PreviewProps = { preview: Preview }

const LEFT_OUT_REASONS: Record<LeftOut['reason'], { label: string; icon: IconName }> = {
  blank: { label: 'No quantity', icon: 'remove-outline' },
  zero: { label: 'Quantity is zero', icon: 'ellipse-outline' },
  other_unit: { label: 'In another unit', icon: 'swap-horizontal-outline' },
  outside_period: { label: 'Outside the period', icon: 'calendar-outline' },
  total_or_heading: { label: 'Totals and headings', icon: 'calculator-outline' },
  feed_in: { label: 'Sent to the grid', icon: 'sunny-outline' },
  already_exists: { label: 'Already in this period', icon: 'copy-outline' },
}

function getStatus({ canCommit, duplicateOf, errorCount }: Preview): { label: string; tone: Tone } {
  if (canCommit) return { label: 'Ready', tone: 'success' }
  if (duplicateOf) return { label: 'Already imported', tone: 'warning' }
  if (errorCount > 0) return { label: 'Needs correcting', tone: 'danger' }
  return { label: 'Nothing to import', tone: 'warning' }
}

export function PreviewSummary({ preview }: PreviewProps): ReactElement {
  const { formatExact, formatTonnes } = useFormat()
  const leftOutCount = preview.leftOut.reduce((sum, { rowCount }) => sum + rowCount, 0)
  const counts = [
    { label: 'Rows used', count: preview.rowCount },
    { label: 'Rows left out', count: leftOutCount },
    { label: 'Problems', count: preview.errorCount, isProblem: preview.errorCount > 0 },
  ]
  return (
    <Card>
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="small" color="muted">
            {preview.errorCount > 0 ? 'Total of the valid rows' : 'Total of this import'}
          </Text>
          <Badge {...getStatus(preview)} />
        </View>
        <Figure value={formatTonnes(preview.totalCo2eKg)} unit="tCO₂e" />
      </View>
      <Divider />
      <View className="flex-row gap-3">
        {counts.map(({ label, count, isProblem }) => (
          <View key={label} accessible className="flex-1">
            <Text variant="section" color={isProblem ? 'danger' : 'foreground'}>
              {formatExact(count)}
            </Text>
            <Text variant="caption" color="muted">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  )
}

/** Returns "First 12 of 300" for a list that the server has cut short. */
export function useListedCount(): (listedCount: number, count: number) => string {
  const { formatExact } = useFormat()
  return (listedCount, count) =>
    listedCount < count ? `First ${listedCount} of ${formatExact(count)}` : formatExact(count)
}

export function ProblemSection({ preview }: PreviewProps): ReactElement | null {
  const formatListedCount = useListedCount()
  if (preview.errorCount === 0) return null
  return (
    <Section title="Problems" detail={formatListedCount(preview.errors.length, preview.errorCount)}>
      <RowGroup>
        {preview.errors.map(({ row, column, cause }, index) => (
          <View key={index} accessible className="gap-0.5 px-4 py-3">
            <Text variant="caption" weight="semibold" color="danger">
              {`Row ${row} · ${column}`}
            </Text>
            <Text variant="small">{cause}</Text>
          </View>
        ))}
      </RowGroup>
    </Section>
  )
}

/** Returns "Rows 2–9, 14". */
function describeRows({ rowCount, firstRows }: LeftOut): string {
  const ranges: { first: number; last: number }[] = []
  for (const row of firstRows) {
    const range = ranges.at(-1)
    if (range?.last === row - 1) range.last = row
    else ranges.push({ first: row, last: row })
  }
  const texts = ranges.map(({ first, last }) => (first === last ? first : `${first}–${last}`))
  const ending = rowCount > firstRows.length ? ' and more' : ''
  return `${rowCount === 1 ? 'Row' : 'Rows'} ${texts.join(', ')}${ending}`
}

export function LeftOutSection({ preview }: PreviewProps): ReactElement | null {
  const { formatCount } = useFormat()
  if (preview.leftOut.length === 0) return null
  return (
    <Section title="Left out">
      <RowGroup>
        {preview.leftOut.map((group) => (
          <ListRow
            key={group.reason}
            title={LEFT_OUT_REASONS[group.reason].label}
            subtitle={describeRows(group)}
            leading={<IconTile icon={LEFT_OUT_REASONS[group.reason].icon} />}
            trailing={<Text weight="semibold">{formatCount(group.rowCount, 'row', 'rows')}</Text>}
          />
        ))}
      </RowGroup>
    </Section>
  )
}

/** A supplier's entries share their facility and factor, which are therefore named once. */
function MonthSection({ entries }: Pick<Preview, 'entries'>) {
  const { formatQuantity, formatTonnes } = useFormat()
  const [first] = entries
  return (
    <Section title="Entries, one a month">
      <RowGroup>
        {first && (
          <ListRow
            title={first.factorName}
            subtitle={first.facilityName}
            leading={<CategoryTile category={first.category} />}
          />
        )}
        {entries.map((entry) => (
          <View key={entry.row} accessible className="flex-row items-center gap-3 px-4 py-3">
            <Text variant="small">{`${getShortMonthName(entry.month)} ${entry.year}`}</Text>
            <Text variant="small" color="muted" className="flex-1 text-right">
              {formatQuantity(entry.quantity, entry.unit)}
            </Text>
            <Text variant="small" weight="semibold" className="min-w-16 text-right">
              {`${formatTonnes(entry.co2eKg)} t`}
            </Text>
          </View>
        ))}
      </RowGroup>
    </Section>
  )
}

export function EntrySection({ preview }: PreviewProps): ReactElement | null {
  const formatListedCount = useListedCount()
  if (preview.entryCount === 0) return null
  if (preview.layout === 'supplier') return <MonthSection entries={preview.entries} />
  return (
    <Section title="Entries" detail={formatListedCount(preview.entries.length, preview.entryCount)}>
      <RowGroup>
        {preview.entries.map((entry) => (
          <ImportedEntryRow key={entry.row} entry={entry} />
        ))}
      </RowGroup>
    </Section>
  )
}
