import { openDatabaseAsync } from 'expo-sqlite'
import { createSerialRunner } from '../serial-runner'
import type { SqlDatabase } from './adapters'

export async function openDeviceDatabase(): Promise<SqlDatabase> {
  const database = await openDatabaseAsync('scopebook.db')
  // Each expo-sqlite call is several native calls on a thread pool, so concurrent ones may reorder.
  const runSerially = createSerialRunner()
  return {
    execute: (script) => runSerially(() => database.execAsync(script)),
    async run(statement, parameters) {
      await runSerially(() => database.runAsync(statement, parameters))
    },
    select: (statement, parameters) =>
      runSerially(() => database.getAllAsync(statement, parameters)),
  }
}
