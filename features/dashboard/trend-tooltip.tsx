import { formatYearMonth, getShortMonthName } from '@scopebook/emissions'
import type { ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useFormat } from '@/lib/format/use-format'
import type { TrendMonth } from './trend-data'
import { PLOT_HEIGHT, PLOT_TOP } from './trend-lines'

const MAX_FONT_SCALE = 1.3

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: PLOT_TOP,
    height: PLOT_HEIGHT,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
})

interface TrendTooltipProps {
  month: TrendMonth
  previousPeriodLabel: string | undefined
  /** The month's position across the plot, from 0 to 1. */
  horizontalFraction: number
  /** The edge of the plot that the month's point leaves free. */
  placement: 'top' | 'bottom'
  onPress: () => void
}

/** Floats over the plot, on the selected month's guide line. */
export function TrendTooltip({
  month,
  previousPeriodLabel,
  horizontalFraction,
  placement,
  onPress,
}: TrendTooltipProps): ReactElement {
  const { formatTonnes } = useFormat()
  const valueText = month.co2eKg === null ? 'No entries' : `${formatTonnes(month.co2eKg)} t`
  const previousText =
    month.previousCo2eKg === null
      ? null
      : `${formatTonnes(month.previousCo2eKg)} t in ${previousPeriodLabel}`
  const textProps = {
    variant: 'caption',
    color: 'background',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const

  return (
    <View style={[styles.overlay, { alignItems: placement === 'top' ? 'flex-start' : 'flex-end' }]}>
      {/* The two spacers share the free width, which keeps the tooltip inside the plot. */}
      <View style={{ flexGrow: horizontalFraction }} />
      <Pressable
        role="button"
        aria-label={[formatYearMonth(month), valueText, previousText].filter(Boolean).join(' · ')}
        accessibilityHint="Opens the month’s entries"
        onPress={onPress}
        className="min-h-11 shrink justify-center py-0.5 active:opacity-70"
      >
        <View className="flex-row items-center gap-1 rounded-lg bg-foreground py-1 pl-2.5 pr-1.5">
          <View className="shrink">
            <Text {...textProps} weight="semibold">
              {`${getShortMonthName(month.month)} · ${valueText}`}
            </Text>
            {previousText !== null && <Text {...textProps}>{previousText}</Text>}
          </View>
          <Icon name="chevron-forward" size={14} color="background" />
        </View>
      </Pressable>
      <View style={{ flexGrow: 1 - horizontalFraction }} />
    </View>
  )
}
