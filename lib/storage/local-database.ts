import { createContext } from 'react'
import type { Adapters, SqlDatabase } from '../device/adapters'
import { useRequiredContext } from '../use-required-context'

/**
 * Migration N takes the schema from version N to N + 1. A released migration never changes.
 * `owner` is the key of one user in one company; no row is read under another key.
 */
const MIGRATIONS = [
  `create table query_caches (owner text primary key, content text not null);
   create table drafts (owner text primary key, content text not null);
   create table queued_entries (
     sequence integer primary key autoincrement,
     id text not null unique,
     owner text not null,
     content text not null,
     state text not null check (state in ('pending', 'failed')),
     error_code text,
     revision integer not null default 1,
     is_unconfirmed integer not null default 0,
     uploaded_keys text not null default '{}'
   );
   -- One atomic statement, since a draft that outlived its entry could overwrite that entry.
   create trigger delete_queued_draft after insert on queued_entries begin
     delete from drafts where owner = new.owner and json_extract(content, '$.entryId') = new.id;
   end;`,
]

export async function migrateLocalDatabase(
  database: SqlDatabase,
  migrations: string[] = MIGRATIONS,
): Promise<void> {
  const [row] = await database.select<{ user_version: number }>('pragma user_version', [])
  for (let version = row?.user_version ?? 0; version < migrations.length; version += 1) {
    await database.execute(
      `begin; ${migrations[version]} pragma user_version = ${version + 1}; commit;`,
    )
  }
}

export async function openLocalDatabase(adapters: Adapters): Promise<SqlDatabase> {
  const database = await adapters.openDatabase()
  await migrateLocalDatabase(database)
  return database
}

export const LocalDatabaseContext = createContext<SqlDatabase | null>(null)

export function useLocalDatabase(): SqlDatabase {
  return useRequiredContext(LocalDatabaseContext, 'LocalDatabaseContext')
}
