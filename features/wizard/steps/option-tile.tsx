import { clsx } from 'clsx'
import type { PropsWithChildren, ReactElement } from 'react'
import { Pressable } from 'react-native'

interface OptionTileProps extends PropsWithChildren {
  label: string
  isChecked: boolean
  isInvalid?: boolean
  className?: string
  onPress: () => void
}

/** One option of a radio group that is laid out as a row of equal tiles. */
export function OptionTile({
  label,
  isChecked,
  isInvalid = false,
  className,
  onPress,
  children,
}: OptionTileProps): ReactElement {
  const restingBorder = isInvalid ? 'border-danger' : 'border-border'
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      className={clsx(
        'min-h-11 flex-1 rounded-xl border active:opacity-70',
        isChecked ? 'border-primary bg-primary-surface' : [restingBorder, 'bg-card'],
        className,
      )}
    >
      {children}
    </Pressable>
  )
}
