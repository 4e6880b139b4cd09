import { clsx } from 'clsx'
import type { PropsWithChildren, ReactElement, ReactNode } from 'react'
import { Pressable, ScrollView, View } from 'react-native'
import { Icon } from './icon'
import { Text } from './text'

const APPEARANCES = {
  plain: { className: 'border-border bg-card', color: 'foreground' },
  active: { className: 'border-primary bg-primary-surface', color: 'primary' },
  brand: { className: 'border-transparent bg-brand-surface', color: 'on-brand' },
} as const

export interface ChipProps {
  label: string
  onPress: () => void
  /** `brand` is for the brand-coloured header. */
  appearance?: keyof typeof APPEARANCES
  leading?: ReactNode
  /** Adds a chevron, for a chip that opens a picker. */
  hasMenu?: boolean
  /** Makes the chip one option of a radio group. */
  isChecked?: boolean
  accessibilityLabel?: string
}

export function Chip({
  label,
  onPress,
  isChecked,
  appearance = isChecked ? 'active' : 'plain',
  leading,
  hasMenu = false,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const { className, color } = APPEARANCES[appearance]
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="min-h-11 max-w-64 shrink justify-center active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5',
          className,
        )}
      >
        {leading}
        <Text variant="small" weight="medium" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {hasMenu && <Icon name="chevron-down" size={15} color={color} />}
      </View>
    </Pressable>
  )
}

/** A row of chips that scrolls sideways through the page's padding. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  )
}
