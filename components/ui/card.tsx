import { clsx } from 'clsx'
import {
  Children,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react'
import { View } from 'react-native'
import { SHADOWS } from '@/lib/theme/tokens'
import { Text } from './text'

interface CardProps extends PropsWithChildren {
  title?: string
  /** Shown opposite the title. */
  accessory?: ReactNode
  className?: string
}

export function Card({ title, accessory, className, children }: CardProps): ReactElement {
  return (
    <View className={clsx('gap-3 rounded-2xl bg-card p-4', className)} style={SHADOWS.card}>
      {title !== undefined && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="section" role="heading" className="shrink">
            {title}
          </Text>
          {accessory}
        </View>
      )}
      {children}
    </View>
  )
}

export function Divider(): ReactElement {
  return <View className="h-px bg-border" />
}

/** A card of ruled rows, for a short list. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="overflow-hidden rounded-2xl bg-card" style={SHADOWS.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  )
}

/** Gives one item of a virtualised list its part of a `RowGroup`'s look. */
export function RowGroupItem({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactElement {
  return (
    <View
      className={clsx(
        'overflow-hidden bg-card',
        isFirst && 'rounded-t-2xl',
        isLast && 'rounded-b-2xl',
      )}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  )
}
