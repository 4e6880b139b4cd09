import { openSqlJsDatabase } from '@/dev/stand-ins/sql-js-database'
import { migrateLocalDatabase } from './local-database'

const firstMigration = 'create table notes (body text);'
const secondMigration = 'alter table notes add column author text;'

it('applies only the migrations that the database lacks, and keeps its rows', async () => {
  const database = await openSqlJsDatabase()
  await migrateLocalDatabase(database, [firstMigration])
  await database.run('insert into notes values (?)', ['kept'])

  await migrateLocalDatabase(database, [firstMigration, secondMigration])

  expect(await database.select('select * from notes', [])).toEqual([{ body: 'kept', author: null }])
})
