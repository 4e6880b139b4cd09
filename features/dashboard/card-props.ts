import type { EntryFilters } from '@/features/entries/entry-filters'
import type { Schemas } from '@/lib/api/types'

export interface DashboardCardProps {
  dashboard: Schemas['Dashboard']
  /** Opens the entries behind a figure. */
  onOpenEntries: (filters: EntryFilters) => void
}
