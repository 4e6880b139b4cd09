import type { DecimalSeparator } from '@scopebook/emissions'
import { useMemo } from 'react'
import { useAdapters } from '@/lib/device/adapters'
import { useMember } from '@/lib/session/member-context'
import { useLocalDatabase } from '@/lib/storage/local-database'
import { createOwnerSlot, type OwnerSlot } from '@/lib/storage/owner-slot'
import { parseDraft, serializeDraft, type Draft } from './draft'

export interface DraftStore {
  read: () => Promise<Draft | null>
  write: (draft: Draft) => Promise<void>
  clear: () => Promise<void>
}

function createDraftStore(slot: OwnerSlot, decimalSeparator: DecimalSeparator): DraftStore {
  return {
    async read() {
      const content = await slot.read()
      return content === null ? null : parseDraft(content, decimalSeparator)
    },
    write: (draft) => slot.write(serializeDraft(draft, decimalSeparator)),
    clear: slot.clear,
  }
}

/** The signed-in user's one draft. */
export function useDraftStore(): DraftStore {
  const database = useLocalDatabase()
  const { ownerKey } = useMember()
  const { decimalSeparator } = useAdapters()
  return useMemo(
    () => createDraftStore(createOwnerSlot(database, 'drafts', ownerKey), decimalSeparator),
    [database, ownerKey, decimalSeparator],
  )
}
