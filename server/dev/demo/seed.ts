import { DEFAULT_GWP_SET_ID } from '@scopebook/emissions'
import type { Database } from '../../src/db/client'
import { companies, users } from '../../src/db/schema'
import { createFacility } from '../../src/features/facilities/facility-service'
import { createPeriod } from '../../src/features/periods/period-service'
import { seedAccounts } from './accounts'
import { DEMO_FACILITIES } from './activities'
import { buildActivityEntries, insertDemoEntries } from './entries'

const YEAR_COUNT = 3

async function seedDemoData(database: Database): Promise<void> {
  const { admin, editor } = await seedAccounts(database)

  const facilities = []
  for (const { activities, ...input } of DEMO_FACILITIES) {
    facilities.push({ ...(await createFacility(database, admin, input)), activities })
  }

  for (let yearIndex = 0; yearIndex < YEAR_COUNT; yearIndex++) {
    const year = new Date().getUTCFullYear() - YEAR_COUNT + yearIndex
    const period = await createPeriod(database, admin, {
      year,
      standard: yearIndex === 0 ? 'ISO_14064_1' : 'GHG_PROTOCOL',
      startDate: `${year}-01-01`,
      endDate: `${year}-12-31`,
      gwpSetId: DEFAULT_GWP_SET_ID,
    })
    const demoEntries = facilities.flatMap(({ id, activities }) =>
      activities.flatMap((activity) => buildActivityEntries(id, activity, { year, yearIndex })),
    )
    await insertDemoEntries(database, editor, period.id, demoEntries)
  }
}

/** Adds the test logins and the demo company, unless the database has any company or user. */
export function seedEmptyDatabase(database: Database): Promise<void> {
  // The services' own transactions become savepoints, so an interrupted seed leaves nothing behind.
  return database.transaction(async (transaction) => {
    const rowCount = (await transaction.$count(companies)) + (await transaction.$count(users))
    if (rowCount > 0) return
    await seedDemoData(Object.assign(transaction, { $client: database.$client }))
  })
}
