import { openDatabaseAsync } from 'expo-sqlite'
import type { SqlDatabase } from './adapters'

export async function openDeviceDatabase(): Promise<SqlDatabase> {
  const database = await openDatabaseAsync('scopebook.db')
  return {
    execute: (script) => database.execAsync(script),
    async run(statement, parameters) {
      await database.runAsync(statement, parameters)
    },
    select: (statement, parameters) => database.getAllAsync(statement, parameters),
  }
}
