import type { PropsWithChildren, ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { BrandStatusBar } from '@/components/layout/screen'
import { BrandMark } from '@/components/ui/brand-mark'
import { Text } from '@/components/ui/text'

/** Keeps the button below the focused field in view. */
const KEYBOARD_CLEARANCE = 140
/** Fixed, so that the fields stay in position when an error appears. */
const HEADER_HEIGHT_FRACTION = 0.33

export function AuthFrame({
  footnote,
  children,
}: PropsWithChildren<{ footnote: string }>): ReactElement {
  const { height } = useWindowDimensions()
  const insets = useSafeAreaInsets()
  return (
    <View className="flex-1 bg-background">
      <BrandStatusBar />
      <View className="bg-brand" style={{ height: insets.top }} />
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + 24 }}
      >
        <View
          className="justify-end rounded-b-3xl bg-brand px-6 pb-8 pt-8"
          style={{ minHeight: height * HEADER_HEIGHT_FRACTION }}
        >
          <BrandMark size={64} />
          <Text variant="figure" color="on-brand" role="heading" className="mt-4">
            Scopebook
          </Text>
          <Text color="on-brand-muted">Your company’s emissions, ready to report.</Text>
        </View>
        <View className="grow gap-4 p-6">{children}</View>
        <Text variant="small" color="muted" className="px-6 text-center">
          {footnote}
        </Text>
      </KeyboardAwareScrollView>
    </View>
  )
}
