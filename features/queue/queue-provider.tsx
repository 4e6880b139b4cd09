import {
  focusManager,
  notifyManager,
  onlineManager,
  useIsRestoring,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryFilters,
} from '@tanstack/react-query'
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react'
import { uploadPhoto } from '@/features/photos/upload-photo'
import { getErrorData } from '@/lib/api/errors'
import { useTRPC, useTRPCClient } from '@/lib/api/trpc'
import type { Outputs } from '@/lib/api/types'
import { useAdapters } from '@/lib/device/adapters'
import { useMember } from '@/lib/session/member-context'
import { useLocalDatabase } from '@/lib/storage/local-database'
import { useRequiredContext } from '@/lib/use-required-context'
import { createEntryQueue, type EntryQueue, type QueueActions } from './entry-queue'
import { createQueueTable } from './queue-table'
import type { QueuedEntry } from './queued-entry'
import { useFailureToast } from './use-failure-toast'

type EntryPage = Outputs['entry']['list']

const ActionsContext = createContext<QueueActions | null>(null)
const EntriesContext = createContext<QueuedEntry[] | null>(null)

export function useEntryQueue(): QueueActions {
  return useRequiredContext(ActionsContext, 'QueueProvider')
}

/** The signed-in user's unsent entries, oldest first. */
export function useQueuedEntries(): QueuedEntry[] {
  return useRequiredContext(EntriesContext, 'QueueProvider')
}

/** Rejects if a list of entries got no answer from the API. */
async function refreshQueries(queryClient: QueryClient, listFilter: QueryFilters): Promise<void> {
  await queryClient.invalidateQueries()
  for (const { state } of queryClient.getQueryCache().findAll({ ...listFilter, type: 'active' })) {
    if (state.error && !getErrorData(state.error)) throw state.error
  }
}

function useQueueInstance(): EntryQueue {
  const { ownerKey, send } = useMember()
  const { photoStore } = useAdapters()
  const database = useLocalDatabase()
  const trpc = useTRPC()
  const client = useTRPCClient()
  const queryClient = useQueryClient()
  const [queue] = useState(() =>
    createEntryQueue({
      table: createQueueTable(database, ownerKey),
      client,
      uploadPhoto: (uri) => uploadPhoto(send, photoStore, uri),
      isOnline: () => onlineManager.isOnline(),
      refreshQueries: () => refreshQueries(queryClient, trpc.entry.list.pathFilter()),
    }),
  )
  return queue
}

/** Sends at start, on reconnect and on return to the foreground. */
function useSendTriggers(queue: EntryQueue, isReady: boolean): void {
  useEffect(() => {
    if (!isReady) return
    function sendAllIf(shouldSend: boolean): void {
      if (shouldSend) void queue.sendAll()
    }
    sendAllIf(true)
    const disposers = [
      onlineManager.subscribe(sendAllIf),
      focusManager.subscribe(sendAllIf),
      queue.stop,
    ]
    return () => disposers.forEach((dispose) => dispose())
  }, [queue, isReady])
}

/** Hides a pending entry in the same render in which a list first shows its stored copy. */
function useUnlistedEntries(entries: QueuedEntry[] | null): QueuedEntry[] | undefined {
  const queryClient = useQueryClient()
  const trpc = useTRPC()
  const subscribe = useCallback(
    (listener: () => void) =>
      queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener)),
    [queryClient],
  )

  function isListed({ state, input }: QueuedEntry): boolean {
    if (state !== 'pending') return false
    return queryClient
      .getQueriesData<EntryPage | InfiniteData<EntryPage>>(trpc.entry.list.pathFilter())
      .flatMap(([, data]) => (data && 'pages' in data ? data.pages : (data ?? [])))
      .some((page) => page.items.some(({ id }) => id === input.id))
  }

  // A string, since a snapshot is compared by identity.
  const listedIds = useSyncExternalStore(subscribe, () =>
    JSON.stringify(entries?.filter(isListed).map(({ input }) => input.id) ?? []),
  )
  return useMemo(() => {
    const hiddenIds: string[] = JSON.parse(listedIds)
    return entries?.filter(({ input }) => !hiddenIds.includes(input.id))
  }, [entries, listedIds])
}

export function QueueProvider({ children }: PropsWithChildren): ReactElement | null {
  const queue = useQueueInstance()
  const entries = useUnlistedEntries(useSyncExternalStore(queue.subscribe, queue.getEntries))
  const isRestoring = useIsRestoring()
  const [loadError, setLoadError] = useState<unknown>()
  useEffect(() => void queue.load().catch(setLoadError), [queue])
  useSendTriggers(queue, entries !== undefined && !isRestoring)
  useFailureToast(entries)

  if (loadError) throw loadError
  if (!entries) return null
  return (
    <ActionsContext value={queue}>
      <EntriesContext value={entries}>{children}</EntriesContext>
    </ActionsContext>
  )
}
