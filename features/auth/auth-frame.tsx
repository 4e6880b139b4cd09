import type { PropsWithChildren, ReactElement } from 'react'
import { View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { BrandStatusBar } from '@/components/layout/screen'
import { BrandMark } from '@/components/ui/brand-mark'
import { Text } from '@/components/ui/text'

/** Keeps the button below the focused field in view. */
const KEYBOARD_CLEARANCE = 140

export function AuthFrame({
  footnote,
  children,
}: PropsWithChildren<{ footnote: string }>): ReactElement {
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
        <View className="grow justify-end rounded-b-3xl bg-brand px-6 pb-9 pt-8">
          <BrandMark size={64} />
          <Text variant="figure" color="on-brand" role="heading" className="mt-4">
            Scopebook
          </Text>
          <Text color="on-brand-muted">Your company’s emissions, ready to report.</Text>
        </View>
        <View className="grow-[2] gap-4 p-6">{children}</View>
        <Text variant="small" color="muted" className="px-6 text-center">
          {footnote}
        </Text>
      </KeyboardAwareScrollView>
    </View>
  )
}
