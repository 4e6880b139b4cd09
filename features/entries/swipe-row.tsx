import { clsx } from 'clsx'
import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { Icon, type IconName } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'

export interface SwipeAction {
  label: string
  icon: IconName
  isDestructive?: boolean
  onPress: () => void
}

interface SwipeRowProps extends PropsWithChildren {
  actions: SwipeAction[]
  isDisabled: boolean
  /** The list owns this state, so that one row is open at a time. */
  isOpen: boolean
  onOpenChange: (isOpen: boolean) => void
}

function ActionButton({
  label,
  icon,
  isDestructive,
  isDisabled,
  onPress,
}: SwipeAction & { isDisabled: boolean }) {
  const color = isDestructive ? 'on-danger' : 'foreground'
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'min-w-[72px] items-center justify-center gap-0.5 px-2 active:opacity-70',
        isDestructive ? 'bg-danger' : 'bg-surface',
        isDisabled && 'opacity-40',
      )}
    >
      <Icon name={icon} color={color} />
      <Text variant="caption" weight="semibold" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Pressable>
  )
}

export function SwipeRow({
  actions,
  isDisabled,
  isOpen,
  onOpenChange,
  children,
}: SwipeRowProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null)
  useEffect(() => {
    const swipeable = swipeableRef.current
    return isOpen ? () => swipeable?.close() : undefined
  }, [isOpen])
  if (actions.length === 0) return children

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onOpenChange(true)}
      onSwipeableClose={() => onOpenChange(false)}
      renderRightActions={() => (
        <View aria-hidden={!isOpen} className="flex-row">
          {actions.map((action) => (
            <ActionButton
              key={action.label}
              {...action}
              isDisabled={isDisabled}
              onPress={() => {
                onOpenChange(false)
                action.onPress()
              }}
            />
          ))}
        </View>
      )}
    >
      {children}
    </Swipeable>
  )
}
