import type { ErrorCode } from '@/lib/api/types'
import type { SqlDatabase, SqlValue } from '@/lib/device/adapters'
import type { NewEntry, QueuedEntry } from './queued-entry'

/** Maps the URI of each uploaded photo to its key on the server. */
export type UploadedKeys = Record<string, string>

export interface QueueRecord extends QueuedEntry {
  /** Incremented by each edit, so that the outcome of an older attempt leaves the edit alone. */
  revision: number
  /** A request was sent and its outcome is unknown, so the server may hold the entry. */
  isUnconfirmed: boolean
  uploadedKeys: UploadedKeys
}

interface QueueRow extends Pick<QueueRecord, 'state' | 'revision'> {
  content: string
  error_code: ErrorCode | null
  is_unconfirmed: number
  uploaded_keys: string
}

export interface QueueTable {
  list: () => Promise<QueueRecord[]>
  upsert: (entry: NewEntry) => Promise<void>
  setUploadedKeys: (id: string, uploadedKeys: UploadedKeys) => Promise<void>
  setUnconfirmed: (id: string, isUnconfirmed: boolean) => Promise<void>
  markPending: (id: string) => Promise<void>
  markFailed: (record: QueueRecord, errorCode: ErrorCode) => Promise<void>
  removeRevision: (record: QueueRecord) => Promise<void>
  removeUnlessUnconfirmed: (id: string) => Promise<void>
}

function toRecord(row: QueueRow): QueueRecord {
  const entry: NewEntry = JSON.parse(row.content)
  return {
    ...entry,
    state: row.state,
    errorCode: row.error_code,
    revision: row.revision,
    isUnconfirmed: row.is_unconfirmed === 1,
    uploadedKeys: JSON.parse(row.uploaded_keys),
  }
}

/** One owner's rows. Each change is a single statement, so a restart never finds half of one. */
export function createQueueTable(database: SqlDatabase, owner: string): QueueTable {
  function changeRow(id: string, statement: string, parameters: SqlValue[] = [], condition = '') {
    return database.run(`${statement} where owner = ? and id = ? ${condition}`, [
      ...parameters,
      owner,
      id,
    ])
  }

  return {
    async list() {
      const rows = await database.select<QueueRow>(
        'select * from queued_entries where owner = ? order by sequence',
        [owner],
      )
      return rows.map(toRecord)
    },
    upsert: ({ input, photos, summary }) =>
      database.run(
        `insert into queued_entries (id, owner, content, state) values (?, ?, ?, 'pending')
         on conflict (id) do update
         set content = excluded.content, state = 'pending', error_code = null, revision = revision + 1
         where owner = excluded.owner`,
        [input.id, owner, JSON.stringify({ input, photos, summary })],
      ),
    setUploadedKeys: (id, uploadedKeys) =>
      changeRow(id, 'update queued_entries set uploaded_keys = ?', [JSON.stringify(uploadedKeys)]),
    setUnconfirmed: (id, isUnconfirmed) =>
      changeRow(id, 'update queued_entries set is_unconfirmed = ?', [Number(isUnconfirmed)]),
    markPending: (id) =>
      changeRow(id, `update queued_entries set state = 'pending', error_code = null`),
    markFailed: ({ input, revision }, errorCode) =>
      database.run(
        `update queued_entries set state = 'failed', error_code = ?
         where owner = ? and id = ? and revision = ?`,
        [errorCode, owner, input.id, revision],
      ),
    removeRevision: ({ input, revision }) =>
      database.run('delete from queued_entries where owner = ? and id = ? and revision = ?', [
        owner,
        input.id,
        revision,
      ]),
    removeUnlessUnconfirmed: (id) =>
      changeRow(id, 'delete from queued_entries', [], 'and is_unconfirmed = 0'),
  }
}
