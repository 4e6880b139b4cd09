import { useToast } from '@/components/ui/toast'
import { useSelectedPeriod } from '@/features/periods/selected-period'
import { useEntryQueue } from '@/features/queue/queue-provider'
import { useIsOnline } from '@/lib/api/connectivity'
import { UserFacingError } from '@/lib/api/errors'
import type { CompletedEntry } from './validation'

/** Returns a function that queues an entry, confirms it, and selects its period for the tabs. */
export function useEnqueueEntry(): (id: string, entry: CompletedEntry) => Promise<void> {
  const { enqueue } = useEntryQueue()
  const { selectPeriod } = useSelectedPeriod()
  const isOnline = useIsOnline()
  const toast = useToast()

  return async (id, { fields, photos, summary }) => {
    await enqueue({ input: { ...fields, id }, photos, summary }).catch(() => {
      throw new UserFacingError('Couldn’t save on this phone. Free up some space and try again.')
    })
    selectPeriod(fields.periodId)
    toast.showSuccess(
      isOnline ? 'Entry saved' : 'Saved on this phone. It’s sent when you’re online.',
    )
  }
}
