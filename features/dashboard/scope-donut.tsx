import type { PropsWithChildren, ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'
import type { Schemas } from '@/lib/api/types'
import { getScopeColorName, useColors } from '@/lib/theme/theme'

const SIZE = 116
const THICKNESS = 14
const CENTER = SIZE / 2
const RADIUS = CENTER - THICKNESS / 2
const CIRCUMFERENCE = 2 * Math.PI * RADIUS
const GAP_LENGTH = 3
const MIN_ARC_LENGTH = 1

type ScopeTotal = Schemas['Dashboard']['scopes'][number]

function sumCo2eKg(scopes: ScopeTotal[]): number {
  return scopes.reduce((sum, { co2eKg }) => sum + co2eKg, 0)
}

/** Offsets and lengths are measured along the ring, clockwise from its top. */
function listArcs(scopes: ScopeTotal[]) {
  const emitting = scopes.filter(({ co2eKg }) => co2eKg > 0)
  const lengthPerKg = CIRCUMFERENCE / sumCo2eKg(emitting)
  const gapLength = emitting.length > 1 ? GAP_LENGTH : 0
  return emitting.map(({ scope, co2eKg }, index) => ({
    scope,
    offset: sumCo2eKg(emitting.slice(0, index)) * lengthPerKg + gapLength / 2,
    length: Math.max(co2eKg * lengthPerKg - gapLength, MIN_ARC_LENGTH),
  }))
}

/** `children` are shown in the ring's centre. */
export function ScopeDonut({
  scopes,
  children,
}: PropsWithChildren<{ scopes: ScopeTotal[] }>): ReactElement {
  const colors = useColors()
  const arcs = listArcs(scopes)
  const ring = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: THICKNESS }
  return (
    <View>
      <Svg aria-hidden width={SIZE} height={SIZE}>
        {arcs.length === 0 && <Circle {...ring} stroke={colors.surface} />}
        {arcs.map(({ scope, offset, length }) => (
          <Circle
            key={scope}
            {...ring}
            stroke={colors[getScopeColorName(scope)]}
            strokeDasharray={[length, CIRCUMFERENCE]}
            transform={`rotate(${(offset / CIRCUMFERENCE) * 360 - 90} ${CENTER} ${CENTER})`}
          />
        ))}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">{children}</View>
    </View>
  )
}
