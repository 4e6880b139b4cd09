import { randomUUID } from 'node:crypto'
import { getReportFileName } from '@scopebook/emissions'
import { and, eq, sql } from 'drizzle-orm'
import { getOnlyRow } from '../../db/client'
import { reports, reportSnapshots, type ReportRow } from '../../db/schema'
import type { Actor } from '../../lib/actor'
import { renderPdf } from '../../pdf-pool'
import { getReportWithPeriod, isSelfApproved } from './report-query-service'
import type { ReportDependencies } from './report-service'

/** Returns null if the report changed during rendering, which makes the result stale. */
async function renderAndStorePdf(
  { database, fileStore, logger }: ReportDependencies,
  report: ReportRow,
): Promise<Buffer | null> {
  const { snapshotJson } = await database
    .select({ snapshotJson: sql<string>`${reportSnapshots.content}::text` })
    .from(reportSnapshots)
    .where(eq(reportSnapshots.reportId, report.id))
    .then(getOnlyRow)
  const record = { ...report, isSelfApproved: isSelfApproved(report) }
  const content = Buffer.from(await renderPdf({ snapshotJson, record }, logger))

  const pdfKey = `reports/${randomUUID()}.pdf`
  await fileStore.write(pdfKey, content)
  const { rowCount } = await database
    .update(reports)
    .set({ pdfKey })
    .where(
      and(
        eq(reports.id, report.id),
        eq(reports.revision, report.revision),
        sql`${reports.pdfKey} is not distinct from ${report.pdfKey}`,
      ),
    )
  if (rowCount === 1) return content
  await fileStore.remove(pdfKey)
  return null
}

/** Returns the PDF of the report's current status: the stored file, or else a new one. */
export async function getReportPdf(
  dependencies: ReportDependencies,
  actor: Actor,
  id: string,
): Promise<{ fileName: string; content: Buffer }> {
  const { report } = await getReportWithPeriod(dependencies.database, actor.companyId, id)
  const storedContent = report.pdfKey ? await dependencies.fileStore.read(report.pdfKey) : null
  const content = storedContent ?? (await renderAndStorePdf(dependencies, report))
  if (!content) return getReportPdf(dependencies, actor, id)
  return { fileName: getReportFileName(report), content }
}
