import type { Handlers } from './fake-api'
import { buildDashboard, buildEntry, buildFacility, buildFactor, buildPeriod } from './fixtures'

/** A company with one facility, one open period, one factor and one entry. */
export const DEFAULT_HANDLERS: Handlers = {
  routes: { '/health': () => ({ status: 'ok' }), '/auth/logout': () => ({}) },
  audit: { listEntryHistory: () => ({ items: [], nextCursor: null }) },
  check: {
    getCounts: () => ({ unusual_amount: 0, duplicate: 0, missing_month: 0 }),
    getCoverage: () => ({ months: [], rows: [], missingMonths: [] }),
    inspectEntry: () => ({ unusualAmount: null, duplicateCount: 0 }),
  },
  report: { list: () => ({ items: [] }) },
  target: { get: () => ({ progress: null, yearTotals: [] }) },
  dashboard: { get: () => buildDashboard() },
  period: { list: () => ({ items: [buildPeriod()] }) },
  facility: {
    list: () => ({ items: [buildFacility()] }),
    get: () => ({ ...buildFacility(), hasEntries: true }),
  },
  factor: {
    listCompany: () => ({ items: [buildFactor()] }),
    listLibraryChanges: () => ({ factors: [], sources: [] }),
  },
  entry: {
    get: () => ({ ...buildEntry(), factor: buildFactor() }),
    list: () => ({
      items: [buildEntry()],
      nextCursor: null,
      entryCount: 1,
      totalCo2eKg: 2688.25,
      monthTotals: [{ month: 3, co2eKg: 2688.25 }],
    }),
    listRecent: () => ({ items: [] }),
  },
}
