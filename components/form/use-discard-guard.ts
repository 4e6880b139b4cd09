import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useRef } from 'react'
import { useConfirm } from '../ui/confirm'

/**
 * Asks before the back button, a back swipe or a link discards unsaved edits.
 * Call the returned function after saving, just before navigating away.
 */
export function useDiscardGuard(hasUnsavedEdits: boolean): () => void {
  const navigation = useNavigation()
  const confirm = useConfirm()
  const isSavedRef = useRef(false)

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    const mayLeave =
      isSavedRef.current ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'What you changed here hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }))
    if (mayLeave) navigation.dispatch(data.action)
  })

  return () => {
    isSavedRef.current = true
  }
}
