import Ionicons from '@expo/vector-icons/Ionicons'
import type { ReactElement } from 'react'
import { useColors } from '@/lib/theme/theme'
import type { ColorName } from '@/lib/theme/tokens'

export type IconName = keyof typeof Ionicons.glyphMap

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'foreground' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />
}
