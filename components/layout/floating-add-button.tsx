import type { ReactElement } from 'react'
import { Pressable } from 'react-native'
import { SHADOWS } from '@/lib/theme/tokens'
import { Icon } from '../ui/icon'

export function FloatingAddButton({
  label,
  onPress,
}: {
  label: string
  onPress: () => void
}): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="absolute bottom-4 right-4 h-14 w-14 items-center justify-center rounded-full bg-primary active:opacity-80"
      style={SHADOWS.floating}
    >
      <Icon name="add" size={28} color="on-primary" />
    </Pressable>
  )
}
