import { useEffect, useRef } from 'react'
import { useToast } from '@/components/ui/toast'
import { UserFacingError } from '@/lib/api/errors'
import type { QueuedEntry } from './queued-entry'

/** The wizard confirms a save before the server answers, so a refusal is announced on any screen. */
export function useFailureToast(entries: QueuedEntry[] | undefined): void {
  const toast = useToast()
  const failedCount = entries?.filter(({ state }) => state === 'failed').length
  const previousCountRef = useRef(failedCount)

  useEffect(() => {
    if ((failedCount ?? 0) > (previousCountRef.current ?? Infinity)) {
      toast.showError(new UserFacingError('An entry didn’t go through. Entries shows why.'))
    }
    previousCountRef.current = failedCount
  }, [failedCount, toast])
}
