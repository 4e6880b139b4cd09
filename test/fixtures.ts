import { resolvePermissions } from '@scopebook/emissions'
import type { NewEntry } from '@/features/queue/queued-entry'
import type { CurrentUser, Entry, Period, Schemas } from '@/lib/api/types'

/** View only, unless `permissions` grants more. */
export function buildUser(permissions = {}, overrides = {}): CurrentUser {
  const viewOnly = {
    canView: true,
    canEdit: false,
    canDelete: false,
    canExport: false,
    isAdmin: false,
  }
  return {
    id: 'user-1',
    email: 'anna@example.test',
    fullName: 'Anna Lindqvist',
    status: 'active',
    companyId: 'company-1',
    companyName: 'Test Components',
    companyCountry: 'DE',
    permissions: resolvePermissions({ ...viewOnly, ...permissions }),
    ...overrides,
  }
}

export function buildPeriod(overrides = {}): Period {
  return {
    id: 'period-2025',
    companyId: 'company-1',
    year: 2025,
    standard: 'GHG_PROTOCOL',
    startDate: '2025-01-01',
    endDate: '2025-12-31',
    status: 'open',
    lockReason: null,
    gwpSetId: 'AR6',
    entryCount: 1,
    totalCo2eKg: 2688.25,
    ...overrides,
  }
}

export function buildFacility(overrides = {}): Schemas['FacilitySummary'] {
  return {
    id: 'facility-1',
    companyId: 'company-1',
    name: 'Hamburg office',
    type: 'office',
    country: 'DE',
    city: 'Hamburg',
    areaM2: 1000,
    archived: false,
    entryCount: 1,
    co2eKg: 2688.25,
    totalsByScope: { s1: 2688.25, s2: 0, s3: 0 },
    ...overrides,
  }
}

/** A company factor: 1,000 L gives 2,688.25 kg CO₂e under AR6. */
export function buildFactor(overrides = {}): Schemas['Factor'] {
  return {
    id: 'factor-1',
    seriesId: 'factor-1',
    companyId: 'company-1',
    name: 'Fleet diesel',
    scope: 1,
    category: 'mobile_fuel',
    activityUnit: 'L',
    region: 'DE',
    year: 2025,
    co2: 2.68,
    ch4: 0.0001,
    n2o: 0.00002,
    co2eDirect: null,
    biogenicCo2: 0,
    density: null,
    refrigerant: null,
    source: 'Supplier data sheet',
    sourceId: null,
    tags: [],
    archived: false,
    ...overrides,
  }
}

export function buildEntry(overrides = {}): Entry {
  return {
    id: 'entry-1',
    companyId: 'company-1',
    facilityId: 'facility-1',
    facilityName: 'Hamburg office',
    periodId: 'period-2025',
    factorId: 'factor-1',
    factorName: 'Fleet diesel',
    scope: 1,
    category: 'mobile_fuel',
    year: 2025,
    month: 3,
    quantity: 1000,
    unit: 'L',
    convertedQuantity: 1000,
    co2eKg: 2688.25,
    marketCo2eKg: 2688.25,
    gwpSetId: 'AR6',
    marketInstrument: null,
    isEstimated: false,
    note: '',
    photoKeys: [],
    version: 1,
    createdBy: 'user-1',
    createdByName: 'Anna Lindqvist',
    createdAt: '2025-04-02T09:00:00.000Z',
    updatedAt: '2025-04-02T09:00:00.000Z',
    ...overrides,
  }
}

/** The totals of the entry that `buildEntry` returns. */
export function buildDashboard(overrides = {}): Schemas['Dashboard'] {
  const { id, name, areaM2, co2eKg, totalsByScope } = buildFacility()
  return {
    totalCo2eKg: co2eKg,
    entryCount: 1,
    estimatedCo2eKg: 0,
    months: Array.from({ length: 12 }, (_, index) => ({
      year: 2025,
      month: index + 1,
      co2eKg: index === 2 ? co2eKg : null,
      previousCo2eKg: null,
    })),
    previousPeriod: null,
    comparison: null,
    scopes: [
      { scope: 1, co2eKg, percent: 100 },
      { scope: 2, co2eKg: 0, percent: 0 },
      { scope: 3, co2eKg: 0, percent: 0 },
    ],
    scope2: { locationCo2eKg: 0, marketCo2eKg: 0 },
    categories: [{ category: 'mobile_fuel', co2eKg }],
    facilities: [{ id, name, areaM2, co2eKg, totalsByScope }],
    ...overrides,
  }
}

export function buildReport(overrides = {}): Schemas['Report'] {
  const generatedAt = '2026-01-08T14:02:00.000Z'
  return {
    id: 'report-1',
    periodId: 'period-2025',
    version: 1,
    status: 'draft',
    standard: 'GHG_PROTOCOL',
    startDate: '2025-01-01',
    endDate: '2025-12-31',
    totalCo2eKg: 2688.25,
    totalsByScope: { s1: 2688.25, s2: 0, s3: 0 },
    scope2MarketCo2eKg: 0,
    estimatedCo2eKg: 0,
    entryCount: 1,
    facilityCount: 1,
    missingDisclosures: [],
    pdfKey: null,
    generatedAt,
    submittedBy: null,
    reviewedBy: null,
    reviewComment: null,
    isOutdated: false,
    isSelfApproved: false,
    canReview: false,
    timeline: [
      {
        action: 'generated',
        userId: 'user-1',
        userName: 'Anna Lindqvist',
        occurredAt: generatedAt,
        comment: null,
      },
    ],
    ...overrides,
  }
}

/** What the wizard hands to the queue. */
export function buildNewEntry(input = {}, photoUris = []): NewEntry {
  const { facilityId, periodId, factorId, month, quantity, unit } = buildEntry()
  const { facilityName, factorName, category, year, co2eKg } = buildEntry()
  return {
    input: { id: 'queued-1', facilityId, periodId, factorId, month, quantity, unit, ...input },
    photos: photoUris.map((uri) => ({ uri })),
    summary: { facilityName, factorName, category, year, co2eKg },
  }
}
