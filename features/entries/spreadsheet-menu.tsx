import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { IconTile } from '@/components/data/icon-tile'
import { ListRow } from '@/components/data/list-row'
import { IconButton } from '@/components/ui/button'
import { Sheet } from '@/components/ui/sheet'
import { SPREADSHEET_MENU_ITEMS } from '@/features/more/menu-sections'
import { usePermissions } from '@/lib/session/member-context'

/** Import and export, for members who may use at least one of them. */
export function SpreadsheetMenu(): ReactElement | null {
  const permissions = usePermissions()
  const [isOpen, setIsOpen] = useState(false)
  const items = SPREADSHEET_MENU_ITEMS.filter(({ permission }) => permissions[permission])
  if (items.length === 0) return null

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Spreadsheets" onClose={() => setIsOpen(false)}>
          {items.map(({ title, subtitle, icon, path }) => (
            <ListRow
              key={path}
              leading={<IconTile icon={icon} />}
              title={title}
              subtitle={subtitle}
              hasChevron
              onPress={() => {
                setIsOpen(false)
                router.push(path)
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  )
}
