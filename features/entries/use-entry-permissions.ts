import type { Period } from '@/lib/api/types'
import { usePermissions } from '@/lib/session/member-context'

export interface EntryPermissions {
  canEdit: boolean
  canDelete: boolean
}

/** The member's permissions on the entries of `period`: none unless it is open. */
export function useEntryPermissions(period: Period | undefined): EntryPermissions {
  const { canEdit, canDelete } = usePermissions()
  const isOpen = period?.status === 'open'
  return { canEdit: canEdit && isOpen, canDelete: canDelete && isOpen }
}
