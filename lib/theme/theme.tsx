import type { Scope } from '@scopebook/emissions'
import { vars } from 'nativewind'
import { createContext, use, type PropsWithChildren, type ReactElement } from 'react'
import { useColorScheme, View } from 'react-native'
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './tokens'

const LIGHT_VARIABLES = vars(LIGHT_COLORS)
const DARK_VARIABLES = vars(DARK_COLORS)

/** One subscription to the system's scheme, so that classes and colour props change together. */
const IsDarkContext = createContext(false)

export function useIsDark(): boolean {
  return use(IsDarkContext)
}

/** For props that take a colour value. Views use classes such as `bg-card`. */
export function useColors(): Colors {
  return useIsDark() ? DARK_COLORS : LIGHT_COLORS
}

export function getScopeColorName(scope: Scope): `scope-${Scope}` {
  return `scope-${scope}`
}

/** Defines the colours for its subtree: once at the root, and again inside each `Modal`. */
export function ThemeRoot({ children }: PropsWithChildren): ReactElement {
  const isDark = useColorScheme() === 'dark'
  return (
    <IsDarkContext value={isDark}>
      <View className="flex-1" style={isDark ? DARK_VARIABLES : LIGHT_VARIABLES}>
        {children}
      </View>
    </IsDarkContext>
  )
}
