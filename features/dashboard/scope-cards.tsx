import { SCOPE_DETAILS } from '@scopebook/emissions'
import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { ScopeDot } from '@/components/data/scope-bar'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { useFormat } from '@/lib/format/use-format'
import type { DashboardCardProps } from './card-props'
import { ScopeDonut } from './scope-donut'

export function ScopeSplitCard({ dashboard, onOpenEntries }: DashboardCardProps): ReactElement {
  const { formatTonnes, formatExact } = useFormat()
  return (
    <Card title="By scope">
      <View className="flex-row flex-wrap items-center justify-center gap-x-4 gap-y-2">
        <ScopeDonut scopes={dashboard.scopes}>
          <Pressable
            role="button"
            onPress={() => onOpenEntries({})}
            className="h-20 w-20 items-center justify-center active:opacity-60"
          >
            <Text variant="section" allowFontScaling={false}>
              {formatExact(dashboard.entryCount)}
            </Text>
            <Text variant="caption" color="muted" allowFontScaling={false}>
              {dashboard.entryCount === 1 ? 'entry' : 'entries'}
            </Text>
          </Pressable>
        </ScopeDonut>
        <View className="grow basis-44">
          {dashboard.scopes.map(({ scope, co2eKg, percent }) => (
            <Pressable
              key={scope}
              role="button"
              onPress={() => onOpenEntries({ scope })}
              className="min-h-11 justify-center py-0.5 active:opacity-60"
            >
              <View className="flex-row items-center gap-2">
                <ScopeDot scope={scope} />
                <Text variant="small" weight="semibold" className="flex-1">
                  {SCOPE_DETAILS[scope].label}
                </Text>
                <Text variant="small" weight="semibold">
                  {percent === null ? '—' : `${percent}%`}
                </Text>
              </View>
              <View className="flex-row flex-wrap gap-x-2 pl-4">
                <Text variant="caption" color="muted">
                  {SCOPE_DETAILS[scope].summary}
                </Text>
                <Text
                  variant="caption"
                  color="muted"
                  className="ml-auto"
                >{`${formatTonnes(co2eKg)} t`}</Text>
              </View>
            </Pressable>
          ))}
        </View>
      </View>
    </Card>
  )
}

export function Scope2Card({ dashboard, onOpenEntries }: DashboardCardProps): ReactElement | null {
  const { formatTonnes } = useFormat()
  const { locationCo2eKg, marketCo2eKg } = dashboard.scope2
  if (locationCo2eKg === 0 && marketCo2eKg === 0) return null

  const methods = [
    { label: 'Location-based', basis: 'Grid averages', co2eKg: locationCo2eKg },
    { label: 'Market-based', basis: 'Your contracts', co2eKg: marketCo2eKg },
  ]
  return (
    <Card title="Scope 2, by method">
      <View className="flex-row flex-wrap gap-2">
        {methods.map(({ label, basis, co2eKg }) => (
          <Pressable
            key={label}
            role="button"
            onPress={() => onOpenEntries({ scope: 2 })}
            className="min-w-[45%] grow rounded-xl bg-scope-2-surface p-3 active:opacity-70"
          >
            <Text variant="caption" weight="medium">
              {label}
            </Text>
            <Text variant="section">{`${formatTonnes(co2eKg)} t`}</Text>
            <Text variant="caption" color="muted">
              {basis}
            </Text>
          </Pressable>
        ))}
      </View>
      <Text variant="caption" color="muted">
        Your total counts only the location-based figure.
      </Text>
    </Card>
  )
}
