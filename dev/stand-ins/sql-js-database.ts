import type { InitSqlJsStatic } from 'sql.js'
import type { SqlDatabase, SqlValue } from '@/lib/device/adapters'

// This build embeds its WebAssembly, so it loads in the browser and in jest alike. It has no types.
const initSqlJs: InitSqlJsStatic = require('sql.js/dist/sql-wasm-inline.js')

interface Persistence {
  initialContent?: Uint8Array
  /** Receives the whole database file after each write. */
  save?: (content: Uint8Array) => Promise<void>
}

export async function openSqlJsDatabase({
  initialContent,
  save,
}: Persistence = {}): Promise<SqlDatabase> {
  const database = new (await initSqlJs()).Database(initialContent)
  return {
    async execute(script) {
      database.exec(script)
      await save?.(database.export())
    },
    async run(statement, parameters) {
      database.run(statement, parameters)
      await save?.(database.export())
    },
    async select<Row>(statement: string, parameters: SqlValue[]) {
      const prepared = database.prepare(statement, parameters)
      const rows: Row[] = []
      while (prepared.step()) rows.push(prepared.getAsObject() as Row)
      prepared.free()
      return rows
    },
  }
}
