import { CATEGORY_DETAILS } from '@scopebook/emissions'
import { router } from 'expo-router'
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { CategoryTile } from '@/components/data/icon-tile'
import { ScopeBar } from '@/components/data/scope-bar'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Chip } from '@/components/ui/chip'
import { Text } from '@/components/ui/text'
import { getKgPerM2 } from '@/features/facilities/facility-format'
import { useFormat } from '@/lib/format/use-format'
import { getScopeColorName, useColors } from '@/lib/theme/theme'
import type { DashboardCardProps } from './card-props'

const MAX_ROW_COUNT = 5

function getFraction(value: number, largestValue = 0): number {
  return largestValue > 0 ? value / largestValue : 0
}

interface BarRowProps extends PropsWithChildren {
  label: string
  value: string
  leading?: ReactNode
  onPress: () => void
}

function BarRow({ label, value, leading, onPress, children }: BarRowProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-3 py-1.5 active:opacity-60"
    >
      {leading}
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-end gap-3">
          <Text variant="small" numberOfLines={2} className="flex-1">
            {label}
          </Text>
          <Text variant="small" weight="semibold" className="shrink-0">
            {value}
          </Text>
        </View>
        {children}
      </View>
    </Pressable>
  )
}

export function TopSourcesCard({ dashboard, onOpenEntries }: DashboardCardProps): ReactElement {
  const colors = useColors()
  const { formatTonnes } = useFormat()
  const categories = dashboard.categories.slice(0, MAX_ROW_COUNT)
  return (
    <Card title="Top sources">
      <View className="-my-1.5">
        {categories.map(({ category, co2eKg }) => (
          <BarRow
            key={category}
            leading={<CategoryTile category={category} />}
            label={CATEGORY_DETAILS[category].label}
            value={`${formatTonnes(co2eKg)} t`}
            onPress={() => onOpenEntries({ category })}
          >
            <View
              className="h-2 min-w-2 rounded-full"
              style={{
                width: `${getFraction(co2eKg, categories[0]?.co2eKg) * 100}%`,
                backgroundColor: colors[getScopeColorName(CATEGORY_DETAILS[category].scope)],
              }}
            />
          </BarRow>
        ))}
      </View>
    </Card>
  )
}

export function FacilitiesCard({ dashboard, onOpenEntries }: DashboardCardProps): ReactElement {
  const { formatTonnes, formatKilograms, formatCount } = useFormat()
  const [isPerArea, setIsPerArea] = useState(false)
  const ranking = dashboard.facilities
    .flatMap((facility) => {
      const value = isPerArea ? getKgPerM2(facility) : facility.co2eKg
      return value === null ? [] : [{ ...facility, value }]
    })
    .sort((first, second) => second.value - first.value)
  const excludedCount = dashboard.facilities.length - ranking.length
  const modeChips = (
    <View role="radiogroup" aria-label="Compare by" className="-my-2 flex-row gap-2">
      <Chip label="Total" isChecked={!isPerArea} onPress={() => setIsPerArea(false)} />
      <Chip label="Per m²" isChecked={isPerArea} onPress={() => setIsPerArea(true)} />
    </View>
  )

  return (
    <Card title="Facilities" accessory={modeChips}>
      <View>
        {ranking.slice(0, MAX_ROW_COUNT).map(({ id, name, value, totalsByScope }) => (
          <BarRow
            key={id}
            label={name}
            value={isPerArea ? `${formatKilograms(value)} kg/m²` : `${formatTonnes(value)} t`}
            onPress={() => onOpenEntries({ facilityId: id })}
          >
            <ScopeBar
              totalsByScope={totalsByScope}
              fraction={getFraction(value, ranking[0]?.value)}
            />
          </BarRow>
        ))}
      </View>
      {excludedCount > 0 && (
        <Text variant="caption" color="muted">
          {`Not shown: ${formatCount(excludedCount, 'facility', 'facilities')} without a floor area.`}
        </Text>
      )}
      {ranking.length > MAX_ROW_COUNT && (
        <Button
          variant="link"
          label="See all facilities"
          className="-my-2"
          onPress={() => router.navigate('/facilities')}
        />
      )}
    </Card>
  )
}
