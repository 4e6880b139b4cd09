import {
  formatPeriodLabel,
  REPORT_STATUS_LABELS,
  STANDARD_LABELS,
  type ReportStatus,
  type Standard,
} from '@scopebook/emissions'
import type { Content, TDocumentDefinitions, Watermark } from 'pdfmake/interfaces'
import type { ReportSnapshot } from '../report-snapshot'
import { buildAppendices } from './appendices'
import { buildApprovalSection, buildQualitySection } from './assurance-sections'
import { buildBaseYearSection } from './base-year-section'
import { buildNote } from './blocks'
import { buildBreakdownSection, buildFacilityAppendix } from './breakdown-section'
import { buildMark } from './charts'
import { buildCover, buildCoverBackground } from './cover'
import type { Edition } from './edition'
import { GHG_PROTOCOL_EDITION } from './ghg-protocol-edition'
import { ISO_EDITION } from './iso-edition'
import { buildMethodSection } from './method-section'
import { buildOrganisationSection } from './organisation-section'
import type { PrintableReport, ReportContext } from './report-context'
import { buildResultsSection } from './results-section'
import { buildSummary } from './summary'
import { COLORS, FONT_FAMILY, PAGE, STYLES } from './theme'

const EDITIONS: Record<Standard, Edition> = {
  GHG_PROTOCOL: GHG_PROTOCOL_EDITION,
  ISO_14064_1: ISO_EDITION,
}

const WATERMARK_COLORS: Partial<Record<ReportStatus, string>> = {
  draft: COLORS.watermark,
  rejected: COLORS.dangerWatermark,
  voided: COLORS.dangerWatermark,
}

const TRANSLITERATION_NOTE =
  'Text between ‹ and › is transliterated from a script that this report cannot print. Scopebook holds the original.'

function buildWatermark(status: ReportStatus): Watermark | undefined {
  const color = WATERMARK_COLORS[status]
  const text = REPORT_STATUS_LABELS[status].toUpperCase()
  return color ? { text, color, opacity: 0.22, bold: true, fontSize: 120 } : undefined
}

function buildPageHeader({ company, period }: ReportSnapshot): Content {
  return {
    columns: [
      { width: 340, text: company.name, bold: true },
      { text: `Emissions report ${formatPeriodLabel(period)}`, alignment: 'right' },
    ],
    style: 'caption',
    margin: [PAGE.margin, 30, PAGE.margin, 0],
  }
}

function buildPageFooter({ snapshot, record }: ReportContext, pageLabel: string): Content {
  const details = [
    'Scopebook',
    STANDARD_LABELS[snapshot.period.standard],
    `Version ${record.version}`,
    REPORT_STATUS_LABELS[record.status],
  ]
  return {
    columns: [
      { width: 14, stack: [buildMark(10, COLORS.brand, COLORS.primary)] },
      { text: details.join(' · ') },
      { width: 100, text: pageLabel, alignment: 'right' },
    ],
    style: 'caption',
    margin: [PAGE.margin, 20, PAGE.margin, 0],
  }
}

export function buildReportDocument(report: PrintableReport): TDocumentDefinitions {
  const { snapshot, record } = report
  const context = { ...report, edition: EDITIONS[snapshot.period.standard] }
  return {
    info: {
      title: `Greenhouse gas emissions report ${formatPeriodLabel(snapshot.period)}`,
      author: snapshot.company.name,
      creator: 'Scopebook',
      producer: 'Scopebook',
    },
    language: 'en-GB',
    displayTitle: true,
    pageSize: 'A4',
    pageMargins: [PAGE.margin, 64, PAGE.margin, 58],
    defaultStyle: { font: FONT_FAMILY, fontSize: 9.5, color: COLORS.text },
    styles: STYLES,
    watermark: buildWatermark(record.status),
    background: (pageNumber) => (pageNumber === 1 ? buildCoverBackground() : null),
    header: (pageNumber) => (pageNumber === 1 ? null : buildPageHeader(snapshot)),
    footer: (pageNumber, pageCount) =>
      pageNumber === 1 ? null : buildPageFooter(context, `Page ${pageNumber} of ${pageCount}`),
    content: [
      buildCover(context),
      buildSummary(context),
      { text: 'Contents', style: 'heading', marginBottom: 10, pageBreak: 'before' },
      { toc: {} },
      report.hasTransliteration ? buildNote(TRANSLITERATION_NOTE) : [],
      buildOrganisationSection(context),
      buildResultsSection(context),
      buildBreakdownSection(context),
      buildBaseYearSection(context),
      buildMethodSection(context),
      buildQualitySection(context),
      buildApprovalSection(context),
      buildAppendices(snapshot),
      buildFacilityAppendix(context),
    ],
  }
}
