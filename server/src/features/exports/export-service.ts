import { formatPeriodLabel, type EmissionFactor } from '@scopebook/emissions'
import { Semaphore, withTimeout } from 'async-mutex'
import { readSnapshot, type Database, type Transaction } from '../../db/client'
import type { PeriodRow } from '../../db/schema'
import type { Actor } from '../../lib/actor'
import { DomainError } from '../../lib/domain-error'
import type { OutputCell, OutputTable } from '../../lib/spreadsheet/output-table'
import { getFactor } from '../factors/factor-service'
import { getGwpSet } from '../factors/library-service'
import { getPeriodRow } from '../periods/period-access-service'
import { getPeriodTotals } from '../totals/totals-service'
import { readEntryBatches } from './entry-cursor-service'
import { EXPORT_COLUMNS, toExportRow } from './export-columns'

/** An export holds one of the pool's 10 connections for as long as its download takes. */
export const MAX_CONCURRENT_EXPORTS = 4
const SLOT_TIMEOUT_MS = 15_000

const exportSlots = withTimeout(
  new Semaphore(MAX_CONCURRENT_EXPORTS),
  SLOT_TIMEOUT_MS,
  new DomainError('EXPORT_BUSY', `No export slot became free within ${SLOT_TIMEOUT_MS} ms`),
)

async function* generateRowBatches(
  snapshot: Transaction,
  period: PeriodRow,
): AsyncGenerator<OutputCell[][], void> {
  const gwpSet = await getGwpSet(snapshot, period.gwpSetId)
  const factorsById = new Map<string, EmissionFactor>()

  for await (const batch of readEntryBatches(snapshot, period)) {
    const rows: OutputCell[][] = []
    for (const entry of batch) {
      const factor =
        factorsById.get(entry.factorId) ??
        (await getFactor(snapshot, period.companyId, entry.factorId))
      factorsById.set(factor.id, factor)
      rows.push(toExportRow(entry, factor, gwpSet))
    }
    yield rows
  }
}

/** Calls `send` with the period's entries, all read from one snapshot while `send` runs. */
export function exportPeriod(
  database: Database,
  actor: Actor,
  { periodId, maxRowCount }: { periodId: string; maxRowCount: number },
  send: (table: OutputTable, baseName: string) => Promise<void>,
): Promise<void> {
  async function sendSnapshot(snapshot: Transaction): Promise<void> {
    const period = await getPeriodRow(snapshot, actor.companyId, periodId)
    const { entryCount } = (await getPeriodTotals(snapshot, { periodId })).overall
    if (entryCount > maxRowCount) {
      throw new DomainError(
        'EXPORT_TOO_MANY_ROWS',
        `${entryCount} entries exceed the format's limit of ${maxRowCount} rows`,
        { entryCount, maxRowCount },
      )
    }

    const rowBatches = generateRowBatches(snapshot, period)
    const baseName = `scopebook-entries-${formatPeriodLabel(period).replace('/', '-')}`
    try {
      await send({ name: 'Entries', columns: EXPORT_COLUMNS, rowBatches }, baseName)
    } finally {
      // Waits for a read in progress, so that none runs after the connection is released.
      await rowBatches.return()
    }
  }

  return exportSlots.runExclusive(() => readSnapshot(database, sendSnapshot))
}
