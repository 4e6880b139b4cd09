import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { buildReportDocument } from './features/reports/pdf/document'
import { toPrintableReport } from './features/reports/pdf/printable-text'
import type { ReportRecord } from './features/reports/pdf/report-record'
import { FONT_FAMILY } from './features/reports/pdf/theme'
import type { ReportSnapshot } from './features/reports/report-snapshot'

export interface PdfTask {
  /** Parsed here rather than on the main thread, since it can be megabytes. */
  snapshotJson: string
  record: ReportRecord
}

const { resolve } = createRequire(import.meta.url)
const resolveFont = (weight: string) =>
  resolve(`@expo-google-fonts/ibm-plex-sans/${weight}/IBMPlexSans_${weight}.ttf`)
const fontFiles = { normal: resolveFont('400Regular'), bold: resolveFont('600SemiBold') }

export default async function renderReportPdf(task: PdfTask): Promise<Uint8Array> {
  // Under tsx the pool loads this module with require(), which these ESM-only packages refuse.
  const { default: pdfmake } = await import('pdfmake')
  const fontkit = await import('fontkit')
  pdfmake.setFonts({ [FONT_FAMILY]: fontFiles })
  pdfmake.setUrlAccessPolicy(() => false)
  pdfmake.setLocalAccessPolicy((filePath) => Object.values(fontFiles).includes(filePath))

  const font = fontkit.create(readFileSync(fontFiles.normal))
  if (!('characterSet' in font)) throw new Error(`${fontFiles.normal} is a font collection`)
  const snapshot = JSON.parse(task.snapshotJson) as ReportSnapshot
  const report = toPrintableReport(snapshot, task.record, font.characterSet)
  return pdfmake.createPdf(buildReportDocument(report)).getBuffer()
}
