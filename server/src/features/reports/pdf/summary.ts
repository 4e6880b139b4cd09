import {
  CATEGORY_DETAILS,
  DEFAULT_VERIFICATION_STATEMENT,
  formatPeriodLabel,
  SCOPES,
} from '@scopebook/emissions'
import type { Column, Content } from 'pdfmake/interfaces'
import { buildCallout, buildNote, buildSwatchLabel } from './blocks'
import { buildBar, buildDonut, buildMonthlyChart } from './charts'
import {
  calculateScopePercentages,
  getScopeTotal,
  hasScopeEntries,
  listScopeSegments,
} from './edition'
import {
  formatChange,
  formatCount,
  formatDate,
  formatDateRange,
  formatRatio,
  formatShare,
  formatTonnes,
  NO_VALUE,
  NOT_QUANTIFIED,
} from './format'
import { isComparable, isPeriodUnfinished, type ReportContext } from './report-context'
import { COLORS, SCOPE_COLORS } from './theme'

const TOP_SOURCE_COUNT = 5
const BAR_WIDTH = 285

function buildTitle(text: string, unit = 'tCO₂e'): Content {
  return {
    text: [
      { text, style: 'subheading' },
      { text: `\u2002${unit}`, style: 'caption' },
    ],
    margin: [0, 22, 0, 8],
  }
}

function describePeriod(context: ReportContext): string {
  const { comparisons, period, totals, gwpSet } = context.snapshot
  const { previousYear } = comparisons
  if (isPeriodUnfinished(context)) {
    return `The period had not ended on ${formatDate(context.record.generatedAt)}, when this report was generated.`
  }
  if (!previousYear || previousYear.co2eKg === 0 || !isComparable(context, previousYear)) {
    return formatDateRange(period)
  }
  const change = formatChange(previousYear.co2eKg, totals.co2eKg)
  const gwpNote = previousYear.gwpSetId === gwpSet.id ? '' : ` under ${previousYear.gwpSetId}`
  return `${change} against ${formatPeriodLabel(previousYear)} (${formatTonnes(previousYear.co2eKg)} tCO₂e${gwpNote})`
}

function buildHeadline(context: ReportContext): Content {
  const { totals, period, facilities } = context.snapshot
  const facilityCount = facilities.filter(({ entryCount }) => entryCount > 0).length
  const basis = `${formatCount(totals.entryCount, 'entry', 'entries')} at ${formatCount(facilityCount, 'facility', 'facilities')}`
  return buildCallout(
    {
      stack: [
        {
          text: `Total emissions, ${formatPeriodLabel(period)} · ${basis}`,
          color: COLORS.onBrandMuted,
        },
        {
          text: [
            { text: formatTonnes(totals.co2eKg), fontSize: 36, bold: true, color: COLORS.card },
            { text: '\u2002tCO₂e', fontSize: 13, color: COLORS.onBrandMuted },
          ],
        },
        { text: describePeriod(context), color: COLORS.mint, bold: true },
      ],
      margin: [8, 7, 8, 7],
    },
    COLORS.brand,
  )
}

function buildSplit({ snapshot, edition }: ReportContext): Content {
  const { totalsByScope } = snapshot
  const segments = listScopeSegments(totalsByScope)
  const percentages = calculateScopePercentages(totalsByScope)
  const columns = SCOPES.map((scope, index): Column => {
    const co2eKg = getScopeTotal(totalsByScope, scope)
    const [share, amount] = hasScopeEntries(snapshot, scope)
      ? [formatShare(percentages?.[index], co2eKg), `${formatTonnes(co2eKg)} tCO₂e`]
      : [NO_VALUE, NOT_QUANTIFIED]
    const label: Content = [
      { text: edition.groups[scope].label, bold: true },
      { text: edition.groups[scope].summary, color: COLORS.mutedText },
      { text: share, fontSize: 22, bold: true, marginTop: 4 },
      amount,
    ]
    return { width: 125, stack: [buildSwatchLabel(SCOPE_COLORS[scope], label)], marginTop: 11 }
  })
  return { columns: [{ width: 120, stack: [buildDonut(segments, 94)] }, ...columns], marginTop: 22 }
}

function buildTopSources({ snapshot: { categories } }: ReportContext): Content {
  const largest = categories
    .toSorted((first, second) => second.co2eKg - first.co2eKg)
    .slice(0, TOP_SOURCE_COUNT)
  const maxCo2eKg = largest[0]?.co2eKg ?? 0
  return largest.map(({ category, scope, co2eKg }) => ({
    columns: [
      { width: 120, text: CATEGORY_DETAILS[category].label },
      {
        width: BAR_WIDTH,
        stack: [buildBar([{ value: co2eKg, color: SCOPE_COLORS[scope] }], maxCo2eKg, BAR_WIDTH)],
      },
      { text: formatTonnes(co2eKg), bold: true, alignment: 'right' },
    ],
    marginBottom: 6,
  }))
}

function buildKeyFacts({ snapshot, edition }: ReportContext): Content {
  const { totals, gwpSet, disclosures, scope2MarketCo2eKg } = snapshot
  const marketText = hasScopeEntries(snapshot, 2)
    ? `${formatTonnes(scope2MarketCo2eKg)} tCO₂e`
    : NOT_QUANTIFIED
  const facts = [
    [`${edition.groups[2].label}, market-based`, marketText],
    ['From estimated data', formatRatio(totals.estimatedCo2eKg, totals.co2eKg)],
    ['Warming potentials', `IPCC ${gwpSet.id}, 100-year`],
    ['Verification', disclosures.verification ? 'See section 6' : DEFAULT_VERIFICATION_STATEMENT],
  ]
  const columns = facts.map(([label = '', value = '']) => [
    { text: label, style: 'caption' },
    { text: value, bold: true, marginTop: 1 },
  ])
  return { stack: [buildCallout({ columns }, COLORS.background)], marginTop: 16 }
}

export function buildSummary(context: ReportContext): Content {
  return [
    { text: 'Summary', style: 'heading', marginBottom: 10, outline: true, pageBreak: 'before' },
    buildHeadline(context),
    buildSplit(context),
    buildTitle('Monthly trend'),
    buildMonthlyChart(context.snapshot.months, 180),
    buildTitle('Largest sources'),
    buildTopSources(context),
    buildKeyFacts(context),
    buildNote(
      'tCO₂e is tonnes of carbon dioxide equivalent. Totals count purchased energy by the location-based method. Figures are summed before they are rounded, so a column may differ from its total in the last digit.',
    ),
  ]
}
