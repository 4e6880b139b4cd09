import { getMonthName, getShortMonthName } from '@scopebook/emissions'
import { clsx } from 'clsx'
import { useState, type ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import Svg, { Line } from 'react-native-svg'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { useFormat } from '@/lib/format/use-format'
import { useColors } from '@/lib/theme/theme'
import type { DashboardCardProps } from './card-props'
import { calculateAxis, summarizeTrend, type Axis, type TrendMonth } from './trend-data'
import { PLOT_HEIGHT, PLOT_TOP, TrendLines } from './trend-lines'
import { TrendTooltip } from './trend-tooltip'

const POINT_SIZE = 9
const TICK_LABEL_HEIGHT = 17
/** A point above this share of the axis leaves room for the tooltip below it. */
const MIN_FRACTION_ABOVE_TOOLTIP = 0.42

function toOffsetY(co2eKg: number, axis: Axis): number {
  return PLOT_TOP + PLOT_HEIGHT * (1 - co2eKg / axis.maxKg)
}

function LegendItem({ label, isDashed = false }: { label: string; isDashed?: boolean }) {
  const colors = useColors()
  return (
    <View className="flex-row items-center gap-1">
      <Svg width={14} height={4}>
        <Line
          x2={14}
          y1={2}
          y2={2}
          stroke={isDashed ? colors.muted : colors.primary}
          strokeWidth={isDashed ? 1.25 : 2.5}
          strokeDasharray={isDashed ? [3, 2.5] : undefined}
        />
      </Svg>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </View>
  )
}

function AxisLabels({ axis }: { axis: Axis }) {
  const { formatExact } = useFormat()
  return (
    <View
      aria-hidden
      className="flex-col-reverse items-end justify-between"
      style={{
        height: PLOT_HEIGHT + TICK_LABEL_HEIGHT,
        marginTop: PLOT_TOP - TICK_LABEL_HEIGHT / 2,
      }}
    >
      {axis.ticks.map((tick) => (
        <Text key={tick} variant="caption" color="muted" allowFontScaling={false}>
          {tick === axis.ticks.at(-1)
            ? `${formatExact(tick)} ${axis.unitSymbol}`
            : formatExact(tick)}
        </Text>
      ))}
    </View>
  )
}

interface MonthColumnProps {
  month: TrendMonth
  axis: Axis
  isSelected: boolean
  onPress: () => void
}

function MonthColumn({ month, axis, isSelected, onPress }: MonthColumnProps) {
  const { formatTonnes } = useFormat()
  const { co2eKg, previousCo2eKg } = month
  const valueText = co2eKg === null ? 'no entries' : `${formatTonnes(co2eKg)} tonnes`
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${getMonthName(month.month)}: ${valueText}`}
      onPress={onPress}
      className="flex-1 items-center"
      style={{ paddingTop: PLOT_TOP + PLOT_HEIGHT + 8 }}
    >
      {isSelected && (
        <View
          className="absolute w-px bg-primary opacity-40"
          style={{ top: PLOT_TOP, height: PLOT_HEIGHT }}
        />
      )}
      {previousCo2eKg !== null && (
        <View
          className="absolute h-[3px] w-[3px] rounded-full bg-muted"
          style={{ top: toOffsetY(previousCo2eKg, axis) - 1.5 }}
        />
      )}
      {co2eKg !== null && (
        <View
          className={clsx(
            'absolute rounded-full border-2 border-primary',
            isSelected ? 'bg-primary' : 'bg-card',
          )}
          style={{
            top: toOffsetY(co2eKg, axis) - POINT_SIZE / 2,
            width: POINT_SIZE,
            height: POINT_SIZE,
          }}
        />
      )}
      <Text
        variant="caption"
        weight={isSelected ? 'semibold' : 'regular'}
        color={isSelected ? 'primary' : 'muted'}
        allowFontScaling={false}
      >
        {getShortMonthName(month.month).charAt(0)}
      </Text>
    </Pressable>
  )
}

export function TrendCard({
  dashboard: { months, previousPeriod },
  periodLabel,
  onOpenEntries,
}: DashboardCardProps & { periodLabel: string }): ReactElement {
  const format = useFormat()
  const [plotWidth, setPlotWidth] = useState(0)
  const [selectedMonth, setSelectedMonth] = useState<number>()
  const selected =
    months.find(({ month }) => month === selectedMonth) ??
    months.filter(({ co2eKg }) => co2eKg !== null).at(-1)
  const axis = calculateAxis(
    Math.max(...months.flatMap(({ co2eKg, previousCo2eKg }) => [co2eKg ?? 0, previousCo2eKg ?? 0])),
  )
  const hasPreviousValues = months.some(({ previousCo2eKg }) => previousCo2eKg !== null)
  const legend = (
    <View className="flex-row gap-3">
      <LegendItem label={periodLabel} />
      {previousPeriod && hasPreviousValues && <LegendItem isDashed label={previousPeriod.label} />}
    </View>
  )

  return (
    <Card title="Monthly trend" accessory={legend}>
      <View className="flex-row gap-2">
        <AxisLabels axis={axis} />
        <View
          className="flex-1"
          onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
        >
          <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
            {plotWidth > 0 && <TrendLines months={months} maxKg={axis.maxKg} width={plotWidth} />}
          </View>
          <View role="radiogroup" aria-label="Emissions by month" className="flex-row">
            {months.map((month) => (
              <MonthColumn
                key={month.month}
                month={month}
                axis={axis}
                isSelected={month === selected}
                onPress={() => setSelectedMonth(month.month)}
              />
            ))}
          </View>
          {selected && (
            <TrendTooltip
              month={selected}
              previousPeriodLabel={previousPeriod?.label}
              horizontalFraction={(months.indexOf(selected) + 0.5) / months.length}
              placement={
                (selected.co2eKg ?? 0) > axis.maxKg * MIN_FRACTION_ABOVE_TOOLTIP ? 'bottom' : 'top'
              }
              onPress={() => onOpenEntries({ month: selected.month })}
            />
          )}
        </View>
      </View>
      <Text variant="caption" color="muted">
        {summarizeTrend(months, format)}
      </Text>
    </Card>
  )
}
