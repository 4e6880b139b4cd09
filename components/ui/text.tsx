import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { useColors } from '@/lib/theme/theme'
import { FONT_FAMILIES, type ColorName } from '@/lib/theme/tokens'

type Weight = keyof typeof FONT_FAMILIES

const VARIANTS = {
  hero: { fontSize: 42, lineHeight: 50, weight: 'semibold', maxScale: 1.2 },
  figure: { fontSize: 34, lineHeight: 42, weight: 'semibold', maxScale: 1.3 },
  tabTitle: { fontSize: 26, lineHeight: 34, weight: 'semibold', maxScale: 1.5 },
  title: { fontSize: 18, lineHeight: 24, weight: 'semibold', maxScale: 1.6 },
  section: { fontSize: 16, lineHeight: 22, weight: 'semibold', maxScale: 2 },
  body: { fontSize: 15, lineHeight: 21, weight: 'regular', maxScale: 2 },
  small: { fontSize: 14, lineHeight: 20, weight: 'regular', maxScale: 2 },
  caption: { fontSize: 12, lineHeight: 17, weight: 'regular', maxScale: 2 },
} as const

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS
  weight?: Weight
  color?: ColorName
}

/** Size, weight and colour come from props; `className` is for layout. */
export function Text({
  variant = 'body',
  weight,
  color = 'foreground',
  style,
  ...props
}: TextProps): ReactElement {
  const { fontSize, lineHeight, maxScale, weight: defaultWeight } = VARIANTS[variant]
  const fontFamily = FONT_FAMILIES[weight ?? defaultWeight]
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        {
          fontSize,
          lineHeight,
          fontFamily,
          color: useColors()[color],
          fontVariant: ['tabular-nums'],
        },
        style,
      ]}
      {...props}
    />
  )
}
