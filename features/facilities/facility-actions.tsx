import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { OfflineWriteNotice } from '@/components/data/offline-banner'
import { navigateBack } from '@/components/layout/screen'
import { Button } from '@/components/ui/button'
import { useConfirm } from '@/components/ui/confirm'
import { Text } from '@/components/ui/text'
import { useToast } from '@/components/ui/toast'
import { useIsOnline } from '@/lib/api/connectivity'
import { useTRPC } from '@/lib/api/trpc'
import type { Facility } from '@/lib/api/types'

interface FacilityActionsProps {
  facility: Facility
  /** In any period. Undefined while unknown. */
  hasEntries: boolean | undefined
}

/** Archive, restore and delete, for admins. */
export function FacilityActions({ facility, hasEntries }: FacilityActionsProps): ReactElement {
  const trpc = useTRPC()
  const confirm = useConfirm()
  const toast = useToast()
  const isOnline = useIsOnline()
  const { id, name } = facility
  const getCallbacks = (message: string) => ({
    onSuccess: () => toast.showSuccess(message),
    onError: toast.showError,
  })
  const archival = useMutation(
    trpc.facility.archive.mutationOptions(getCallbacks('Facility archived')),
  )
  const restoration = useMutation(
    trpc.facility.restore.mutationOptions(getCallbacks('Facility restored')),
  )
  const deletion = useMutation(
    trpc.facility.delete.mutationOptions(getCallbacks('Facility deleted')),
  )

  async function archiveFacility(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Archive ${name}?`,
      message: 'It takes no new entries, and stays in past totals. You can restore it at any time.',
      confirmLabel: 'Archive',
    })
    if (isConfirmed) archival.mutate({ id })
  }

  async function deleteFacility(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message: 'It has no entries, so no total changes. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    })
    if (isConfirmed) deletion.mutate({ id }, { onSuccess: navigateBack })
  }

  return (
    <View className="gap-2">
      <OfflineWriteNotice action="change this facility" />
      <Button
        variant="secondary"
        icon={facility.archived ? 'arrow-undo-outline' : 'archive-outline'}
        label={facility.archived ? 'Restore facility' : 'Archive facility'}
        isDisabled={!isOnline}
        isLoading={archival.isPending || restoration.isPending}
        onPress={facility.archived ? () => restoration.mutate({ id }) : archiveFacility}
      />
      {hasEntries === false && (
        <Button
          variant="dangerOutline"
          icon="trash-outline"
          label="Delete facility"
          isDisabled={!isOnline}
          isLoading={deletion.isPending}
          onPress={deleteFacility}
        />
      )}
      {hasEntries && (
        <Text variant="caption" color="muted" className="text-center">
          A facility with entries can’t be deleted.
        </Text>
      )}
    </View>
  )
}
