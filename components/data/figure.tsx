import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Text, type TextProps } from '../ui/text'

const MAX_HERO_LENGTH = 10
const MAX_FIGURE_LENGTH = 13

/** A longer number gets a smaller size, so that it fits a 320-point screen. */
function getVariant(length: number, isHero: boolean): TextProps['variant'] {
  if (length > MAX_FIGURE_LENGTH) return 'tabTitle'
  return isHero && length <= MAX_HERO_LENGTH ? 'hero' : 'figure'
}

interface FigureProps {
  /** Already formatted. */
  value: string
  unit: string
  /** The dashboard's size and colours, on the brand header. */
  isHero?: boolean
}

/** A headline number with its unit. */
export function Figure({ value, unit, isHero = false }: FigureProps): ReactElement {
  return (
    <View accessible className="shrink flex-row flex-wrap items-baseline gap-x-2">
      <Text
        variant={getVariant(value.length, isHero)}
        color={isHero ? 'on-brand' : 'foreground'}
        className="shrink"
      >
        {value}
      </Text>
      <Text color={isHero ? 'on-brand-muted' : 'muted'}>{unit}</Text>
    </View>
  )
}
