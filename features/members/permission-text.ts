import type { Permission, Permissions } from '@scopebook/emissions'

export const PERMISSION_DETAILS: { permission: Permission; label: string; description: string }[] =
  [
    { permission: 'canView', label: 'View', description: 'See the dashboard, entries and reports' },
    {
      permission: 'canEdit',
      label: 'Edit',
      description: 'Add and correct entries, submit reports',
    },
    { permission: 'canDelete', label: 'Delete', description: 'Remove entries' },
    { permission: 'canExport', label: 'Export', description: 'Download reports and data' },
    {
      permission: 'isAdmin',
      label: 'Admin',
      description: 'Manage the company and approve reports',
    },
  ]

export function describePermissions(permissions: Permissions): string {
  if (permissions.isAdmin) return 'All permissions'
  const granted = PERMISSION_DETAILS.filter(({ permission }) => permissions[permission])
  return granted.map(({ label }) => label).join(' · ') || 'No access'
}
