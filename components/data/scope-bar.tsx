import { SCOPE_DETAILS, SCOPES, type Scope } from '@scopebook/emissions'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { Schemas } from '@/lib/api/types'
import { useFormat } from '@/lib/format/use-format'
import { getScopeColorName, useColors } from '@/lib/theme/theme'

export function ScopeDot({ scope }: { scope: Scope }): ReactElement {
  const backgroundColor = useColors()[getScopeColorName(scope)]
  return <View className="h-2 w-2 rounded-full" style={{ backgroundColor }} />
}

interface ScopeBarProps {
  totalsByScope: Schemas['TotalsByScope']
  /** The bar's length as a share of the available width. */
  fraction?: number
}

/** One bar, split into the three scopes. */
export function ScopeBar({ totalsByScope, fraction = 1 }: ScopeBarProps): ReactElement {
  const colors = useColors()
  const { formatTonnes } = useFormat()
  const segments = SCOPES.map((scope) => ({ scope, co2eKg: totalsByScope[`s${scope}`] }))
  const largestKg = Math.max(...segments.map(({ co2eKg }) => co2eKg))
  const summary = segments
    .map(({ scope, co2eKg }) => `${SCOPE_DETAILS[scope].label}: ${formatTonnes(co2eKg)} tonnes`)
    .join(', ')

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      className="h-2 min-w-2 flex-row gap-0.5 overflow-hidden rounded-full"
      style={{ width: `${fraction * 100}%` }}
    >
      {segments
        .filter(({ co2eKg }) => co2eKg > 0)
        .map(({ scope, co2eKg }) => (
          <View
            key={scope}
            style={{ flex: co2eKg / largestKg, backgroundColor: colors[getScopeColorName(scope)] }}
          />
        ))}
    </View>
  )
}
