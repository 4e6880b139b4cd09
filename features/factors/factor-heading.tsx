import type { EmissionFactor } from '@scopebook/emissions'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { CategoryTile } from '@/components/data/icon-tile'
import { Text } from '@/components/ui/text'
import { describeCategory } from './factor-text'

export function FactorHeading({ factor }: { factor: EmissionFactor }): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <CategoryTile category={factor.category} />
      <View className="flex-1">
        <Text weight="semibold">{factor.name}</Text>
        <Text variant="caption" color="muted">
          {describeCategory(factor.category)}
        </Text>
      </View>
    </View>
  )
}
