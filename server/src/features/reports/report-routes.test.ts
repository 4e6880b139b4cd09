import { readdir } from 'node:fs/promises'
import path from 'node:path'
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest'
import { createTestCompany } from '../../../test/fixtures'
import { downloadReportPdf } from '../../../test/pdf-reader'
import { createReportingCompany } from '../../../test/report-fixtures'
import { startTestServer } from '../../../test/test-server'

const server = await startTestServer()
let company
beforeEach(async () => {
  company = await createReportingCompany(server)
})

const download = (report) => downloadReportPdf(company.admin, report)
const getPdfKey = async (report) => (await company.getReport(report)).pdfKey

it('refuses a viewer without export permission with 403', async () => {
  const { id } = await company.createReport('approved')
  const viewer = await company.createMember()

  const response = await viewer.get(`/reports/${id}/pdf`).expect(403)

  expect(response.body.error.data.errorCode).toBe('PERMISSION_DENIED')
})

it('sends a viewer with export permission a named PDF', async () => {
  const report = await company.createReport('approved')

  const { headers } = await downloadReportPdf(
    await company.createMember({ canExport: true }),
    report,
  )

  expect(headers).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': 'attachment; filename=emissions-report-2025-v1-approved.pdf',
  })
})

it("hides another company's PDF", async () => {
  const { id } = await company.generate()
  const { admin } = await createTestCompany(server)

  await admin.get(`/reports/${id}/pdf`).expect(404)
})

it('serves the stored file while the status is unchanged', async () => {
  const report = await company.generate()
  await download(report)
  await server.fileStore.write(await getPdfKey(report), Buffer.from('stored'))

  const response = await company.admin.get(`/reports/${report.id}/pdf`)

  expect(response.body.toString()).toBe('stored')
})

it('renders a missing file again', async () => {
  const report = await company.generate()
  await download(report)
  await server.fileStore.remove(await getPdfKey(report))

  expect((await download(report)).text).toContain('2.69')
})

it('removes the stored file when the status changes', async () => {
  const report = await company.generate()
  await download(report)
  const draftKey = await getPdfKey(report)

  await company.submit(report)

  expect(await server.fileStore.read(draftKey)).toBeNull()
  expect((await download(report)).text).toContain('Submitted, awaiting approval')
})

it('shows the new figures of a replaced draft', async () => {
  await download(await company.generate())
  await company.createEntry()

  expect((await download(await company.generate())).text).toContain('5.38')
})

it('discards a PDF whose report changed while it was rendered', async () => {
  const report = await company.createReport('submitted')
  const { write } = server.fileStore
  const writeSpy = vi.spyOn(server.fileStore, 'write').mockImplementationOnce(async (...args) => {
    await company.approve(report)
    await write(...args)
  })
  onTestFinished(() => writeSpy.mockRestore())

  const { text } = await download(report)

  expect(text).toContain('Approved, version 1')
  const staleFileName = path.basename(writeSpy.mock.calls[0][0])
  expect(await readdir(path.join(server.mediaDirectory, 'reports'))).not.toContain(staleFileName)
})

it('sends simultaneous first requests the same file', async () => {
  const report = await company.generate()

  const [first, second] = await Promise.all([download(report), download(report)])

  expect(first.bytes.equals(second.bytes)).toBe(true)
})
