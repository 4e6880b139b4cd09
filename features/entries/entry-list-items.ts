import { formatYearMonth } from '@scopebook/emissions'
import type { Entry } from '@/lib/api/types'
import type { LoadedEntries } from './use-entry-table'

export type EntryListItem = { key: string } & (
  | { type: 'heading'; title: string; co2eKg: number | undefined }
  | { type: 'entry'; entry: Entry; isFirst: boolean; isLast: boolean }
)

/**
 * Flattens entries for a virtualised list. With `monthTotals`, each month starts with a heading
 * whose subtotal also covers the pages that are not loaded yet.
 */
export function buildListItems(
  entries: Entry[],
  monthTotals: LoadedEntries['monthTotals'] | undefined,
): EntryListItem[] {
  return entries.flatMap((entry, index): EntryListItem[] => {
    const isInGroup = (other: Entry | undefined) =>
      other !== undefined && (!monthTotals || other.month === entry.month)
    const isFirst = !isInGroup(entries[index - 1])
    const isLast = !isInGroup(entries[index + 1])
    const row: EntryListItem = { type: 'entry', key: entry.id, entry, isFirst, isLast }
    if (!monthTotals || !isFirst) return [row]

    const { co2eKg } = monthTotals.find(({ month }) => month === entry.month) ?? {}
    const title = formatYearMonth(entry)
    return [{ type: 'heading', key: `heading-${entry.id}`, title, co2eKg }, row]
  })
}
