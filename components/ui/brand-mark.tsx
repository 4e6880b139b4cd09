import type { ReactElement } from 'react'
import Svg, { Circle, Path } from 'react-native-svg'
import { useColors } from '@/lib/theme/theme'

/** Two open arcs around a dot, for the three scopes. Drawn on the brand colour. */
export function BrandMark({ size }: { size: number }): ReactElement {
  const colors = useColors()
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 64 64"
      fill="none"
      strokeWidth={6}
      strokeLinecap="round"
    >
      <Path d="M32 5A27 27 0 1 1 5 32" stroke={colors['on-brand']} />
      <Path d="M32 17A15 15 0 1 1 19 39.5" stroke={colors.mint} />
      <Circle cx={32} cy={32} r={5} fill={colors['on-brand']} />
    </Svg>
  )
}
