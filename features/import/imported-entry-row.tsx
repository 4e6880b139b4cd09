import { getShortMonthName } from '@scopebook/emissions'
import type { ReactElement } from 'react'
import { CategoryTile } from '@/components/data/icon-tile'
import { ListRow } from '@/components/data/list-row'
import { Text } from '@/components/ui/text'
import { useFormat } from '@/lib/format/use-format'
import type { Preview } from './import-types'

export function ImportedEntryRow({
  entry,
  onPress,
}: {
  entry: Omit<Preview['entries'][number], 'row'>
  onPress?: () => void
}): ReactElement {
  const { formatQuantity, formatTonnes } = useFormat()
  const month = `${getShortMonthName(entry.month)} ${entry.year}`
  return (
    <ListRow
      title={entry.factorName}
      subtitle={[month, formatQuantity(entry.quantity, entry.unit), entry.facilityName].join(' · ')}
      leading={<CategoryTile category={entry.category} />}
      trailing={<Text weight="semibold">{`${formatTonnes(entry.co2eKg)} t`}</Text>}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  )
}
