import { Stack } from 'expo-router'
import type { ReactElement } from 'react'
import { SelectedPeriodProvider } from '@/features/periods/selected-period'
import { QueueProvider } from '@/features/queue/queue-provider'
import { DraftPhotoRecovery } from '@/features/wizard/draft-photo-recovery'
import { MemberProvider } from '@/lib/session/member-provider'
import { useSessionState } from '@/lib/session/session-context'
import { getOwnerKey } from '@/lib/storage/owner-slot'
import { OfflinePrefetch } from './offline-prefetch'

/** Everything that needs view permission. */
export function MemberLayout(): ReactElement | null {
  const { user } = useSessionState()
  if (!user?.permissions.canView) return null

  return (
    <MemberProvider key={getOwnerKey(user)} user={user}>
      <SelectedPeriodProvider>
        <OfflinePrefetch />
        <QueueProvider>
          <DraftPhotoRecovery>
            <Stack screenOptions={{ headerShown: false }}>
              <Stack.Screen name="(tabs)" />
              {/* After a double tap, a second wizard would hold the same draft and entry id. */}
              <Stack.Screen name="entries/new" dangerouslySingular />
            </Stack>
          </DraftPhotoRecovery>
        </QueueProvider>
      </SelectedPeriodProvider>
    </MemberProvider>
  )
}
