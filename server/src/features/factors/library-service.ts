import type { GwpSet, GwpSetId } from '@scopebook/emissions'
import type { FactorLibrary } from '@scopebook/emissions/library'
import { eq, gt, max, sql } from 'drizzle-orm'
import { getOnlyRow, type Database, type Queryable } from '../../db/client'
import { factors, factorSources, gwpSets } from '../../db/schema'
import type { LibraryChanges } from './factor-schemas'

const INSERT_BATCH_SIZE = 1000

/** Adds the factors that are newer than the database's. A stored factor's values never change. */
export function installFactorLibrary(database: Database, library: FactorLibrary): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction.insert(gwpSets).values(library.gwpSets).onConflictDoNothing()
    await transaction.insert(factorSources).values(library.sources).onConflictDoNothing()

    const { installedVersion } = await transaction
      .select({ installedVersion: max(factors.libraryVersion) })
      .from(factors)
      .then(getOnlyRow)
    const changedFactors = library.factors.filter(
      (factor) => factor.libraryVersion > (installedVersion ?? 0),
    )
    for (let offset = 0; offset < changedFactors.length; offset += INSERT_BATCH_SIZE) {
      await transaction
        .insert(factors)
        .values(changedFactors.slice(offset, offset + INSERT_BATCH_SIZE))
        .onConflictDoUpdate({
          target: factors.id,
          set: { archived: sql`excluded.archived`, libraryVersion: sql`excluded.library_version` },
        })
    }
  })
}

/** Returns what a phone that bundles library version `sinceVersion` lacks. */
export async function listLibraryChanges(
  database: Queryable,
  sinceVersion: number,
): Promise<LibraryChanges> {
  const changedFactors = await database
    .select()
    .from(factors)
    .where(gt(factors.libraryVersion, sinceVersion))
  const sourceIds = new Set(changedFactors.map((factor) => factor.sourceId))
  const sources = await database.select().from(factorSources)
  return { factors: changedFactors, sources: sources.filter(({ id }) => sourceIds.has(id)) }
}

export function listGwpSets(database: Queryable): Promise<GwpSet[]> {
  return database.select().from(gwpSets).orderBy(gwpSets.id)
}

export function getGwpSet(database: Queryable, id: GwpSetId): Promise<GwpSet> {
  return database.select().from(gwpSets).where(eq(gwpSets.id, id)).then(getOnlyRow)
}
