import type { Scope } from '@scopebook/emissions'
import { vars } from 'nativewind'
import type { PropsWithChildren, ReactElement } from 'react'
import { useColorScheme, View } from 'react-native'
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './tokens'

const LIGHT_VARIABLES = vars(LIGHT_COLORS)
const DARK_VARIABLES = vars(DARK_COLORS)

export function useIsDark(): boolean {
  return useColorScheme() === 'dark'
}

/** For props that take a colour value. Views use classes such as `bg-card`. */
export function useColors(): Colors {
  return useIsDark() ? DARK_COLORS : LIGHT_COLORS
}

export function getScopeColorName(scope: Scope): `scope-${Scope}` {
  return `scope-${scope}`
}

/** Defines the colour classes for its subtree: once at the root, and again inside each `Modal`. */
export function ThemeRoot({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="flex-1" style={useIsDark() ? DARK_VARIABLES : LIGHT_VARIABLES}>
      {children}
    </View>
  )
}
