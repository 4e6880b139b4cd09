import type { PropsWithChildren, ReactElement, ReactNode } from 'react'
import { Modal, Pressable, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ThemeRoot } from '@/lib/theme/theme'
import { Button } from './button'
import { SlideIn } from './slide-in'
import { Text } from './text'

interface SheetProps extends PropsWithChildren {
  title: string
  /** Replaces the title's text. */
  header?: ReactNode
  closeLabel?: string
  onClose: () => void
}

/**
 * A bottom sheet, open while mounted. Its content scrolls itself. It is a native modal, so close
 * it before opening another sheet, a confirmation or a system picker.
 */
export function Sheet({
  title,
  header,
  closeLabel = 'Close',
  onClose,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets()
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeRoot>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-overlay"
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={{
            flex: 1,
            justifyContent: 'flex-end',
            marginTop: insets.top + 48,
            pointerEvents: 'box-none',
          }}
        >
          <SlideIn>
            <View
              className="shrink overflow-hidden rounded-t-3xl bg-card"
              style={{ paddingBottom: Math.max(insets.bottom, 8) }}
            >
              <View className="flex-row items-center gap-2 pb-1 pl-4 pr-2 pt-3">
                <View className="flex-1">
                  {header ?? (
                    <Text variant="title" role="heading">
                      {title}
                    </Text>
                  )}
                </View>
                <Button variant="link" label={closeLabel} onPress={onClose} />
              </View>
              {children}
            </View>
          </SlideIn>
        </KeyboardAvoidingView>
      </ThemeRoot>
    </Modal>
  )
}
