import type { ReactElement } from 'react'
import { LineChart } from 'react-native-gifted-charts/dist/LineChart'
import { useColors } from '@/lib/theme/theme'
import { AXIS_SECTION_COUNT, listValueRanges, type TrendMonth } from './trend-data'

export const PLOT_HEIGHT = 132
export const PLOT_TOP = 10

interface TrendLinesProps {
  months: TrendMonth[]
  maxKg: number
  width: number
}

/** The rules, both lines and the shaded area. Each month is centred in a column of equal width. */
export function TrendLines({ months, maxKg, width }: TrendLinesProps): ReactElement {
  const colors = useColors()
  const columnWidth = width / months.length

  // One series per run of months, since the library shades a missing value as if it were 0.
  function listSeries(values: (number | null)[]) {
    const data = values.map((value) => ({ value: ((value ?? 0) / maxKg) * PLOT_HEIGHT }))
    return listValueRanges(values).map((range) => ({ ...range, data, hideDataPoints: true }))
  }

  const previousSeries = listSeries(months.map((month) => month.previousCo2eKg)).map((series) => ({
    ...series,
    color: colors.muted,
    thickness: 1.25,
    strokeDashArray: [3, 4],
    startOpacity: 0,
    endOpacity: 0,
  }))
  const currentSeries = listSeries(months.map((month) => month.co2eKg)).map((series) => ({
    ...series,
    color: colors.primary,
    thickness: 2.5,
    startFillColor: colors.primary,
    endFillColor: colors.primary,
    startOpacity: 0.2,
    endOpacity: 0.04,
  }))

  return (
    <LineChart
      areaChart
      dataSet={[...previousSeries, ...currentSeries]}
      width={width}
      height={PLOT_HEIGHT}
      yAxisExtraHeight={PLOT_TOP}
      maxValue={PLOT_HEIGHT}
      noOfSections={AXIS_SECTION_COUNT}
      spacing={columnWidth}
      initialSpacing={columnWidth / 2}
      endSpacing={0}
      disableScroll
      hideYAxisText
      yAxisLabelWidth={0}
      yAxisThickness={0}
      xAxisColor={colors.border}
      rulesType="solid"
      rulesColor={colors.border}
    />
  )
}
