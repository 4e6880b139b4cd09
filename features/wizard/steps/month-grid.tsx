import {
  formatPeriodLabel,
  formatYearMonth,
  getShortMonthName,
  listPeriodMonths,
} from '@scopebook/emissions'
import type { ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { Text } from '@/components/ui/text'
import { FieldFrame } from '@/components/ui/text-field'
import type { Period } from '@/lib/api/types'
import { OptionTile } from './option-tile'

/** Below this width at the user's text size, six columns are narrower than a touch target. */
const MIN_SIX_COLUMN_WIDTH = 340

interface MonthGridProps {
  period: Period
  value: number | null
  error?: string
  onChange: (month: number) => void
}

/** The period's months, in its order. */
export function MonthGrid({ period, value, error, onChange }: MonthGridProps): ReactElement {
  const { width, fontScale } = useWindowDimensions()
  const columnCount = width / fontScale >= MIN_SIX_COLUMN_WIDTH ? 6 : 4
  const months = listPeriodMonths(period)
  const rows = Array.from({ length: Math.ceil(months.length / columnCount) }, (_, rowIndex) =>
    months.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  )

  return (
    <FieldFrame label={`Month in ${formatPeriodLabel(period)}`} error={error}>
      <View role="radiogroup" aria-label="Month" className="gap-1.5">
        {rows.map((row, rowIndex) => (
          <View key={rowIndex} className="flex-row gap-1.5">
            {row.map(({ year, month }) => (
              <OptionTile
                key={month}
                label={formatYearMonth({ year, month })}
                isChecked={month === value}
                isInvalid={error !== undefined}
                className="items-center justify-center"
                onPress={() => onChange(month)}
              >
                <Text
                  variant="small"
                  weight="medium"
                  color={month === value ? 'primary' : 'foreground'}
                >
                  {getShortMonthName(month)}
                </Text>
              </OptionTile>
            ))}
          </View>
        ))}
      </View>
    </FieldFrame>
  )
}
