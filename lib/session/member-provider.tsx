import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client'
import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react'
import { createPersistOptions } from '../api/cache-persistence'
import { createQueryClient } from '../api/query-client'
import { createApiClient, TRPCProvider } from '../api/trpc'
import type { CurrentUser } from '../api/types'
import type { SqlDatabase } from '../device/adapters'
import { useLocalDatabase } from '../storage/local-database'
import { createOwnerSlot, getOwnerKey, getViewerKey } from '../storage/owner-slot'
import { MemberContext } from './member-context'
import { useSessionStore } from './session-context'
import type { SessionStore } from './session-store'

function createClients(database: SqlDatabase, session: SessionStore, user: CurrentUser) {
  const ownerKey = getOwnerKey(user)
  const slot = createOwnerSlot(database, 'query_caches', ownerKey)
  const send = session.createSender(user.id)
  const queryClient = createQueryClient()
  return {
    send,
    trpcClient: createApiClient(send),
    queryClient,
    persistOptions: createPersistOptions(
      {
        ...slot,
        // The persister throttles its writes, so one may arrive after the cache was cleared.
        async write(content) {
          if (getViewerKey(session.getState().user) === ownerKey) await slot.write(content)
        },
      },
      queryClient,
    ),
  }
}

/** Give it the owner key as `key`, so that another user or company starts with new clients. */
export function MemberProvider({
  user,
  children,
}: PropsWithChildren<{ user: CurrentUser }>): ReactElement {
  const session = useSessionStore()
  const database = useLocalDatabase()
  const [{ send, trpcClient, queryClient, persistOptions }] = useState(() =>
    createClients(database, session, user),
  )
  const member = useMemo(() => ({ user, ownerKey: getOwnerKey(user), send }), [user, send])

  return (
    <MemberContext value={member}>
      <PersistQueryClientProvider
        client={queryClient}
        persistOptions={persistOptions}
        // A restored response may predate the last write, and its age depends on the phone's clock.
        onSuccess={() => queryClient.invalidateQueries({ refetchType: 'none' })}
      >
        <TRPCProvider trpcClient={trpcClient} queryClient={queryClient}>
          {children}
        </TRPCProvider>
      </PersistQueryClientProvider>
    </MemberContext>
  )
}
