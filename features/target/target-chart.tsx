import type { TargetYear } from '@scopebook/emissions'
import { Fragment, useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Circle, Line, Polyline, Rect, Text as SvgText } from 'react-native-svg'
import { Text } from '@/components/ui/text'
import { calculateAxis, type Axis } from '@/features/dashboard/trend-data'
import { useFormat } from '@/lib/format/use-format'
import { useColors } from '@/lib/theme/theme'
import { FONT_FAMILIES } from '@/lib/theme/tokens'

const HEIGHT = 190
const PLOT_TOP = 10
const PLOT_BOTTOM = HEIGHT - 24
/** Room for the half of the last year's label that extends past a narrow column. */
const RIGHT_PADDING = 12
const FONT_SIZE = 12
const CHARACTER_WIDTH = 7
const MAX_BAR_WIDTH = 28
const MIN_YEAR_LABEL_SPACING = 38
/** Light enough for the path to show against a bar. */
const BAR_OPACITY = 0.6

function Plot({
  years,
  targetYear,
  axis,
  width,
}: TargetChartProps & { axis: Axis; width: number }) {
  const colors = useColors()
  const { formatExact } = useFormat()
  const ticks = axis.ticks.map((value, index) => ({
    label: formatExact(value),
    co2eKg: (axis.maxKg * index) / (axis.ticks.length - 1),
  }))

  const plotLeft = Math.max(...ticks.map(({ label }) => label.length)) * CHARACTER_WIDTH + 8
  const columnWidth = (width - plotLeft - RIGHT_PADDING) / years.length
  const barWidth = Math.min(columnWidth * 0.7, MAX_BAR_WIDTH)
  const labelInterval = Math.ceil(MIN_YEAR_LABEL_SPACING / columnWidth)
  const getX = (index: number) => plotLeft + (index + 0.5) * columnWidth
  const getY = (co2eKg: number) => PLOT_BOTTOM - (co2eKg / axis.maxKg) * (PLOT_BOTTOM - PLOT_TOP)
  const path = years.map(({ year, pathCo2eKg }, index) => ({
    year,
    x: getX(index),
    y: getY(pathCo2eKg ?? 0),
  }))
  const pathPoints = path.map(({ x, y }) => `${x},${y}`).join(' ')
  const targetPoint = path.find(({ year }) => year === targetYear)
  const labelStyle = { fill: colors.muted, fontSize: FONT_SIZE, fontFamily: FONT_FAMILIES.regular }

  return (
    <Svg width={width} height={HEIGHT}>
      {ticks.map(({ label, co2eKg }) => (
        <Fragment key={label}>
          <Line
            x1={plotLeft}
            x2={width}
            y1={getY(co2eKg)}
            y2={getY(co2eKg)}
            stroke={colors.border}
          />
          <SvgText {...labelStyle} x={plotLeft - 8} y={getY(co2eKg) + 4} textAnchor="end">
            {label}
          </SvgText>
        </Fragment>
      ))}
      {years.map(({ year, actualCo2eKg, isPartial }, index) => (
        <Fragment key={year}>
          {actualCo2eKg !== null && (
            <Rect
              x={getX(index) - barWidth / 2}
              y={getY(actualCo2eKg)}
              width={barWidth}
              height={PLOT_BOTTOM - getY(actualCo2eKg)}
              rx={3}
              fill={isPartial ? colors['primary-surface'] : colors.primary}
              fillOpacity={isPartial ? 1 : BAR_OPACITY}
              stroke={isPartial ? colors.primary : 'none'}
            />
          )}
          {(targetYear - year) % labelInterval === 0 && (
            <SvgText {...labelStyle} x={getX(index)} y={HEIGHT - 5} textAnchor="middle">
              {year}
            </SvgText>
          )}
        </Fragment>
      ))}
      <Polyline
        points={pathPoints}
        fill="none"
        stroke={colors.foreground}
        strokeWidth={1.5}
        strokeDasharray="5 4"
      />
      {targetPoint && (
        <Circle
          cx={targetPoint.x}
          cy={targetPoint.y}
          r={4.5}
          fill={colors.card}
          stroke={colors.foreground}
          strokeWidth={2}
        />
      )}
    </Svg>
  )
}

function LegendItem({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="flex-row items-center gap-1.5">
      {children}
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </View>
  )
}

interface TargetChartProps {
  /** The base year must have emissions. */
  years: TargetYear[]
  targetYear: number
}

/** Actual years as bars against the dashed path. Hidden from screen readers: pair it with text. */
export function TargetChart(props: TargetChartProps): ReactElement {
  const [width, setWidth] = useState(0)
  const values = props.years.flatMap((year) => [year.actualCo2eKg ?? 0, year.pathCo2eKg ?? 0])
  const axis = calculateAxis(Math.max(...values))
  const hasPartialYear = props.years.some((year) => year.isPartial && year.actualCo2eKg !== null)
  return (
    <View aria-hidden className="gap-2">
      <View
        style={{ height: HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && <Plot {...props} axis={axis} width={width} />}
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-4">
        <LegendItem label={`Actual, ${axis.unitSymbol}CO₂e`}>
          <View className="h-3 w-3 rounded-sm bg-primary" style={{ opacity: BAR_OPACITY }} />
        </LegendItem>
        {hasPartialYear && (
          <LegendItem label="Partial year">
            <View className="h-3 w-3 rounded-sm border border-primary bg-primary-surface" />
          </LegendItem>
        )}
        <LegendItem label="Path">
          <View className="flex-row gap-0.5">
            <View className="h-0.5 w-1.5 bg-foreground" />
            <View className="h-0.5 w-1.5 bg-foreground" />
          </View>
        </LegendItem>
      </View>
    </View>
  )
}
