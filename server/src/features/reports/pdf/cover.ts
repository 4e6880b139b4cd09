import { formatPeriodLabel, REPORT_STATUS_LABELS, STANDARD_LABELS } from '@scopebook/emissions'
import type { CanvasElement, Content } from 'pdfmake/interfaces'
import { buildMark } from './charts'
import { formatDate, formatDateRange } from './format'
import { getConformanceStatement, type ReportContext } from './report-context'
import { COLORS, CONTENT_WIDTH, PAGE } from './theme'

const BAND_HEIGHT = 610
const MOTIF_CENTER = { x: 500, y: 150 }

/** Three quarters of a circle, open at the upper left like the mark's arcs. */
function buildMotifArc(radius: number, lineColor: string, strokeOpacity: number): CanvasElement {
  const { x, y } = MOTIF_CENTER
  const d = `M${x} ${y - radius}a${radius} ${radius} 0 1 1 ${-radius} ${radius}`
  return { type: 'path', d, lineColor, strokeOpacity, lineWidth: 30, lineCap: 'round' }
}

export function buildCoverBackground(): Content {
  return {
    canvas: [
      { type: 'rect', x: 0, y: 0, w: PAGE.width, h: BAND_HEIGHT, color: COLORS.brand },
      buildMotifArc(175, COLORS.card, 0.07),
      buildMotifArc(100, COLORS.mint, 0.3),
      { type: 'ellipse', ...MOTIF_CENTER, r1: 32, r2: 32, color: COLORS.card, fillOpacity: 0.1 },
    ],
  }
}

function placeAt(y: number, content: Content): Content {
  return {
    columns: [{ width: CONTENT_WIDTH, stack: [content] }],
    absolutePosition: { x: PAGE.margin, y },
  }
}

function buildFigure(label: string, value: string, width: number): Content & { width: number } {
  const stack: Content[] = [
    { text: label, style: 'caption', fontSize: 8.5 },
    { text: value, fontSize: 11, bold: true, margin: [0, 2, 0, 0] },
  ]
  return { width, stack }
}

export function buildCover(context: ReportContext): Content {
  const { company, period } = context.snapshot
  const { status, version, generatedAt, reviewedAt, voidedAt } = context.record
  const statusDate = voidedAt ?? reviewedAt ?? context.record.submittedAt ?? generatedAt
  return [
    placeAt(PAGE.margin, {
      columns: [
        { width: 38, stack: [buildMark(30, COLORS.card, COLORS.mint)] },
        { text: 'Scopebook', fontSize: 15, bold: true, color: COLORS.card, margin: [0, 5, 0, 0] },
      ],
    }),
    placeAt(335, [
      { text: formatPeriodLabel(period), fontSize: 64, bold: true, color: COLORS.mint },
      {
        text: 'Greenhouse gas\nemissions report',
        fontSize: 32,
        lineHeight: 0.9,
        bold: true,
        color: COLORS.card,
      },
      {
        text: company.name,
        fontSize: company.name.length > 50 ? 15 : 19,
        color: COLORS.onBrandMuted,
        margin: [0, 22, 0, 0],
      },
    ]),
    placeAt(BAND_HEIGHT + 42, [
      {
        columns: [
          buildFigure('Reporting period', formatDateRange(period), 170),
          buildFigure('Standard', STANDARD_LABELS[period.standard], 105),
          buildFigure('Status', `${REPORT_STATUS_LABELS[status]}, ${formatDate(statusDate)}`, 165),
          buildFigure('Version', String(version), 55),
        ],
      },
      {
        canvas: [{ type: 'rect', x: 0, y: 0, w: CONTENT_WIDTH, h: 0.5, color: COLORS.border }],
        margin: [0, 20, 0, 18],
      },
      { text: getConformanceStatement(context), style: 'paragraph', color: COLORS.mutedText },
    ]),
  ]
}
