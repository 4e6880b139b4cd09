import { useQueryClient } from '@tanstack/react-query'
import { useState, type PropsWithChildren, type ReactElement } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useColors } from '@/lib/theme/theme'

/** Keeps a focused field and its error clear of the footer, which rides on the keyboard. */
const KEYBOARD_CLEARANCE = 112

export const PAGE_STYLE = { paddingHorizontal: 16, paddingTop: 8, paddingBottom: 24 }
/** Lets a list's last row scroll clear of the floating add button. */
export const LIST_STYLE = { ...PAGE_STYLE, paddingBottom: 96 }

/** Pass as `refreshControl`. A pull refetches every query that is on screen. */
export function QueryRefreshControl(props: Partial<RefreshControlProps>): ReactElement {
  const queryClient = useQueryClient()
  const colors = useColors()
  const [isRefreshing, setIsRefreshing] = useState(false)

  async function refetchQueries(): Promise<void> {
    setIsRefreshing(true)
    await queryClient.invalidateQueries()
    setIsRefreshing(false)
  }

  return (
    <RefreshControl
      tintColor={colors.muted}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
      {...props}
      refreshing={isRefreshing}
      onRefresh={refetchQueries}
    />
  )
}

/** A padded page of cards or fields that stays usable with the keyboard open. */
export function ScrollContent({
  isRefreshable = false,
  children,
}: PropsWithChildren<{ isRefreshable?: boolean }>): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...PAGE_STYLE, gap: 16 }}
      refreshControl={isRefreshable ? <QueryRefreshControl /> : undefined}
    >
      {children}
    </KeyboardAwareScrollView>
  )
}
