import { router, useIsFocused } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import type { PropsWithChildren, ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from '../ui/button'
import { Text } from '../ui/text'

/** A screen opened by a link has no history to return to. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}

/** Light status bar text, for a screen with the brand-coloured header. */
export function BrandStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar style="light" /> : null
}

/** A row of buttons that stays above the home bar and rides on the keyboard. */
export function Footer({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets()
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        className="flex-row gap-3 border-t border-border bg-card px-4 pt-3"
        style={{ paddingBottom: insets.bottom + 12 }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  )
}

interface ScreenProps extends PropsWithChildren {
  title: string
  /** Buttons at the end of the header. */
  actions?: ReactNode
}

export function TabScreen({
  title,
  subtitle,
  actions,
  children,
}: ScreenProps & { subtitle?: string }): ReactElement {
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: useSafeAreaInsets().top }}>
      <View className="pb-1 pl-4 pr-2 pt-3">
        <View className="min-h-11 flex-row items-center">
          <Text variant="tabTitle" role="heading" className="flex-1">
            {title}
          </Text>
          {actions}
        </View>
        {subtitle ? (
          <Text variant="small" color="muted" className="-mt-1 pr-2">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  )
}

/** `footer` holds the buttons of a `Footer`. */
export function StackScreen({
  title,
  actions,
  footer,
  onBack = navigateBack,
  children,
}: ScreenProps & { footer?: ReactNode; onBack?: () => void }): ReactElement {
  const insets = useSafeAreaInsets()
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: footer ? 0 : insets.bottom }}
    >
      <View className="min-h-14 flex-row items-center gap-1 py-1.5 pl-1 pr-2">
        <IconButton icon="chevron-back" label="Go back" onPress={onBack} />
        <Text variant="title" role="heading" numberOfLines={2} className="flex-1">
          {title}
        </Text>
        {actions}
      </View>
      <View className="flex-1">{children}</View>
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  )
}
