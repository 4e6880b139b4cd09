import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useColors } from '@/lib/theme/theme'
import { Button } from './button'
import { Icon, type IconName } from './icon'
import { Text } from './text'
import { TONE_COLORS, type Tone } from './tones'

interface NoticeProps {
  message: string
  /** A bold lead-in on the same line. */
  title?: string
  tone?: Tone
  icon?: IconName
  action?: { label: string; onPress: () => void }
}

export function Notice({
  message,
  title,
  tone = 'neutral',
  icon,
  action,
}: NoticeProps): ReactElement {
  const { color, surface } = TONE_COLORS[tone]
  const textColor = tone === 'neutral' ? 'foreground' : color
  const isProblem = tone === 'danger' || tone === 'warning'
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className="flex-row items-center gap-2.5 rounded-xl px-3"
      style={{ backgroundColor: useColors()[surface] }}
    >
      <Icon
        name={icon ?? (isProblem ? 'alert-circle-outline' : 'information-circle-outline')}
        color={textColor}
      />
      <Text variant="small" color={textColor} className="flex-1 py-2.5">
        {title !== undefined && (
          <Text variant="small" weight="semibold" color={textColor}>{`${title} `}</Text>
        )}
        {message}
      </Text>
      {action && <Button variant="link" {...action} />}
    </View>
  )
}
