import { eq, sql } from 'drizzle-orm'
import { beforeEach, expect, it } from 'vitest'
import { createTestCompany } from '../../test/fixtures'
import { uploadPhoto } from '../../test/photos'
import { runCliForJson } from '../../test/processes'
import { startTestServer } from '../../test/test-server'
import { photos } from '../db/schema'
import { removeUnusedPhotos } from '../features/media/media-service'

const server = await startTestServer()
let company
let key
beforeEach(async () => {
  company = await createTestCompany(server)
  key = await uploadPhoto(company.admin)
})

function setAge(dayCount, database = server.database) {
  return database
    .update(photos)
    .set({ lastUsedAt: sql`now() - make_interval(days => ${dayCount})` })
    .where(eq(photos.key, key))
}

async function getDownloadStatus() {
  return (await company.admin.get(`/media/${key}`)).status
}

async function countLockWaiters() {
  const { rowCount } = await server.database.execute(
    sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  )
  return rowCount
}

it('removes an upload that no entry has named for 30 days', async () => {
  await setAge(31)

  const { removedCount } = await runCliForJson(server, 'remove-unused-photos')

  expect([removedCount, await getDownloadStatus()]).toEqual([1, 404])
})

it('keeps a younger upload', async () => {
  await setAge(29)

  await removeUnusedPhotos(server)

  expect(await getDownloadStatus()).toBe(200)
})

it('keeps an old upload that an entry names', async () => {
  await company.createEntry({ photoKeys: [key] })
  await setAge(400)

  await removeUnusedPhotos(server)

  expect(await getDownloadStatus()).toBe(200)
})

it('counts the 30 days from the deletion of the entry', async () => {
  const { id } = await company.createEntry({ photoKeys: [key] })
  await setAge(400)
  await company.admin.mutate('entry.delete', { id })

  await removeUnusedPhotos(server)

  expect(await getDownloadStatus()).toBe(200)
})

it('keeps an upload that a concurrent write claims after the candidates were selected', async () => {
  await setAge(31)
  let removal

  await server.database.transaction(async (transaction) => {
    await setAge(0, transaction)
    removal = removeUnusedPhotos(server)
    await expect.poll(countLockWaiters, { timeout: 20_000 }).toBe(1)
  })
  await removal

  expect(await getDownloadStatus()).toBe(200)
})

it('accepts a removed key again after the photo is uploaded again', async () => {
  await setAge(31)
  await removeUnusedPhotos(server)

  await uploadPhoto(company.admin)

  expect(await company.createEntry({ photoKeys: [key] })).toMatchObject({ photoKeys: [key] })
})
