import { LIMITS } from '@scopebook/emissions'
import { z } from 'zod'
import { defineMemberRoute, type HttpRoute } from '../../api/http-route'
import { receiveUpload, uploadedFileSchema } from '../../api/upload'
import { DomainError } from '../../lib/domain-error'
import { readPhoto, storePhoto } from './media-service'

const photoKeySchema = z.object({ key: z.hash('sha256') })

export const mediaRoutes: HttpRoute[] = [
  defineMemberRoute({
    operationId: 'uploadPhoto',
    method: 'post',
    path: '/media',
    access: 'canEdit',
    requestBody: { 'multipart/form-data': z.object({ file: uploadedFileSchema }) },
    responseBody: { 'application/json': photoKeySchema },
    async handle({ actor, request, response, ...storage }) {
      const { content } = await receiveUpload(request, response, LIMITS.photoBytes)
      response.json({ key: await storePhoto(storage, actor, content) })
    },
  }),

  defineMemberRoute({
    operationId: 'getPhoto',
    method: 'get',
    path: '/media/:key',
    access: 'canView',
    parameters: photoKeySchema,
    responseBody: { 'image/jpeg': z.string().meta({ format: 'binary' }) },
    async handle({ actor, request, response, ...storage }) {
      // The key becomes part of a file path, so nothing but a hash may pass.
      const { data } = photoKeySchema.safeParse(request.params)
      if (!data) throw new DomainError('NOT_FOUND', 'key is not the key of a photo')
      const content = await readPhoto(storage, actor, data.key)
      response.type('jpeg').send(content)
    },
  }),
]
