import { getShortMonthName, type TargetYear } from '@scopebook/emissions'
import type { CanvasElement, Content } from 'pdfmake/interfaces'
import type { ReportSnapshot } from '../report-snapshot'
import { formatSignificant } from './format'
import { COLORS, CONTENT_WIDTH, FONT_FAMILY } from './theme'

// The SVG markup holds only numbers, month names and theme colours: never a user's text.

export interface Segment {
  value: number
  color: string
}

function buildSvg(width: number, height: number, elements: string[]): Content {
  const attributes = `width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`
  return { svg: `<svg ${attributes}>${elements.join('')}</svg>`, font: FONT_FAMILY, width }
}

/** Two open concentric arcs around a dot. */
export function buildMark(size: number, outerColor: string, innerColor: string): Content {
  const arcStyle = 'fill="none" stroke-width="6" stroke-linecap="round"'
  return buildSvg(size, size, [
    `<g transform="scale(${size / 64})">`,
    `<path d="M32 5A27 27 0 1 1 5 32" stroke="${outerColor}" ${arcStyle}/>`,
    `<path d="M32 17A15 15 0 1 1 19 39.5" stroke="${innerColor}" ${arcStyle}/>`,
    `<circle cx="32" cy="32" r="5" fill="${outerColor}"/></g>`,
  ])
}

/** A horizontal bar whose full `width` stands for `maxValue`. */
export function buildBar(segments: Segment[], maxValue: number, width: number): Content {
  const rectangles: CanvasElement[] = []
  let x = 0
  for (const { value, color } of segments.filter((segment) => segment.value > 0)) {
    const segmentWidth = (value / maxValue) * width
    rectangles.push({ type: 'rect', x, y: 2.5, w: Math.max(segmentWidth - 1, 0.5), h: 7, color })
    x += segmentWidth
  }
  return rectangles.length > 0 ? { canvas: rectangles } : ''
}

export function buildDonut(segments: Segment[], size: number): Content {
  const thickness = size * 0.17
  const radius = (size - thickness) / 2
  const circumference = 2 * Math.PI * radius
  const center = size / 2
  const ring = `cx="${center}" cy="${center}" r="${radius}" fill="none" stroke-width="${thickness}"`
  const shownSegments = segments.filter(({ value }) => value > 0)
  const total = shownSegments.reduce((sum, { value }) => sum + value, 0)
  const gap = shownSegments.length > 1 ? 1.5 : 0

  let startAngle = -90
  const arcs = shownSegments.map(({ value, color }) => {
    const length = Math.max((value / total) * circumference - gap, 0.5)
    const rotation = `rotate(${startAngle} ${center} ${center})`
    startAngle += (value / total) * 360
    return `<circle ${ring} stroke="${color}" stroke-dasharray="${length} ${circumference}" transform="${rotation}"/>`
  })
  return buildSvg(size, size, total > 0 ? arcs : [`<circle ${ring} stroke="${COLORS.border}"/>`])
}

function buildLabel(x: number, y: number, text: string, anchor = 'middle'): string {
  return `<text x="${x}" y="${y}" font-size="7" fill="${COLORS.mutedText}" text-anchor="${anchor}">${text}</text>`
}

/** Returns a round step (1, 2, 2.5 or 5 × a power of ten) that reaches `maxValue` in 6 steps. */
function getAxisStep(maxValue: number): number {
  const minStep = (maxValue || 1) / 6
  const magnitude = 10 ** Math.floor(Math.log10(minStep))
  return magnitude * ([1, 2, 2.5, 5].find((factor) => factor * magnitude >= minStep) ?? 10)
}

interface ColumnPoint {
  label: string
  /** Null leaves a gap. */
  co2eKg: number | null
  pathCo2eKg?: number | null
  isPartial?: boolean
}

const MAX_LABEL_COUNT = 16
const LABEL_CHARACTER_WIDTH = 4.3

/** Has a background, so that no grid line strikes through the value. */
function buildValueLabel(x: number, y: number, text: string): string {
  const width = LABEL_CHARACTER_WIDTH * text.length + 3
  const background = `<rect x="${x - width / 2}" y="${y - 6.5}" width="${width}" height="8" fill="${COLORS.card}"/>`
  return background + buildLabel(x, y, text)
}

function buildColumnChart(points: ColumnPoint[], height: number): Content {
  const maxKg = Math.max(...points.flatMap((point) => [point.co2eKg ?? 0, point.pathCo2eKg ?? 0]))
  const stepKg = getAxisStep(maxKg)
  const stepCount = Math.max(Math.ceil(maxKg / stepKg), 1)
  const formatAxisValue = (co2eKg: number) => formatSignificant(co2eKg / 1000, 3)
  const labelWidth =
    LABEL_CHARACTER_WIDTH *
    Math.max(formatAxisValue(stepKg * stepCount).length, formatAxisValue(stepKg).length)
  const left = labelWidth + 8
  const bottom = height - 16
  const slotWidth = (CONTENT_WIDTH - left) / points.length
  const columnWidth = Math.min(slotWidth * 0.6, 26)
  const labelInterval = Math.ceil(points.length / MAX_LABEL_COUNT)
  const getX = (index: number) => left + slotWidth * (index + 0.5)
  const getY = (co2eKg: number) => bottom - (co2eKg / (stepKg * stepCount)) * (bottom - 14)

  const gridLines = Array.from({ length: stepCount + 1 }, (_, index) => {
    const y = getY(index * stepKg)
    const line = `<path d="M${left} ${y}H${CONTENT_WIDTH}" stroke="${COLORS.border}" stroke-width="0.5"/>`
    return line + buildLabel(left - 6, y + 2.5, formatAxisValue(index * stepKg), 'end')
  })
  const columns = points.map(({ label, co2eKg, isPartial }, index) => {
    const x = getX(index)
    const axisLabel = index % labelInterval === 0 ? buildLabel(x, height - 4, label) : ''
    if (co2eKg === null) return axisLabel
    const y = getY(co2eKg)
    const fill = isPartial ? COLORS.mint : COLORS.primary
    return `${axisLabel}<rect x="${x - columnWidth / 2}" y="${y}" width="${columnWidth}" height="${bottom - y}" rx="1.5" fill="${fill}"/>`
  })
  // Where there is room, each column and the end of the path are labelled with their values.
  const valueLabels = points.map(({ co2eKg, pathCo2eKg }, index) => {
    const valueKg = co2eKg ?? (index === points.length - 1 ? pathCo2eKg : null)
    if (typeof valueKg !== 'number' || labelInterval > 1 || labelWidth > slotWidth) return ''
    const y = getY(Math.max(valueKg, pathCo2eKg ?? 0)) - 4
    return buildValueLabel(getX(index), y, formatAxisValue(valueKg))
  })
  const pathPoints = points.flatMap(({ pathCo2eKg }, index) =>
    typeof pathCo2eKg === 'number' ? [`${getX(index)},${getY(pathCo2eKg)}`] : [],
  )
  const path = `<polyline points="${pathPoints.join(' ')}" fill="none" stroke="${COLORS.text}" stroke-width="1.2" stroke-dasharray="4 3"/>`
  return buildSvg(CONTENT_WIDTH, height, [
    ...gridLines,
    ...columns,
    ...valueLabels,
    pathPoints.length ? path : '',
  ])
}

export function buildMonthlyChart(months: ReportSnapshot['months'], height: number): Content {
  const points = months.map(({ month, co2eKg }) => ({ label: getShortMonthName(month), co2eKg }))
  return buildColumnChart(points, height)
}

export function buildTargetChart(years: TargetYear[], height: number): Content {
  const points = years.map((year) => ({
    ...year,
    label: `${year.year}`,
    co2eKg: year.actualCo2eKg,
  }))
  return buildColumnChart(points, height)
}
