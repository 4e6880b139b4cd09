import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Text } from '../ui/text'

const MAX_HERO_LENGTH = 10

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
        variant={isHero && value.length <= MAX_HERO_LENGTH ? 'hero' : 'figure'}
        color={isHero ? 'on-brand' : 'foreground'}
        className="shrink"
      >
        {value}
      </Text>
      <Text color={isHero ? 'on-brand-muted' : 'muted'}>{unit}</Text>
    </View>
  )
}
