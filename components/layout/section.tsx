import type { PropsWithChildren, ReactElement } from 'react'
import { View } from 'react-native'
import { Text } from '../ui/text'

interface SectionLabelProps {
  title: string
  /** Shown opposite the title, such as a subtotal. */
  detail?: string
}

export function SectionLabel({ title, detail }: SectionLabelProps): ReactElement {
  return (
    <View className="flex-row justify-between gap-3 pb-2">
      <Text variant="caption" weight="semibold" color="muted" role="heading" className="shrink">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" weight="semibold" color="muted">
          {detail}
        </Text>
      )}
    </View>
  )
}

export function Section({
  children,
  ...label
}: PropsWithChildren<SectionLabelProps>): ReactElement {
  return (
    <View>
      <SectionLabel {...label} />
      {children}
    </View>
  )
}
