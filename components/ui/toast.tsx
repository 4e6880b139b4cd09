import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { getErrorMessage } from '@/lib/api/error-messages'
import { useAdapters } from '@/lib/device/adapters'
import { SHADOWS } from '@/lib/theme/tokens'
import { useRequiredContext } from '@/lib/use-required-context'
import { Icon } from './icon'
import { SlideIn } from './slide-in'
import { Text } from './text'

const SUCCESS_DURATION_MS = 3000
const ERROR_DURATION_MS = 6000
const BOTTOM_BAR_CLEARANCE = 84

interface Toast {
  /** Also plays the haptic that marks a save. */
  showSuccess: (message: string) => void
  /** For an action with no form to show the error in. */
  showError: (error: unknown) => void
}

const ToastContext = createContext<Toast | null>(null)

export function useToast(): Toast {
  return useRequiredContext(ToastContext, 'ToastProvider')
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const { playSuccessHaptic } = useAdapters()
  const insets = useSafeAreaInsets()
  const [current, setCurrent] = useState<{ message: string; isError: boolean }>()

  useEffect(() => {
    if (!current) return
    AccessibilityInfo.announceForAccessibility(current.message)
    const durationMs = current.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS
    const timeout = setTimeout(() => setCurrent(undefined), durationMs)
    return () => clearTimeout(timeout)
  }, [current])

  const toast = useMemo<Toast>(
    () => ({
      showSuccess(message) {
        playSuccessHaptic()
        setCurrent({ message, isError: false })
      },
      showError: (error) => setCurrent({ message: getErrorMessage(error), isError: true }),
    }),
    [playSuccessHaptic],
  )

  return (
    <ToastContext value={toast}>
      {children}
      {current && (
        <View
          className="absolute inset-x-4 items-center"
          style={{ bottom: insets.bottom + BOTTOM_BAR_CLEARANCE, pointerEvents: 'none' }}
        >
          <SlideIn>
            <View
              className="flex-row items-center gap-2 rounded-xl bg-foreground px-4 py-3"
              style={SHADOWS.floating}
            >
              <Icon
                name={current.isError ? 'alert-circle' : 'checkmark-circle'}
                color="background"
              />
              <Text variant="small" weight="medium" color="background" className="shrink">
                {current.message}
              </Text>
            </View>
          </SlideIn>
        </View>
      )}
    </ToastContext>
  )
}
