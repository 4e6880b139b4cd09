import { useConfirm } from '@/components/ui/confirm'
import { createQueueTable } from '@/features/queue/queue-table'
import { formatCount } from '@/lib/format/text'
import { useSessionStore } from '@/lib/session/session-context'
import { useLocalDatabase } from '@/lib/storage/local-database'
import { getOwnerKey } from '@/lib/storage/owner-slot'

function buildQuestion(unsentCount: number) {
  if (unsentCount === 0) {
    return {
      title: 'Sign out?',
      message: 'You’ll need a connection and your password to sign in again.',
      confirmLabel: 'Sign out',
    }
  }
  return {
    title: `${formatCount(unsentCount, 'entry hasn’t', 'entries haven’t')} been sent`,
    message: 'Unsent entries stay on this phone, and aren’t counted until you sign in here again.',
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
  }
}

/** Returns a function that asks for confirmation and then signs out. */
export function useSignOut(): () => Promise<void> {
  const session = useSessionStore()
  const database = useLocalDatabase()
  const confirm = useConfirm()

  return async () => {
    const { user } = session.getState()
    const unsentEntries = user ? await createQueueTable(database, getOwnerKey(user)).list() : []
    if (await confirm(buildQuestion(unsentEntries.length))) await session.signOut()
  }
}
