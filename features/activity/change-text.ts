import {
  CATEGORY_DETAILS,
  DISCLOSURE_DETAILS,
  DISCLOSURE_KEYS,
  FACILITY_TYPE_LABELS,
  formatIsoDate,
  formatScopes,
  formatYearMonth,
  getRegionName,
  MARKET_INSTRUMENT_LABELS,
  STANDARD_LABELS,
  UNIT_DETAILS,
  type Permission,
} from '@scopebook/emissions'
import { formatPercent } from '@/features/target/target-text'
import type { Schemas } from '@/lib/api/types'
import type { Format } from '@/lib/format/use-format'

export type AuditEvent = Schemas['AuditEvent']
export type AuditState = Schemas['AuditState']

/** Returns a falsy value if the state has no value for the field. */
type ValueFormatter = (state: AuditState, format: Format) => string | false | 0 | null | undefined

const PERMISSION_NAMES: [Permission, string][] = [
  ['isAdmin', 'admin'],
  ['canView', 'view'],
  ['canEdit', 'edit'],
  ['canDelete', 'delete'],
  ['canExport', 'export'],
]

export const formatStateQuantity: ValueFormatter = ({ quantity, unit }, format) =>
  quantity && unit && format.formatQuantity(quantity, unit)

export const formatStateMonth: ValueFormatter = ({ year, month }) =>
  year && month && formatYearMonth({ year, month })

function formatMass(kilograms: number, format: Format): string {
  return `${format.formatExact(kilograms)} kg`
}

const formatInstrument: ValueFormatter = ({ marketInstrument }, { formatExact }) => {
  if (!marketInstrument) return null
  const { type, coveredQuantity, kgCo2ePerUnit, residualKgCo2ePerUnit } = marketInstrument
  const rest =
    residualKgCo2ePerUnit === undefined
      ? ''
      : `, the rest at ${formatExact(residualKgCo2ePerUnit)} kg`
  return `${MARKET_INSTRUMENT_LABELS[type]} for ${formatExact(coveredQuantity)} at ${formatExact(kgCo2ePerUnit)} kg${rest}`
}

/** Maps each label to the wording of its value, in the order in which changes are listed. */
const FIELDS: Partial<Record<AuditEvent['subjectType'], Record<string, ValueFormatter>>> = {
  entry: {
    Facility: (state) => state.facilityName,
    Factor: (state) => state.factorName,
    'Factor year': (state) => state.factorYear?.toString(),
    'Factor region': (state) => state.factorRegion && getRegionName(state.factorRegion),
    Month: formatStateMonth,
    Amount: formatStateQuantity,
    'Warming potentials': (state) => state.gwpSetId,
    Emissions: ({ co2eKg = 0 }, format) => `${format.formatKilograms(co2eKg)} kg`,
    'Market instrument': formatInstrument,
    'Data quality': (state) => (state.isEstimated ? 'estimated' : 'measured'),
    Note: (state) => state.note && `“${state.note}”`,
    Photos: (state) => String(state.photoKeys?.length || ''),
  },
  facility: {
    Name: (state) => state.name,
    Type: (state) => state.type && FACILITY_TYPE_LABELS[state.type],
    Country: (state) => state.country && getRegionName(state.country),
    City: (state) => state.city,
    'Floor area': (state, format) => state.areaM2 && `${format.formatExact(state.areaM2)} m²`,
  },
  factor: {
    Name: (state) => state.name,
    Category: (state) => state.category && CATEGORY_DETAILS[state.category].label,
    Unit: (state) => state.activityUnit && UNIT_DETAILS[state.activityUnit].symbol,
    'CO₂e': ({ co2eDirect }, format) =>
      typeof co2eDirect === 'number' && formatMass(co2eDirect, format),
    'CO₂': ({ co2 }, format) => co2 && formatMass(co2, format),
    'CH₄': ({ ch4 }, format) => ch4 && formatMass(ch4, format),
    'N₂O': ({ n2o }, format) => n2o && formatMass(n2o, format),
    'Biogenic CO₂': ({ biogenicCo2 }, format) => biogenicCo2 && formatMass(biogenicCo2, format),
    Source: (state) => state.source,
    Region: (state) => state.region && getRegionName(state.region),
    Year: (state) => String(state.year),
  },
  period: {
    Year: (state) => String(state.year),
    Standard: (state) => state.standard && STANDARD_LABELS[state.standard],
    Start: (state) => state.startDate && formatIsoDate(state.startDate),
    End: (state) => state.endDate && formatIsoDate(state.endDate),
    'Warming potentials': (state) => state.gwpSetId,
  },
  target: {
    'Base year': (state) => String(state.baseYear),
    'Target year': (state) => String(state.targetYear),
    Reduction: ({ reductionPercent = 0 }, format) => formatPercent(reductionPercent, format),
    Scopes: (state) => state.scopes && formatScopes(state.scopes),
  },
}

/** Changes that can leave the worded value as it was. */
const REPLACEMENTS = [
  { field: 'factorId', label: 'Factor', text: 'Factor replaced by one of the same name' },
  { field: 'photoKeys', label: 'Photos', text: 'Photos replaced' },
]

function listPermissionChanges({ before, after }: AuditEvent): string[] {
  if (!after) return []
  const listNames = (isGranted: boolean) =>
    PERMISSION_NAMES.filter(
      ([key]) => after[key] === isGranted && Boolean(before?.[key]) !== isGranted,
    )
      .map(([, name]) => name)
      .join(', ')
  const [granted, removed] = [listNames(true), listNames(false)]
  return [granted && `Given: ${granted}`, removed && `Removed: ${removed}`].filter(Boolean)
}

function listDisclosureChanges({ before, changedFields }: AuditEvent): string[] {
  const labels = DISCLOSURE_KEYS.filter((key) => changedFields.includes(key)).map(
    (key) => DISCLOSURE_DETAILS[key].label,
  )
  return before && labels.length > 0 ? [`Changed: ${labels.join(', ')}`] : []
}

function listFieldChanges(
  { subjectType, before, after, changedFields }: AuditEvent,
  format: Format,
): string[] {
  if (!before || !after) return []
  return Object.entries(FIELDS[subjectType] ?? {}).flatMap(([label, formatValue]) => {
    const [earlier, later] = [before, after].map((state) => formatValue(state, format) || 'none')
    if (earlier !== later) return `${label}: ${earlier} → ${later}`
    const replacement = REPLACEMENTS.find((candidate) => candidate.label === label)
    return replacement && changedFields.includes(replacement.field) ? replacement.text : []
  })
}

/** Returns one line per change, such as "Amount: 1,000 L → 1,200 L". */
export function listChanges(event: AuditEvent, format: Format): string[] {
  switch (event.subjectType) {
    case 'membership':
      return listPermissionChanges(event)
    case 'disclosures':
      return listDisclosureChanges(event)
    case 'report': {
      const comment =
        event.action === 'voided' ? event.after?.voidReason : event.after?.reviewComment
      return comment ? [`“${comment}”`] : []
    }
    case 'import': {
      const keptCount = event.after?.keptEntryCount
      return keptCount
        ? [`Kept: ${format.formatCount(keptCount, 'entry', 'entries')} edited since`]
        : []
    }
    default:
      return listFieldChanges(event, format)
  }
}
