import { getShortMonthName } from '@scopebook/emissions'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { CategoryTile } from '@/components/data/icon-tile'
import { ListRow } from '@/components/data/list-row'
import { Tonnes } from '@/components/data/tonnes'
import type { Entry } from '@/lib/api/types'
import { useFormat } from '@/lib/format/use-format'

interface EntryRowProps {
  entry: Entry
  showsFacility?: boolean
  showsMonth?: boolean
  isPressable?: boolean
}

export function EntryRow({
  entry,
  showsFacility = true,
  showsMonth = true,
  isPressable = true,
}: EntryRowProps): ReactElement {
  const { formatQuantity } = useFormat()
  const details = [
    showsFacility && entry.facilityName,
    showsMonth && `${getShortMonthName(entry.month)} ${entry.year}`,
    formatQuantity(entry.quantity, entry.unit),
    entry.isEstimated && 'Estimated',
  ]
  return (
    <ListRow
      leading={<CategoryTile category={entry.category} />}
      title={entry.factorName}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<Tonnes co2eKg={entry.co2eKg} />}
      onPress={() => isPressable && router.push(`/entries/${entry.id}`)}
    />
  )
}
