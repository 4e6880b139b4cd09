import type { PropsWithChildren, ReactElement } from 'react'
import { View } from 'react-native'
import { useColors } from '@/lib/theme/theme'
import { Card } from '../ui/card'
import { Icon, type IconName } from '../ui/icon'
import { Text } from '../ui/text'
import { TONE_COLORS, type Tone } from '../ui/tones'

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName
  title: string
  message: string
  tone?: Tone
}

/** `children` are the buttons for what to do next. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  children,
}: EmptyStateProps): ReactElement {
  const { color, surface } = TONE_COLORS[tone]
  const backgroundColor = useColors()[surface]
  return (
    <Card>
      <View className="gap-2 px-2 py-4">
        <View
          className="mb-2 h-[88px] w-[88px] items-center justify-center self-center rounded-full"
          style={{ backgroundColor }}
        >
          <Icon name={icon} size={40} color={color} />
        </View>
        <Text variant="title" role="heading" className="text-center">
          {title}
        </Text>
        <Text variant="small" color="muted" className="text-center">
          {message}
        </Text>
        {children ? <View className="mt-3 gap-2">{children}</View> : null}
      </View>
    </Card>
  )
}
