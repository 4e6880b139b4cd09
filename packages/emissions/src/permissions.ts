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
