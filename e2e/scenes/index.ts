import { ACCOUNT_SCENES } from './account-scenes'
import { ENTRY_SCENES } from './entry-scenes'
import { INVENTORY_SCENES } from './inventory-scenes'
import { REPORT_SCENES } from './report-scenes'
import type { Scene } from './scene'

const SCENE_TABLE = { ...INVENTORY_SCENES, ...ENTRY_SCENES, ...REPORT_SCENES, ...ACCOUNT_SCENES }

/** '/entries/[id]/edit' gives 'entries-id-edit'. */
function toScreenName(route: string) {
  return route.match(/\w+/g)?.join('-') ?? 'dashboard'
}

export const SCENES: Scene[] = Object.entries(SCENE_TABLE).flatMap(([route, scenes]) =>
  Object.entries(scenes).map(([stateName, options], index) => ({
    isScanned: index === 0,
    ...options,
    route,
    name: `${toScreenName(route)}.${stateName}`,
  })),
)
