import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useColors } from '@/lib/theme/theme'
import { Text } from './text'
import { TONE_COLORS, type Tone } from './tones'

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactElement {
  const { color, surface } = TONE_COLORS[tone]
  return (
    <View className="rounded-full px-2.5 py-0.5" style={{ backgroundColor: useColors()[surface] }}>
      <Text variant="caption" weight="semibold" color={color}>
        {label}
      </Text>
    </View>
  )
}
