import { assertResponseOk, MissingPhotoError } from '@/lib/api/errors'
import { FILE_TIMEOUT_MS, type SendRequest } from '@/lib/api/transport'
import type { JsonResponse } from '@/lib/api/types'
import type { PhotoStore } from '@/lib/device/adapters'

/** Resolves to the photo's key. Repeating an upload gives the same key. */
export async function uploadPhoto(
  send: SendRequest,
  photoStore: PhotoStore,
  uri: string,
): Promise<string> {
  const content = await photoStore.read(uri)
  if (!content) throw new MissingPhotoError()
  const body = new FormData()
  body.append('file', content)
  const response = await send('/media', { method: 'POST', body, timeoutMs: FILE_TIMEOUT_MS })
  const { key }: JsonResponse<'uploadPhoto'> = await (await assertResponseOk(response)).json()
  return key
}
