import { FACILITY_TYPE_LABELS, formatYearMonth, getRegionName, SCOPES } from '@scopebook/emissions'
import type { Content } from 'pdfmake/interfaces'
import type { TotalsByScope } from '../../totals/totals-service'
import type { FacilityResult, ReportSnapshot } from '../report-snapshot'
import {
  buildCaptionedCell,
  buildHeading,
  buildSubheading,
  buildSwatchLabel,
  buildTable,
  type Row,
} from './blocks'
import { buildBar } from './charts'
import { getScopeTotal, getShortLabel, listScopeSegments } from './edition'
import { formatExact, formatFixed, formatTonnes, NO_VALUE } from './format'
import type { ReportContext } from './report-context'
import { COLORS, SCOPE_COLORS } from './theme'

const CHARTED_FACILITY_COUNT = 10
const BAR_WIDTH = 235
/** About a page. A longer table would push the method and the approval record to the back. */
const MAX_INLINE_FACILITY_COUNT = 20

export function hasFacilityAppendix({ facilities }: ReportSnapshot): boolean {
  return facilities.length > MAX_INLINE_FACILITY_COUNT
}

function buildMonths({ snapshot: { months } }: ReportContext): Content {
  const maxCo2eKg = Math.max(...months.map(({ co2eKg }) => co2eKg ?? 0))
  return buildTable(
    [
      { title: 'Month' },
      { title: '', width: BAR_WIDTH + 10 },
      { title: 'tCO₂e', width: 80, isNumeric: true },
    ],
    months.map(({ co2eKg, ...yearMonth }) => ({
      variant: co2eKg === null ? 'muted' : 'plain',
      cells: [
        formatYearMonth(yearMonth),
        buildBar([{ value: co2eKg ?? 0, color: COLORS.primary }], maxCo2eKg, BAR_WIDTH),
        co2eKg === null ? 'No entries' : formatTonnes(co2eKg),
      ],
    })),
  )
}

function buildFacilityChart({ snapshot, edition }: ReportContext): Content {
  const emitters = snapshot.facilities.filter(({ co2eKg }) => co2eKg > 0)
  const largest = emitters.slice(0, CHARTED_FACILITY_COUNT)
  if (largest.length < 2) return []

  const maxCo2eKg = Math.max(...largest.map(({ co2eKg }) => co2eKg))
  const legend = SCOPES.map((scope) => ({
    width: 82,
    stack: [buildSwatchLabel(SCOPE_COLORS[scope], edition.groups[scope].label)],
  }))
  const title =
    emitters.length > largest.length
      ? `The ${largest.length} largest facilities`
      : 'Facilities compared'
  return [
    buildSubheading(title, 50 + largest.length * 20),
    buildTable(
      [
        { title: 'Facility' },
        { title: '', width: BAR_WIDTH + 10 },
        { title: 'tCO₂e', width: 80, isNumeric: true },
      ],
      largest.map(({ name, co2eKg, totalsByScope }) => ({
        cells: [
          name,
          buildBar(listScopeSegments(totalsByScope), maxCo2eKg, BAR_WIDTH),
          formatTonnes(co2eKg),
        ],
      })),
    ),
    { columns: legend, style: 'table', color: COLORS.mutedText, margin: [175, 6, 0, 0] },
  ]
}

function describeFacility({ type, city, country, areaM2 }: FacilityResult): string {
  const location = [city, getRegionName(country)].filter(Boolean).join(', ')
  const area = areaM2 && `${formatExact(areaM2)}\u00A0m²`
  return [FACILITY_TYPE_LABELS[type], location, area].filter(Boolean).join(' · ')
}

function listScopeCells(totals: TotalsByScope): string[] {
  return SCOPES.map((scope) => formatTonnes(getScopeTotal(totals, scope)))
}

function buildFacilityRow(facility: FacilityResult): Row {
  const { name, entryCount, co2eKg, areaM2, totalsByScope } = facility
  const label = buildCaptionedCell(name, describeFacility(facility))
  if (entryCount === 0) {
    return {
      variant: 'muted',
      cells: [label, NO_VALUE, NO_VALUE, NO_VALUE, 'No entries', NO_VALUE],
    }
  }
  const intensity = areaM2 ? formatFixed(co2eKg / areaM2, 1) : NO_VALUE
  return { cells: [label, ...listScopeCells(totalsByScope), formatTonnes(co2eKg), intensity] }
}

function buildFacilityTable({ snapshot, edition }: ReportContext): Content {
  const { facilities, totals, totalsByScope } = snapshot
  const titles = [...SCOPES.map((scope) => getShortLabel(edition, scope)), 'Total']
  const totalCells = ['Total', ...listScopeCells(totalsByScope), formatTonnes(totals.co2eKg), '']
  return buildTable(
    [
      { title: '\nFacility' },
      ...titles.map((title) => ({
        title: `${title}\ntCO₂e`,
        width: 66,
        isNumeric: true,
        isBold: title === 'Total',
      })),
      { title: 'kg CO₂e\nper m²', width: 50, isNumeric: true },
    ],
    [...facilities.map(buildFacilityRow), { variant: 'total', cells: totalCells }],
  )
}

export function buildBreakdownSection(context: ReportContext): Content {
  return [
    buildHeading('3', 'Months and facilities', 260),
    buildMonths(context),
    buildFacilityChart(context),
    hasFacilityAppendix(context.snapshot)
      ? []
      : [buildSubheading('All facilities', 150), buildFacilityTable(context)],
  ]
}

export function buildFacilityAppendix(context: ReportContext): Content {
  if (!hasFacilityAppendix(context.snapshot)) return []
  return [buildHeading('D', 'All facilities'), buildFacilityTable(context)]
}
