import { toReliablePrecision } from '@scopebook/emissions'
import type { TRPCClient } from '@trpc/client'
import { getErrorData, MissingPhotoError } from '@/lib/api/errors'
import type { AppRouter, Entry, ErrorCode, Inputs } from '@/lib/api/types'
import type { QueueRecord, QueueTable } from './queue-table'

type CreateInput = Inputs['entry']['create']

export interface SenderDependencies {
  table: QueueTable
  client: TRPCClient<AppRouter>
  /** Resolves to the key of the uploaded file. */
  uploadPhoto: (uri: string) => Promise<string>
}

/** `superseded`: the entry was edited or discarded before its request was sent. */
export type SendOutcome =
  { type: 'stored' | 'superseded' } | { type: 'refused'; errorCode: ErrorCode }

/** After these refusals the same entry may succeed without the user's help. */
const TRANSIENT_CODES: ErrorCode[] = [
  'UNAUTHENTICATED',
  'ACCOUNT_DISABLED',
  'NO_COMPANY',
  'HTTPS_REQUIRED',
  'PHOTO_NOT_FOUND',
]

/** Returns the code of a refusal that a retry would repeat, and null for any other error. */
function getRefusalCode(error: unknown): ErrorCode | null {
  if (error instanceof MissingPhotoError) return 'PHOTO_NOT_FOUND'
  const data = getErrorData(error)
  if (!data || data.httpStatus >= 500 || data.httpStatus === 429) return null
  return TRANSIENT_CODES.includes(data.errorCode) ? null : data.errorCode
}

export async function findStoredEntry(
  client: TRPCClient<AppRouter>,
  id: string,
): Promise<Entry | null> {
  try {
    return await client.entry.get.query({ id })
  } catch (error) {
    if (getErrorData(error)?.errorCode === 'NOT_FOUND') return null
    throw error
  }
}

/** The user's fields as the server stores them, in a fixed order so that their JSON compares. */
function normalizeFields(entry: CreateInput) {
  const instrument = entry.marketInstrument
  return {
    facilityId: entry.facilityId,
    factorId: entry.factorId,
    month: entry.month,
    quantity: toReliablePrecision(entry.quantity),
    unit: entry.unit,
    note: entry.note?.trim() ?? '',
    photoKeys: [...new Set(entry.photoKeys)],
    isEstimated: entry.isEstimated ?? false,
    marketInstrument: instrument
      ? {
          type: instrument.type,
          coveredQuantity: instrument.coveredQuantity,
          kgCo2ePerUnit: instrument.kgCo2ePerUnit,
          residualKgCo2ePerUnit: instrument.residualKgCo2ePerUnit,
        }
      : null,
  }
}

/** Applies a queued edit to the version that an earlier attempt stored, unless that has changed. */
async function reconcileStoredEntry(
  client: TRPCClient<AppRouter>,
  stored: Entry,
  input: CreateInput,
): Promise<SendOutcome> {
  const conflict: SendOutcome = { type: 'refused', errorCode: 'ENTRY_ID_CONFLICT' }
  const fields = normalizeFields(input)
  if (stored.periodId !== input.periodId) return conflict
  if (JSON.stringify(normalizeFields(stored)) === JSON.stringify(fields)) return { type: 'stored' }
  try {
    await client.entry.update.mutate({ ...fields, id: input.id, version: 1 })
    return { type: 'stored' }
  } catch (error) {
    if (getRefusalCode(error)) return conflict
    throw error
  }
}

async function uploadPhotos(
  { table, uploadPhoto }: SenderDependencies,
  record: QueueRecord,
): Promise<string[]> {
  const uploadedKeys = { ...record.uploadedKeys }
  async function resolveKey(uri: string): Promise<string> {
    const key = (uploadedKeys[uri] ??= await uploadPhoto(uri))
    await table.setUploadedKeys(record.input.id, uploadedKeys)
    return key
  }

  const keys: string[] = []
  for (const photo of record.photos)
    keys.push('key' in photo ? photo.key : await resolveKey(photo.uri))
  return keys
}

async function createEntry(
  { table, client }: SenderDependencies,
  record: QueueRecord,
  input: CreateInput,
): Promise<SendOutcome> {
  // Set before the request, so that a restart or a discard knows that the server may hold the entry.
  await table.setUnconfirmed(input.id, true)
  const current = (await table.list()).find((candidate) => candidate.input.id === input.id)
  if (current?.revision !== record.revision) return { type: 'superseded' }

  try {
    const stored = await client.entry.create.mutate(input)
    // An edit back to the first content counts as a repeat, even if another edit was stored between.
    if (record.revision === 1 || stored.version === 1) return { type: 'stored' }
    return await reconcileStoredEntry(client, stored, input)
  } catch (error) {
    const errorCode = getRefusalCode(error)
    if (!errorCode) throw error
    const mayBeStored = record.isUnconfirmed || errorCode === 'ENTRY_ID_CONFLICT'
    const stored = mayBeStored ? await findStoredEntry(client, input.id) : null
    const outcome: SendOutcome = stored
      ? await reconcileStoredEntry(client, stored, input)
      : { type: 'refused', errorCode }
    if (outcome.type === 'refused') await table.setUnconfirmed(input.id, false)
    return outcome
  }
}

/** Makes one attempt. Rejects if the entry should stay pending. */
export async function sendEntry(
  dependencies: SenderDependencies,
  record: QueueRecord,
): Promise<SendOutcome> {
  try {
    const photoKeys = await uploadPhotos(dependencies, record)
    return await createEntry(dependencies, record, { ...record.input, photoKeys })
  } catch (error) {
    const errorCode = getRefusalCode(error)
    if (errorCode) return { type: 'refused', errorCode }
    const data = getErrorData(error)
    if (data?.errorCode !== 'PHOTO_NOT_FOUND') throw error

    const hasNoLocalFile = record.photos.some(
      (photo) => 'key' in photo && photo.key === data.details.key,
    )
    if (hasNoLocalFile) return { type: 'refused', errorCode: data.errorCode }
    // The server removes uploads that no entry names, so the next attempt uploads them again.
    await dependencies.table.setUploadedKeys(record.input.id, {})
    throw error
  }
}
