import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { ActivityIndicator, Pressable } from 'react-native'
import { useColors } from '@/lib/theme/theme'
import type { ColorName } from '@/lib/theme/tokens'
import { Icon, type IconName } from './icon'
import { Text } from './text'

const VARIANTS = {
  primary: { className: 'bg-primary px-5', color: 'on-primary' },
  secondary: { className: 'border border-border bg-card px-5', color: 'foreground' },
  danger: { className: 'bg-danger px-5', color: 'on-danger' },
  dangerOutline: { className: 'border border-border bg-card px-5', color: 'danger' },
  link: { className: 'px-2', color: 'primary' },
} as const

export interface ButtonProps {
  label: string
  onPress: () => void
  variant?: keyof typeof VARIANTS
  icon?: IconName
  isLoading?: boolean
  isDisabled?: boolean
  accessibilityLabel?: string
  className?: string
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactElement {
  const colors = useColors()
  const { color, className: variantClassName } = VARIANTS[variant]
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'min-w-11 flex-row items-center justify-center gap-2 rounded-xl py-2 active:opacity-70',
        variant === 'link' ? 'min-h-11' : 'min-h-12',
        variantClassName,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <Text weight="semibold" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  )
}

interface IconButtonProps {
  icon: IconName
  label: string
  onPress: () => void
  color?: ColorName
}

export function IconButton({ icon, label, onPress, color }: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center rounded-full active:opacity-50"
    >
      <Icon name={icon} size={24} color={color} />
    </Pressable>
  )
}
