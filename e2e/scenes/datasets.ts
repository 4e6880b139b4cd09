import {
  addApiClient,
  createCompany,
  createEmptyCompany,
  createMember,
  getDemoAccount,
} from '../support/accounts'

const LARGE_FACILITY_COUNT = 500

function createLongName(prefix: string) {
  return `${prefix} of the Mecklenburg-Vorpommern precision components and logistics cooperative`
    .slice(0, 80)
    .trim()
}

/** The ids that replace `[id]` in a route, by the route's first segment. */
async function loadIds({ api }) {
  const [periods, facilities, reports] = await Promise.all([
    api.period.list.query(),
    api.facility.list.query({}),
    api.report.list.query({}),
  ])
  const periodId = periods.items[0].id
  const [entry] = (await api.entry.list.query({ periodId })).items
  return {
    periods: periodId,
    facilities: entry?.facilityId ?? facilities.items[0].id,
    entries: entry?.id,
    factors: entry?.factorId,
    reports: reports.items[0]?.id,
  }
}

async function toDataset(account) {
  return { account, ids: await loadIds(account) }
}

async function loadDemo(loginName) {
  return toDataset(await addApiClient(getDemoAccount(loginName)))
}

/** A company whose report has gone through `actions`. */
async function createReportDataset(...actions: ('submit' | 'approve' | 'reject')[]) {
  const { admin, period, createEntry } = await createCompany()
  await Promise.all([1, 2, 4, 5, 5].map((month) => createEntry({ month })))
  const { id } = await admin.api.report.generate.mutate({ periodId: period.id })
  for (const action of actions) {
    await admin.api.report[action].mutate({ id, comment: 'March is missing, and May is doubled.' })
  }
  return toDataset(admin)
}

async function createVoidedDataset() {
  const dataset = await createReportDataset('submit', 'approve')
  const { account, ids } = dataset
  await account.api.period.reopen.mutate({ id: ids.periods, reason: 'A meter was misread.' })
  return dataset
}

/** One entry of 0.004 t. */
async function createTinyDataset() {
  const { admin, createEntry } = await createCompany()
  await createEntry({ quantity: 1.488 })
  return toDataset(admin)
}

/** Names of 80 characters, 500 facilities and a total of 12,345,678.90 t. */
async function createLargeDataset() {
  const { admin, period, createEntry } = await createCompany({
    name: createLongName('Northern Holding'),
    adminName: createLongName('Maximiliane Alexandra'),
  })
  const { api } = admin
  await createMember(admin, { canEdit: true }, createLongName('Konstantinos Christodoulos'))
  const facilities = await Promise.all(
    Array.from({ length: LARGE_FACILITY_COUNT - 1 }, (_, index) =>
      api.facility.create.mutate({
        name: createLongName(`Site ${index + 1}`),
        type: 'warehouse',
        country: 'BA',
        city: 'Bosanska Gradiška',
        areaM2: 1_250_000,
      }),
    ),
  )
  const tonnesByCategory = { stationary_fuel: 7_000_000, electricity: 5_000_000, waste: 345_678.9 }
  for (const [index, [category, tonnes]] of Object.entries(tonnesByCategory).entries()) {
    const factor = await api.factor.create.mutate({
      name: createLongName('Supplier mix'),
      category,
      activityUnit: 'kWh',
      region: 'BA',
      year: 2025,
      source: createLongName('Certificate'),
      co2eDirect: 10,
    })
    await createEntry({
      facilityId: facilities[index].id,
      factorId: factor.id,
      month: 3 - index,
      quantity: Math.round(tonnes * 100),
      unit: 'kWh',
      note: createLongName('Invoice'),
    })
  }
  await api.target.set.mutate({
    baseYear: 2025,
    targetYear: 2050,
    reductionPercent: 90,
    scopes: [1, 2, 3],
  })
  await api.report.generate.mutate({ periodId: period.id })
  return toDataset(admin)
}

const DATASET_LOADERS = {
  signedOut: async () => ({}),
  unlinked: async () => ({ account: getDemoAccount('unlinked') }),
  admin: () => loadDemo('admin'),
  viewer: () => loadDemo('viewer'),
  newCompany: async () => ({ account: await createEmptyCompany() }),
  noEntries: async () => toDataset((await createCompany()).admin),
  tiny: createTinyDataset,
  large: createLargeDataset,
  draft: () => createReportDataset(),
  locked: () => createReportDataset('submit'),
  rejected: () => createReportDataset('submit', 'reject'),
  voided: createVoidedDataset,
  /** For the scenes that store something. */
  writable: async () => toDataset((await createCompany()).admin),
}

export type DatasetName = keyof typeof DATASET_LOADERS

const datasets = new Map()

/** Returns `{ account, ids }`. A worker's scenes share each dataset. */
export function loadDataset(name: DatasetName) {
  if (!datasets.has(name)) datasets.set(name, DATASET_LOADERS[name]())
  return datasets.get(name)
}
