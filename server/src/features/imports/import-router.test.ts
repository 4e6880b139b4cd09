import { sql } from 'drizzle-orm'
import { describe, expect, test } from 'vitest'
import { buildDirectFactorInput, createTestCompany } from '../../../test/fixtures'
import { TEMPLATE_HEADER, downloadExport, uploadFile } from '../../../test/spreadsheets'
import { startTestServer } from '../../../test/test-server'
import { deleteExpiredPreviews } from './preview-cleanup'

const server = await startTestServer()

/** The file holds 1,000 L in March and 2,000 L in April: 8,064.75 kg CO₂e. */
async function createImportingCompany() {
  const company = await createTestCompany(server)
  const { admin, period, facility } = company
  const file = [
    TEMPLATE_HEADER,
    `${facility.name},3,Test diesel,1000,L,`,
    `${facility.name},4,Test diesel,2000,L,`,
  ].join('\n')
  const preview = (content = file) => uploadFile(admin, period.id, content)
  const commit = ({ id }) => admin.mutate('import.commit', { importId: id })
  return {
    ...company,
    file,
    preview,
    commit,
    importFile: async (content) => commit(await preview(content)),
    undo: ({ id }) => admin.mutate('import.undo', { importId: id }),
    listEntries: () => admin.query('entry.list', { periodId: period.id, sortOrder: 'asc' }),
    lockPeriod: () =>
      server.database.execute(sql`update periods set status = 'locked' where id = ${period.id}`),
  }
}

describe('commit', () => {
  test('a preview stores no entry', async () => {
    const { preview, listEntries } = await createImportingCompany()

    expect(await preview()).toMatchObject({ rowCount: 2, totalCo2eKg: 8064.75, canCommit: true })
    expect(await listEntries()).toMatchObject({ entryCount: 0 })
  })

  test('stores the previewed total', async () => {
    const { importFile, listEntries } = await createImportingCompany()

    await importFile()

    expect(await listEntries()).toMatchObject({ entryCount: 2, totalCo2eKg: 8064.75 })
  })

  test('is audited, with its entries', async () => {
    const { companyId, importFile } = await createImportingCompany()
    await importFile()

    const { rows } = await server.database.execute(sql`
      select subject_type from audit_events where company_id = ${companyId} order by id desc limit 3`)

    expect(rows.map((row) => row.subject_type)).toEqual(['import', 'entry', 'entry'])
  })

  test('repeated at the same moment, stores the entries once', async () => {
    const { preview, commit, listEntries } = await createImportingCompany()
    const previewed = await preview()

    const [first, second] = await Promise.all([commit(previewed), commit(previewed)])

    expect(second).toEqual(first)
    expect(await listEntries()).toMatchObject({ entryCount: 2 })
  })

  test('is refused for a file with one bad row', async () => {
    const { file, preview, commit } = await createImportingCompany()
    const previewed = await preview(`${file}\nNowhere,5,Test diesel,1,L,`)

    await expect(commit(previewed)).rejects.toMatchObject({ errorCode: 'IMPORT_BLOCKED' })
  })

  test('is refused once the period is locked', async () => {
    const { preview, commit, lockPeriod } = await createImportingCompany()
    const previewed = await preview()
    await lockPeriod()

    await expect(commit(previewed)).rejects.toMatchObject({ errorCode: 'PERIOD_LOCKED' })
  })

  test('is refused once the GWP set has changed', async () => {
    const { admin, period, preview, commit } = await createImportingCompany()
    const previewed = await preview()
    await admin.mutate('period.update', { ...period, gwpSetId: 'AR5' })

    await expect(commit(previewed)).rejects.toMatchObject({ errorCode: 'IMPORT_OUTDATED' })
  })

  test.each(['facility.archive', 'facility.delete'])('is refused after %s', async (procedure) => {
    const { admin, facility, preview, commit } = await createImportingCompany()
    const previewed = await preview()
    await admin.mutate(procedure, { id: facility.id })

    await expect(commit(previewed)).rejects.toMatchObject({ errorCode: 'IMPORT_OUTDATED' })
  })

  test("does not find another company's preview", async () => {
    const { preview } = await createImportingCompany()
    const { commit } = await createImportingCompany()

    await expect(commit(await preview())).rejects.toMatchObject({ errorCode: 'NOT_FOUND' })
  })
})

describe('an expired preview', () => {
  const expirePreview = ({ id }) =>
    server.database.execute(sql`update imports set expires_at = now() where id = ${id}`)

  test('cannot be committed', async () => {
    const { preview, commit } = await createImportingCompany()
    const previewed = await preview()
    await expirePreview(previewed)

    await expect(commit(previewed)).rejects.toMatchObject({ errorCode: 'NOT_FOUND' })
  })

  test('loses its staged entries at the cleanup', async () => {
    const { preview } = await createImportingCompany()
    const previewed = await preview()
    await expirePreview(previewed)

    await deleteExpiredPreviews(server.database)

    const query = sql`select from staged_entries where import_id = ${previewed.id}`
    expect((await server.database.execute(query)).rowCount).toBe(0)
  })
})

test('the cleanup keeps a preview that has not expired', async () => {
  const { preview, commit } = await createImportingCompany()
  const previewed = await preview()

  await deleteExpiredPreviews(server.database)

  expect(await commit(previewed)).toMatchObject({ entryCount: 2 })
})

describe('the same file again', () => {
  test('is named in the preview', async () => {
    const { preview, importFile } = await createImportingCompany()
    const { id } = await importFile()

    expect(await preview()).toMatchObject({ canCommit: false, duplicateOf: { id } })
  })

  test('is refused when both were previewed before either was committed', async () => {
    const { preview, commit } = await createImportingCompany()
    const [first, second] = [await preview(), await preview()]
    await commit(first)

    await expect(commit(second)).rejects.toMatchObject({ errorCode: 'IMPORT_DUPLICATE' })
  })

  test('is accepted after an undo', async () => {
    const { preview, importFile, undo } = await createImportingCompany()
    await undo(await importFile())

    expect(await preview()).toMatchObject({ canCommit: true, duplicateOf: null })
  })
})

describe('undo', () => {
  test('keeps and lists an entry edited since', async () => {
    const { admin, importFile, undo, listEntries } = await createImportingCompany()
    const record = await importFile()
    const [{ id }] = (await listEntries()).items
    await admin.mutate('entry.update', { id, version: 1, note: 'Checked' })

    expect(await undo(record)).toMatchObject({ status: 'undone', editedEntries: [{ id }] })
    expect(await listEntries()).toMatchObject({ items: [{ id }], totalCo2eKg: 2688.25 })
  })

  test('is not reversed by a late repeat of the commit', async () => {
    const { importFile, commit, undo, listEntries } = await createImportingCompany()
    const record = await importFile()
    await undo(record)

    await commit(record)

    expect(await listEntries()).toMatchObject({ entryCount: 0 })
  })

  test('needs delete permission', async () => {
    const { importFile, createMember } = await createImportingCompany()
    const { id } = await importFile()
    const editor = await createMember({ canEdit: true })

    await expect(editor.mutate('import.undo', { importId: id })).rejects.toMatchObject({
      errorCode: 'PERMISSION_DENIED',
    })
  })

  test('needs an open period', async () => {
    const { importFile, undo, lockPeriod } = await createImportingCompany()
    const record = await importFile()
    await lockPeriod()

    await expect(undo(record)).rejects.toMatchObject({ errorCode: 'PERIOD_LOCKED' })
  })
})

test('the list pages through committed imports, latest first', async () => {
  const { admin, file, preview, importFile } = await createImportingCompany()
  const older = await importFile()
  const newer = await importFile(`${file}Second file`)
  await preview()

  const firstPage = await admin.query('import.list', { limit: 1 })
  const secondPage = await admin.query('import.list', { limit: 1, cursor: firstPage.nextCursor })

  expect(firstPage.items).toEqual([newer])
  expect(secondPage).toEqual({ items: [older], nextCursor: null })
})

describe.each(['csv', 'xlsx'])('an export as %s', (format) => {
  const NOTES = [
    '=1+1',
    "'=quoted",
    '-5',
    '@a',
    '="x"',
    'a,"b";\nc',
    '<b> & _x0041_ \u0007 Zähler 🌱',
  ]

  async function createExportingCompany() {
    const company = await createImportingCompany()
    const { admin, period, createEntry, listEntries } = company
    const factorInput = buildDirectFactorInput('electricity', 'kWh', 0.2)
    const grid = await admin.mutate('factor.create', factorInput)
    const instrument = { type: 'supplier_rate', coveredQuantity: 1.001, kgCo2ePerUnit: 1e-7 }
    await createEntry({ factorId: grid.id, unit: 'kWh', marketInstrument: instrument })
    await createEntry({
      factorId: grid.id,
      unit: 'kWh',
      marketInstrument: { ...instrument, residualKgCo2ePerUnit: 0 },
    })
    for (const note of NOTES) await createEntry({ note, quantity: 1.234, isEstimated: true })
    await admin.mutate('factor.archive', { id: grid.id })

    const { items } = await listEntries()
    const deleteEntries = (entries) =>
      Promise.all(entries.map(({ id }) => admin.mutate('entry.delete', { id })))
    const exported = await downloadExport(admin, period.id, format)
    return { ...company, items, exported, deleteEntries }
  }

  test('restores its deleted entries', async () => {
    const { items, exported, deleteEntries, importFile, listEntries } =
      await createExportingCompany()
    await deleteEntries(items)

    await importFile(exported)

    expect((await listEntries()).items).toMatchObject(
      items.map(({ id, createdAt, updatedAt, ...fields }) => fields),
    )
  })

  test('leaves out the rows whose entries still exist', async () => {
    const { items, exported, deleteEntries, preview } = await createExportingCompany()
    await deleteEntries(items.slice(0, 1))

    expect(await preview(exported)).toMatchObject({
      rowCount: 1,
      totalCo2eKg: 200,
      leftOut: [{ reason: 'already_exists', rowCount: items.length - 1 }],
    })
  })

  test('leaves out the rows that the other format has already restored', async () => {
    const { admin, period, items, exported, deleteEntries, importFile, preview } =
      await createExportingCompany()
    const otherExport = await downloadExport(admin, period.id, format === 'csv' ? 'xlsx' : 'csv')
    await deleteEntries(items)
    await importFile(otherExport)

    expect(await preview(exported)).toMatchObject({ rowCount: 0, canCommit: false })
  })
})
