import { formatYearMonth } from '@scopebook/emissions'
import { useMutation } from '@tanstack/react-query'
import { useConfirm } from '@/components/ui/confirm'
import { useToast } from '@/components/ui/toast'
import { useTRPC } from '@/lib/api/trpc'
import type { Entry } from '@/lib/api/types'
import { useFormat } from '@/lib/format/use-format'

interface EntryDeletion {
  /** Asks for confirmation first. */
  deleteEntry: (entry: Entry) => Promise<void>
  isDeleting: boolean
}

export function useDeleteEntry(onDeleted?: () => void): EntryDeletion {
  const confirm = useConfirm()
  const toast = useToast()
  const { formatQuantity } = useFormat()
  const mutation = useMutation(
    useTRPC().entry.delete.mutationOptions({
      onSuccess: () => toast.showSuccess('Entry deleted'),
      onError: toast.showError,
    }),
  )

  async function deleteEntry(entry: Entry): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this entry?',
      message:
        `${entry.factorName}, ${formatQuantity(entry.quantity, entry.unit)} at ` +
        `${entry.facilityName} in ${formatYearMonth(entry)}. This can’t be undone.`,
      confirmLabel: 'Delete entry',
      isDestructive: true,
    })
    if (isConfirmed) {
      mutation.mutate({ id: entry.id, version: entry.version }, { onSuccess: onDeleted })
    }
  }

  return { deleteEntry, isDeleting: mutation.isPending }
}
