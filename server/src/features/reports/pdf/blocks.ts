import type {
  Content,
  ContentText,
  ContentTocItem,
  CustomTableLayout,
  TableCell,
} from 'pdfmake/interfaces'
import { COLORS, CONTENT_WIDTH, TABLE_FONT_SIZE } from './theme'

const CELL_PADDING = 5
const DIGIT_WIDTH_EM = 0.61
const FACT_LABEL_WIDTH = 125

/** Starts a new page unless `content` and a further `height` points fit on this one. */
function reserveSpaceAfter(content: Content, height: number, topMargin: number): Content {
  const spacer: Content = {
    canvas: [
      { type: 'line', x1: 0, y1: 0, x2: 0, y2: height, strokeOpacity: 0, lineColor: COLORS.card },
    ],
  }
  return { stack: [content, spacer], unbreakable: true, margin: [0, topMargin, 0, -height] }
}

/** `number` is such as "3" or "A". The heading also enters the contents and the bookmarks. */
export function buildHeading(number: string, title: string, reservedHeight = 190): Content {
  const heading: ContentText & Pick<ContentTocItem, 'tocItem' | 'tocMargin'> = {
    text: `${number}\u2002${title}`,
    style: 'heading',
    margin: [0, 0, 0, 8],
    tocItem: true,
    tocMargin: [0, 0, 0, 5],
    outline: true,
    outlineText: title,
  }
  return reserveSpaceAfter(heading, reservedHeight, 26)
}

export function buildSubheading(text: string, reservedHeight = 100): Content {
  return reserveSpaceAfter({ text, style: 'subheading', margin: [0, 0, 0, 5] }, reservedHeight, 16)
}

export function buildParagraph(text: ContentText['text']): Content {
  return { text, style: 'paragraph', margin: [0, 0, 0, 7] }
}

export function buildNote(text: string): Content {
  return { text, style: ['caption', 'paragraph'], margin: [0, 5, 0, 0] }
}

export function buildCallout(content: Content, fillColor: string): Content {
  return {
    table: { widths: [CONTENT_WIDTH - 24], body: [[{ stack: [content], fillColor }]] },
    layout: {
      defaultBorder: false,
      hLineWidth: () => 0,
      vLineWidth: () => 0,
      paddingLeft: () => 12,
      paddingRight: () => 12,
      paddingTop: () => 9,
      paddingBottom: () => 9,
    },
    unbreakable: true,
  }
}

const RULED_LAYOUT: CustomTableLayout = {
  vLineWidth: () => 0,
  hLineWidth: () => 0.5,
  hLineColor: () => COLORS.border,
  paddingLeft: () => CELL_PADDING,
  paddingRight: () => CELL_PADDING,
  paddingTop: () => 4,
  paddingBottom: () => 4,
}

export type Fact = [label: string, value: Content]

/** Labels beside their text. A long text may continue on the next page. */
export function buildFacts(facts: Fact[]): Content {
  return {
    table: {
      widths: [FACT_LABEL_WIDTH, CONTENT_WIDTH - FACT_LABEL_WIDTH - 2 * CELL_PADDING],
      body: facts.map(([label, value]) => [{ text: label, color: COLORS.mutedText }, value]),
    },
    style: 'paragraph',
    layout: {
      ...RULED_LAYOUT,
      paddingLeft: () => 0,
      paddingTop: () => 6,
      paddingBottom: () => 4,
    },
  }
}

export interface Column {
  title: string
  /** Padding included. The one column without a width takes what the others leave. */
  width?: number
  isNumeric?: boolean
  isBold?: boolean
}

const ROW_STYLES = {
  plain: {},
  muted: { color: COLORS.mutedText },
  group: { bold: true, fillColor: COLORS.background },
  subtotal: { bold: true, fillColor: COLORS.mutedPrimary, color: COLORS.primary },
  total: { bold: true, fillColor: COLORS.brand, color: COLORS.card },
}

export interface Row {
  cells: Content[]
  variant?: keyof typeof ROW_STYLES
}

function getAlignment(column: Column | undefined): 'left' | 'right' {
  return column?.isNumeric ? 'right' : 'left'
}

function buildHeaderCell(column: Column): ContentText {
  return { text: column.title, style: 'tableHeader', alignment: getAlignment(column) }
}

/** A figure that is too long for its column is set smaller, since a wrapped one is misread. */
function buildTextCell(text: string, column: Column | undefined): ContentText {
  if (!column?.width || !/^[\d,.]+$/.test(text)) return { text }
  const separatorCount = text.replace(/\d/g, '').length
  const widthEm = DIGIT_WIDTH_EM * (text.length - separatorCount / 2.5)
  const fittingSize = (column.width - 2 * CELL_PADDING) / widthEm
  return { text, bold: column.isBold, fontSize: Math.min(fittingSize, TABLE_FONT_SIZE) }
}

/** Every width is fixed, since pdfmake would widen a flexible column to fit a long word. */
export function buildTable(
  columns: Column[],
  rows: Row[],
  header = columns.map(buildHeaderCell),
): Content {
  const remainingWidth = columns.reduce((rest, { width = 0 }) => rest - width, CONTENT_WIDTH)
  const body = rows.map(({ cells, variant = 'plain' }) =>
    cells.map((cell, index): TableCell => ({
      ...(typeof cell === 'string' ? buildTextCell(cell, columns[index]) : { stack: [cell] }),
      ...ROW_STYLES[variant],
      alignment: getAlignment(columns[index]),
    })),
  )

  return {
    table: {
      headerRows: 1,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      widths: columns.map(({ width = remainingWidth }) => width - 2 * CELL_PADDING),
      body: [header, ...body],
    },
    style: 'table',
    layout: {
      ...RULED_LAYOUT,
      hLineWidth: (index) => (index === 0 ? 0 : 0.5),
      hLineColor: (index) => (index === 1 ? COLORS.text : COLORS.border),
    },
  }
}

/** One of a series of tables. Its title is in the header row, so no page break can strand it. */
export function buildTitledTable(title: string, valueColumns: Column[], rows: Row[]): Content {
  const header = [{ text: title, bold: true }, ...valueColumns.map(buildHeaderCell)].map(
    (cell) => ({ ...cell, fillColor: COLORS.background }),
  )
  return { stack: [buildTable([{ title }, ...valueColumns], rows, header)], marginBottom: 10 }
}

export function buildCaptionedCell(text: string, ...captions: string[]): Content {
  return [text, ...captions.map((caption) => ({ text: caption, style: 'caption' }))]
}

export function buildIndentedCell(text: string, level = 1): Content {
  return { text, margin: [level * 12, 0, 0, 0] }
}

export function buildSwatchLabel(color: string, label: Content): Content {
  return {
    columns: [
      { width: 12, canvas: [{ type: 'ellipse', x: 3.5, y: 6, r1: 3.2, r2: 3.2, color }] },
      { width: '*', stack: [label] },
    ],
  }
}
