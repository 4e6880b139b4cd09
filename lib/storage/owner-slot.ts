import type { CurrentUser } from '../api/types'
import type { SqlDatabase } from '../device/adapters'

/** One text value that belongs to one owner. */
export interface OwnerSlot {
  read: () => Promise<string | null>
  write: (content: string) => Promise<void>
  clear: () => Promise<void>
}

export function getOwnerKey(user: { id: string; companyId: string | null }): string {
  return `${user.id}/${user.companyId}`
}

/** The key of the only owner whose cached data may be on the phone. */
export function getViewerKey(user: CurrentUser | null): string | null {
  return user?.permissions.canView ? getOwnerKey(user) : null
}

export function createOwnerSlot(
  database: SqlDatabase,
  table: 'query_caches' | 'drafts',
  owner: string,
): OwnerSlot {
  return {
    async read() {
      const [row] = await database.select<{ content: string }>(
        `select content from ${table} where owner = ?`,
        [owner],
      )
      return row?.content ?? null
    },
    write: (content) =>
      database.run(`insert or replace into ${table} (owner, content) values (?, ?)`, [
        owner,
        content,
      ]),
    clear: () => database.run(`delete from ${table} where owner = ?`, [owner]),
  }
}
