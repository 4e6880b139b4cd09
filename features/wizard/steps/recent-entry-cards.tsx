import { getShortMonthName } from '@scopebook/emissions'
import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { CategoryTile } from '@/components/data/icon-tile'
import { Section } from '@/components/layout/section'
import { ChipRow } from '@/components/ui/chip'
import { Text } from '@/components/ui/text'
import { useFormat } from '@/lib/format/use-format'
import { applyRecentEntry, listRecentSeries, type RecentEntry } from '../selection'
import type { Wizard } from '../use-wizard'

const MAX_CARD_COUNT = 20

function RecentEntryCard({ recent, onPress }: { recent: RecentEntry; onPress: () => void }) {
  const { formatQuantity } = useFormat()
  const { factorName, facilityName, quantity, unit, month, year } = recent
  const lastAmount = `${getShortMonthName(month)} ${year} · ${formatQuantity(quantity, unit)}`
  return (
    <Pressable
      role="button"
      aria-label={`Repeat ${factorName} at ${facilityName}, last ${lastAmount}`}
      onPress={() => onPress()}
      className="w-64 flex-row items-center gap-3 rounded-2xl border border-border bg-card p-3 active:bg-surface"
    >
      <CategoryTile category={recent.category} />
      <View className="flex-1">
        <Text variant="small" weight="medium" numberOfLines={2}>
          {factorName}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {facilityName}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {lastAmount}
        </Text>
      </View>
    </Pressable>
  )
}

interface RecentEntryCardsProps {
  wizard: Wizard
  /** Limits the cards to this facility's entries. */
  facilityId?: string
}

export function RecentEntryCards({
  wizard,
  facilityId,
}: RecentEntryCardsProps): ReactElement | null {
  const { values, data } = wizard
  const repeats = listRecentSeries(data, facilityId)
    .slice(0, MAX_CARD_COUNT)
    .flatMap((recent) => {
      const repeatedValues = applyRecentEntry(values, recent, data)
      return repeatedValues ? [{ recent, repeatedValues }] : []
    })
  if (repeats.length === 0) return null

  return (
    <Section title="Repeat a recent entry">
      <ChipRow>
        {repeats.map(({ recent, repeatedValues }) => (
          <RecentEntryCard
            key={`${recent.facilityId}/${recent.factorSeriesId}`}
            recent={recent}
            onPress={() => wizard.choose(repeatedValues, 'amount')}
          />
        ))}
      </ChipRow>
    </Section>
  )
}
