import { formatPeriodLabel, roundHalfUp, SCOPES, type TargetProgress } from '@scopebook/emissions'
import type { Content } from 'pdfmake/interfaces'
import type { YearResult } from '../report-snapshot'
import {
  buildFacts,
  buildHeading,
  buildNote,
  buildParagraph,
  buildSubheading,
  buildTable,
  type Row,
} from './blocks'
import { buildTargetChart } from './charts'
import { getScopeTotal, hasScopeEntries, type Edition } from './edition'
import {
  formatChange,
  formatExact,
  formatFixed,
  formatTonnes,
  NO_VALUE,
  NOT_QUANTIFIED,
} from './format'
import { isComparable, listDisclosureFacts, type ReportContext } from './report-context'

function buildComparison(context: ReportContext, baseYear: YearResult): Content {
  const { snapshot, edition } = context
  const buildRow = (label: string, baseCo2eKg: number, co2eKg: number | null): Row => ({
    cells: [
      label,
      formatTonnes(baseCo2eKg),
      co2eKg === null ? NOT_QUANTIFIED : formatTonnes(co2eKg),
      co2eKg !== null && isComparable(context, baseYear)
        ? formatChange(baseCo2eKg, co2eKg)
        : NO_VALUE,
    ],
  })
  const scopeRows = SCOPES.map((scope) =>
    buildRow(
      `${edition.groups[scope].label}: ${edition.groups[scope].summary}`,
      getScopeTotal(baseYear.totalsByScope, scope),
      hasScopeEntries(snapshot, scope) ? getScopeTotal(snapshot.totalsByScope, scope) : null,
    ),
  )
  return [
    buildSubheading('Against the base year', 120),
    buildTable(
      [
        { title: 'tCO₂e' },
        { title: formatPeriodLabel(baseYear), width: 90, isNumeric: true },
        { title: formatPeriodLabel(snapshot.period), width: 90, isNumeric: true },
        { title: 'Change', width: 70, isNumeric: true },
      ],
      [
        ...scopeRows,
        { ...buildRow('Total', baseYear.co2eKg, snapshot.totals.co2eKg), variant: 'total' },
      ],
    ),
    isComparable(context, baseYear)
      ? []
      : buildNote('No change is given, since the two figures cover different numbers of months.'),
    baseYear.gwpSetId === snapshot.gwpSet.id
      ? []
      : buildNote(
          `The base year uses ${baseYear.gwpSetId} warming potentials, and this period ${snapshot.gwpSet.id}.`,
        ),
  ]
}

function describeTarget(progress: TargetProgress, edition: Edition): string {
  const { target, baseCo2eKg, targetCo2eKg, status } = progress
  const percentText = formatExact(roundHalfUp(target.reductionPercent, 1))
  const goal = `The target is to reduce the emissions of ${edition.formatScopes(target.scopes)} by ${percentText}% between ${target.baseYear} and ${target.targetYear}`
  if (baseCo2eKg === null || targetCo2eKg === null) {
    return `${goal}. No emissions are recorded for ${target.baseYear}, so progress cannot be measured.`
  }
  const figures = `${goal}, from ${formatTonnes(baseCo2eKg)} to ${formatTonnes(targetCo2eKg)}\u00A0tCO₂e.`
  if (!status) return figures

  const change = `${formatFixed(Math.abs(status.reductionPercent), 1)}% ${status.reductionPercent < 0 ? 'above' : 'below'}`
  return `${figures} In ${status.year} they were ${formatTonnes(status.actualCo2eKg)}\u00A0tCO₂e, which is ${change} ${target.baseYear} and ${status.isOnTrack ? 'within' : 'over'} the ${formatTonnes(status.pathCo2eKg)}\u00A0tCO₂e that the path to the target allows.`
}

function buildTarget(progress: TargetProgress, edition: Edition): Content {
  const hasPartialYear = progress.years.some((year) => year.isPartial && year.actualCo2eKg !== null)
  const partialNote = hasPartialYear ? ' A light column is a partial year.' : ''
  const chart = [
    buildTargetChart(progress.years, 180),
    buildNote(
      `Columns are actual emissions in tCO₂e, and the dashed line is the straight path to the target.${partialNote}`,
    ),
  ]
  return [
    buildSubheading('Reduction target', 250),
    buildParagraph(describeTarget(progress, edition)),
    progress.baseCo2eKg === null ? [] : chart,
  ]
}

export function buildBaseYearSection(context: ReportContext): Content {
  const { snapshot } = context
  const { disclosures, period } = snapshot
  const { baseYear, target } = snapshot.comparisons
  const baseYearText = disclosures.baseYear === null ? null : String(disclosures.baseYear)
  const statedEmissions =
    disclosures.baseYearCo2eKg === null
      ? null
      : `${formatTonnes(disclosures.baseYearCo2eKg)}\u00A0tCO₂e, as stated by the organisation`

  return [
    buildHeading('4', target ? 'Base year and target' : 'Base year'),
    buildFacts([
      ...listDisclosureFacts(
        snapshot,
        'baseYear',
        baseYear ? formatPeriodLabel(baseYear) : baseYearText,
      ),
      ...listDisclosureFacts(
        snapshot,
        'baseYearCo2eKg',
        baseYear ? `${formatTonnes(baseYear.co2eKg)}\u00A0tCO₂e` : statedEmissions,
      ),
      ...listDisclosureFacts(snapshot, 'recalculationPolicy', disclosures.recalculationPolicy),
      ...listDisclosureFacts(snapshot, 'recalculationChanges', disclosures.recalculationChanges),
    ]),
    baseYear && baseYear.year !== period.year ? buildComparison(context, baseYear) : [],
    target ? buildTarget(target, context.edition) : [],
  ]
}
