import { Semaphore, withTimeout, type SemaphoreInterface } from 'async-mutex'
import type { Database, Transaction } from '../../db/client'
import type { Actor } from '../../lib/actor'
import { DomainError } from '../../lib/domain-error'

export const MAX_CONCURRENT_ENTRY_WRITES = 3
const SLOT_TIMEOUT_MS = 30_000

/** One small object per company that has written an entry through this process. */
const slotsByCompany = new Map<string, SemaphoreInterface>()

function createSlots(): SemaphoreInterface {
  return withTimeout(
    new Semaphore(MAX_CONCURRENT_ENTRY_WRITES),
    SLOT_TIMEOUT_MS,
    new DomainError(
      'SERVICE_UNAVAILABLE',
      `No write slot became free within ${SLOT_TIMEOUT_MS} ms`,
    ),
  )
}

/**
 * Runs `write` in a transaction. While an import or a recalculation holds a period's lock, a
 * company's writes queue here. On the lock itself each would hold a pooled connection, and
 * together they would stall every other company.
 */
export function runEntryWrite<Result>(
  database: Database,
  { companyId }: Actor,
  write: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const slots = slotsByCompany.get(companyId) ?? createSlots()
  slotsByCompany.set(companyId, slots)
  return slots.runExclusive(() => database.transaction(write))
}
