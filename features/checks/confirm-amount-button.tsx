import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { OfflineWriteNotice } from '@/components/data/offline-banner'
import { Button } from '@/components/ui/button'
import { useConfirm } from '@/components/ui/confirm'
import { useToast } from '@/components/ui/toast'
import { useIsOnline } from '@/lib/api/connectivity'
import { useTRPC } from '@/lib/api/trpc'
import type { Inputs } from '@/lib/api/types'

export function ConfirmAmountButton(input: Inputs['check']['confirmAmount']): ReactElement {
  const confirm = useConfirm()
  const toast = useToast()
  const isOnline = useIsOnline()
  const confirmation = useMutation(
    useTRPC().check.confirmAmount.mutationOptions({
      onSuccess: () => toast.showSuccess('Amount confirmed'),
      onError: toast.showError,
    }),
  )

  async function confirmAmount(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Is this amount correct?',
      message: 'It leaves the list for everyone, and comes back only if the amount changes.',
      confirmLabel: 'Confirm',
    })
    if (isConfirmed) confirmation.mutate(input)
  }

  return (
    <>
      <OfflineWriteNotice action="confirm an amount" />
      <Button
        variant="secondary"
        label="The amount is correct"
        isLoading={confirmation.isPending}
        isDisabled={!isOnline}
        onPress={confirmAmount}
      />
    </>
  )
}
