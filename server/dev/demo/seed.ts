import { DEFAULT_GWP_SET_ID } from '@scopebook/emissions'
import { companies, users } from '../../src/db/schema'
import { createFacility } from '../../src/features/facilities/facility-service'
import { createPeriod } from '../../src/features/periods/period-service'
import type { ReportDependencies } from '../../src/features/reports/report-service'
import { setTarget } from '../../src/features/targets/target-service'
import { seedAccounts } from './accounts'
import { DEMO_FACILITIES } from './activities'
import { buildActivityEntries, insertDemoEntries } from './entries'
import { seedApprovedReport } from './report'

const YEAR_COUNT = 3
const TARGET_YEAR_COUNT = 6

async function seedDemoData(dependencies: ReportDependencies): Promise<void> {
  const { database } = dependencies
  const { admin, editor } = await seedAccounts(database)
  const baseYear = new Date().getUTCFullYear() - YEAR_COUNT
  await setTarget(database, admin, {
    baseYear,
    targetYear: baseYear + TARGET_YEAR_COUNT,
    reductionPercent: 18,
    scopes: [1, 2, 3],
  })

  const facilities = []
  for (const { activities, ...input } of DEMO_FACILITIES) {
    facilities.push({ ...(await createFacility(database, admin, input)), activities })
  }

  for (let yearIndex = 0; yearIndex < YEAR_COUNT; yearIndex++) {
    const year = baseYear + yearIndex
    const demoYear = { year, yearIndex, isLatest: yearIndex === YEAR_COUNT - 1 }
    const period = await createPeriod(database, admin, {
      year,
      standard: yearIndex === 0 ? 'ISO_14064_1' : 'GHG_PROTOCOL',
      startDate: `${year}-01-01`,
      endDate: `${year}-12-31`,
      gwpSetId: DEFAULT_GWP_SET_ID,
    })
    const demoEntries = facilities.flatMap(({ id, activities }) =>
      activities.flatMap((activity) => buildActivityEntries(id, activity, demoYear)),
    )
    await insertDemoEntries(database, editor, period.id, demoEntries)
    if (year === baseYear) await seedApprovedReport(dependencies, { admin, editor }, period)
  }
}

/** Adds the test logins and the demo company, unless the database has any company or user. */
export function seedEmptyDatabase(dependencies: ReportDependencies): Promise<void> {
  const { $client } = dependencies.database
  // The services' own transactions become savepoints, so an interrupted seed leaves nothing behind.
  return dependencies.database.transaction(async (transaction) => {
    const rowCount = (await transaction.$count(companies)) + (await transaction.$count(users))
    if (rowCount > 0) return
    await seedDemoData({ ...dependencies, database: Object.assign(transaction, { $client }) })
  })
}
