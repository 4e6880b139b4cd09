import { useConfirm } from '@/components/ui/confirm'
import { useSessionStore } from '@/lib/session/session-context'

/** Returns a function that asks for confirmation and then signs out. */
export function useSignOut(): () => Promise<void> {
  const session = useSessionStore()
  const confirm = useConfirm()

  return async () => {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: 'You’ll need a connection and your password to sign in again.',
      confirmLabel: 'Sign out',
    })
    if (isConfirmed) await session.signOut()
  }
}
