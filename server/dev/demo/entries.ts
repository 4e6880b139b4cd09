import { randomUUID } from 'node:crypto'
import { selectEdition, type EmissionFactor } from '@scopebook/emissions'
import { loadFactorLibrary } from '@scopebook/emissions/library'
import { eq } from 'drizzle-orm'
import type { Database } from '../../src/db/client'
import { entries } from '../../src/db/schema'
import type { EntryFields } from '../../src/features/entries/entry-schemas'
import { registerInsertedEntries } from '../../src/features/entries/entry-service'
import { deriveEntryValues } from '../../src/features/entries/entry-values'
import { getGwpSet } from '../../src/features/factors/library-service'
import { lockPeriodRow } from '../../src/features/periods/period-access-service'
import type { Actor } from '../../src/lib/actor'
import { requireFound } from '../../src/lib/domain-error'
import { computeSha256 } from '../../src/lib/hash'
import type { DemoActivity } from './activities'

const ANNUAL_REDUCTION = 0.035
const MAX_VARIATION = 0.05

export interface DemoEntry extends EntryFields {
  factor: EmissionFactor
}

export interface DemoYear {
  year: number
  /** 0 for the oldest year. */
  yearIndex: number
  isLatest: boolean
}

function findFactor(seriesId: string, year: number): EmissionFactor {
  const editions = loadFactorLibrary().factors.filter(
    (factor) => factor.seriesId === seriesId && !factor.archived,
  )
  return requireFound(selectEdition(editions, year), 'Factor series', seriesId)
}

/** A multiplier near 1 that depends on `seed` alone, so every seeded database is the same. */
function computeVariation(seed: string): number {
  const fraction = Number.parseInt(computeSha256(seed).slice(0, 4), 16) / 0xffff
  return 1 + (2 * fraction - 1) * MAX_VARIATION
}

export function buildActivityEntries(
  facilityId: string,
  { seriesId, annualQuantity, monthWeights, notes, reviseLatestYear }: DemoActivity,
  { year, yearIndex, isLatest }: DemoYear,
): DemoEntry[] {
  const factor = findFactor(seriesId, year)
  const totalWeight = monthWeights.reduce((sum, weight) => sum + weight)
  const quantityPerWeight = (annualQuantity * (1 - ANNUAL_REDUCTION) ** yearIndex) / totalWeight

  return monthWeights.flatMap((weight, monthIndex) => {
    if (weight === 0) return []
    const month = monthIndex + 1
    const variation = computeVariation(`${seriesId} ${annualQuantity} ${yearIndex} ${month}`)
    const quantity = quantityPerWeight * weight * variation
    const regular: EntryFields = {
      facilityId,
      factorId: factor.id,
      month,
      quantity: Number(quantity.toFixed(quantity < 100 ? 1 : 0)),
      unit: factor.activityUnit,
      note: notes?.[month] ?? '',
      photoKeys: [],
      isEstimated: false,
      marketInstrument: null,
    }
    const fields = isLatest && reviseLatestYear ? reviseLatestYear(regular) : regular
    return fields ? [{ ...fields, factor }] : []
  })
}

/** Fills an empty period in one statement, with the rollups and audit events of any other write. */
export function insertDemoEntries(
  database: Database,
  actor: Actor,
  periodId: string,
  demoEntries: DemoEntry[],
): Promise<void> {
  return database.transaction(async (transaction) => {
    const period = await lockPeriodRow(transaction, actor.companyId, periodId)
    const gwpSet = await getGwpSet(transaction, period.gwpSetId)
    const rows = demoEntries
      .toSorted((first, second) => first.month - second.month)
      .map(({ factor, ...fields }) => ({
        ...deriveEntryValues(fields, { period, factor, gwpSet }),
        id: randomUUID(),
        companyId: actor.companyId,
        periodId,
        createdBy: actor.userId,
      }))
    await transaction.insert(entries).values(rows)
    await registerInsertedEntries(transaction, actor, periodId, eq(entries.periodId, periodId))
  })
}
