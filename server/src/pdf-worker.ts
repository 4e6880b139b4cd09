import { createRequire } from 'node:module'
import { buildReportDocument } from './features/reports/pdf/document'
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
  // Under tsx the pool loads this module with require(), which pdfmake's ESM-only parts refuse.
  const { default: pdfmake } = await import('pdfmake')
  pdfmake.setFonts({ [FONT_FAMILY]: fontFiles })
  pdfmake.setUrlAccessPolicy(() => false)
  pdfmake.setLocalAccessPolicy((filePath) => Object.values(fontFiles).includes(filePath))

  const snapshot = JSON.parse(task.snapshotJson) as ReportSnapshot
  return pdfmake.createPdf(buildReportDocument(snapshot, task.record)).getBuffer()
}
