import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { Text } from './text'

interface SwitchRowProps {
  title: string
  subtitle?: string
  value: boolean
  onChange: (value: boolean) => void
  isDisabled?: boolean
}

/** The whole row is the switch. */
export function SwitchRow({
  title,
  subtitle,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className="min-h-14 flex-row items-center gap-3 px-4 py-3 active:bg-surface"
    >
      <View className="flex-1">
        <Text weight="medium">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      <View
        className={clsx(
          'h-7 w-12 justify-center rounded-full border-2 px-0.5',
          value ? 'items-end border-primary bg-primary' : 'items-start border-muted bg-surface',
          isDisabled && 'opacity-40',
        )}
      >
        <View className={clsx('h-5 w-5 rounded-full', value ? 'bg-on-primary' : 'bg-muted')} />
      </View>
    </Pressable>
  )
}
