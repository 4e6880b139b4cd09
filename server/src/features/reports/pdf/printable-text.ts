import anyAscii from 'any-ascii'
import type { ReportSnapshot } from '../report-snapshot'
import type { PrintableReport } from './report-context'
import type { ReportRecord } from './report-record'

const INVISIBLE_CHARACTER = /[\r\p{Default_Ignorable_Code_Point}]/gu
/** Tabs and the like arrive with pasted text, and have no glyph. */
const SPECIAL_WHITE_SPACE = /[^\S\n \u00A0]/g

function normalizeText(text: string): string {
  return text.replace(INVISIBLE_CHARACTER, '').replace(SPECIAL_WHITE_SPACE, ' ').normalize('NFC')
}

/** Matches a run of characters outside `codePoints`, with the spaces between its words. */
function createUnprintablePattern(codePoints: number[]): RegExp {
  const printable = codePoints.map((codePoint) => `\\u{${codePoint.toString(16)}}`).join('')
  const word = `[^\\n${printable}]+`
  return new RegExp(`${word}(?: ${word})*`, 'gu')
}

/** Transliterates text that the font, whose characters are `codePoints`, would print as boxes. */
export function toPrintableReport(
  snapshot: ReportSnapshot,
  record: ReportRecord,
  codePoints: number[],
): PrintableReport {
  const unprintablePattern = createUnprintablePattern(codePoints)
  let hasTransliteration = false

  function convertValue(value: unknown): unknown {
    if (typeof value === 'string') {
      return normalizeText(value).replace(unprintablePattern, (run) => {
        hasTransliteration = true
        return `‹${anyAscii(run) || '?'}›`
      })
    }
    if (typeof value !== 'object' || value === null || value instanceof Date) return value
    if (Array.isArray(value)) return value.map(convertValue)
    return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, convertValue(item)]))
  }

  // The lines hold only ids and numbers, and there can be tens of thousands.
  const printableSnapshot = convertValue({ ...snapshot, lines: [] }) as ReportSnapshot
  const printableRecord = convertValue(record) as ReportRecord
  return {
    snapshot: { ...printableSnapshot, lines: snapshot.lines },
    record: printableRecord,
    hasTransliteration,
  }
}
