import {
  calculateCo2ePerUnit,
  UNIT_DETAILS,
  type FactorMatch,
  type FactorSource,
  type GwpSetId,
} from '@scopebook/emissions'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { ListRow } from '@/components/data/list-row'
import { Text } from '@/components/ui/text'
import { useFormat } from '@/lib/format/use-format'
import { getGwpSet } from './factor-catalogue'
import { describeCategory, describeOrigin } from './factor-text'

const RATE_DIGIT_COUNT = 4

interface FactorRowProps {
  match: FactorMatch
  sourcesById: Map<string, FactorSource>
  gwpSetId: GwpSetId
  /** For a list of several categories, where one name can occur in each. */
  showsCategory?: boolean
  /** Makes the row one option of a radio group. */
  isChecked?: boolean
  onPress: () => void
}

export function FactorRow({
  match,
  sourcesById,
  gwpSetId,
  showsCategory = false,
  isChecked,
  onPress,
}: FactorRowProps): ReactElement {
  const { formatSignificant } = useFormat()
  const { factor } = match
  const origin = describeOrigin(match, sourcesById)
  const rate = calculateCo2ePerUnit(factor, getGwpSet(gwpSetId))
  const { symbol } = UNIT_DETAILS[factor.activityUnit]

  return (
    <ListRow
      title={factor.name}
      subtitle={showsCategory ? `${describeCategory(factor.category)}\n${origin}` : origin}
      trailing={
        <View className="max-w-[36%] items-end">
          <Text weight="semibold">{formatSignificant(rate, RATE_DIGIT_COUNT)}</Text>
          <Text variant="caption" color="muted" className="text-right">
            {`kg\u00a0CO₂e /\u00a0${symbol}`}
          </Text>
        </View>
      }
      isChecked={isChecked}
      onPress={onPress}
    />
  )
}
