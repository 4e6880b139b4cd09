export interface Permissions {
  canView: boolean
  canEdit: boolean
  canDelete: boolean
  canExport: boolean
  isAdmin: boolean
}

export type Permission = keyof Permissions

/** Applies the implications: an admin may do everything; edit, delete and export imply view. */
export function resolvePermissions(granted: Permissions): Permissions {
  const { canView, canEdit, canDelete, canExport, isAdmin } = granted
  return {
    canView: isAdmin || canView || canEdit || canDelete || canExport,
    canEdit: isAdmin || canEdit,
    canDelete: isAdmin || canDelete,
    canExport: isAdmin || canExport,
    isAdmin,
  }
}

/** Removing view also removes edit, delete and export, unless the same change grants one of them. */
export function applyPermissionChanges(
  current: Permissions,
  changes: Partial<Permissions>,
): Permissions {
  const requested = { ...current, ...changes }
  const isGranted = (permission: Permission) => requested[permission] && !current[permission]
  const grantsMore = isGranted('canEdit') || isGranted('canDelete') || isGranted('canExport')
  return resolvePermissions(
    requested.canView || grantsMore
      ? requested
      : { ...requested, canEdit: false, canDelete: false, canExport: false },
  )
}
