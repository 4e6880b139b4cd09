import type { Permission } from '@scopebook/emissions'
import type { IconName } from '@/components/ui/icon'

interface MenuItem {
  title: string
  subtitle: string
  icon: IconName
  path: string
  permission: Permission
}

export const SPREADSHEET_MENU_ITEMS: MenuItem[] = [
  {
    title: 'Import a spreadsheet',
    subtitle: 'Add many entries from CSV or Excel',
    icon: 'cloud-upload-outline',
    path: '/import',
    permission: 'canEdit',
  },
  {
    title: 'Export entries',
    subtitle: 'Every line, ready for a verifier',
    icon: 'download-outline',
    path: '/export',
    permission: 'canExport',
  },
]

export const MENU_SECTIONS: { title: string; items: MenuItem[] }[] = [
  {
    title: 'Inventory',
    items: [
      {
        title: 'Periods',
        subtitle: 'Reporting years and standards',
        icon: 'calendar-outline',
        path: '/periods',
        permission: 'canView',
      },
      {
        title: 'Factor library',
        subtitle: 'Published factors and your own',
        icon: 'library-outline',
        path: '/factors',
        permission: 'canView',
      },
      {
        title: 'Data checks',
        subtitle: 'Gaps, duplicates and unusual amounts',
        icon: 'checkmark-done-outline',
        path: '/checks',
        permission: 'canView',
      },
      {
        title: 'Reduction target',
        subtitle: 'Progress against your goal',
        icon: 'trending-down-outline',
        path: '/target',
        permission: 'canView',
      },
    ],
  },
  {
    title: 'Spreadsheets',
    items: SPREADSHEET_MENU_ITEMS,
  },
  {
    title: 'Company',
    items: [
      {
        title: 'Members',
        subtitle: 'Who can see and change what',
        icon: 'people-outline',
        path: '/members',
        permission: 'isAdmin',
      },
      {
        title: 'Activity log',
        subtitle: 'Every change, by whom and when',
        icon: 'time-outline',
        path: '/activity',
        permission: 'isAdmin',
      },
    ],
  },
]
