import { promisify } from 'node:util'
import type { Request, Response } from 'express'
import multer from 'multer'
import { z } from 'zod'
import { DomainError } from '../lib/domain-error'

const MAX_FIELD_BYTES = 256 * 1024
const MAX_FIELD_COUNT = 10

/** Describes the `file` field in a route's `multipart/form-data` request body. */
export const uploadedFileSchema = z.string().meta({ format: 'binary' })

export interface UploadedFile {
  name: string
  content: Buffer
}

function toUploadError(error: unknown, maxBytes: number): DomainError {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new DomainError('PAYLOAD_TOO_LARGE', `file exceeds ${maxBytes} bytes`, { maxBytes })
  }
  const reason = error instanceof multer.MulterError ? error.code : 'malformed body'
  return new DomainError('INVALID_INPUT', `Invalid multipart request: ${reason}`)
}

/**
 * Reads the multipart field `file` into memory, and the text fields into `request.body`.
 * Call it inside a route's handler, so that no body is buffered before the caller is authorised.
 */
export async function receiveUpload(
  request: Request,
  response: Response,
  maxBytes: number,
): Promise<UploadedFile> {
  const parseBody = multer({
    defParamCharset: 'utf8',
    limits: { fileSize: maxBytes, files: 1, fields: MAX_FIELD_COUNT, fieldSize: MAX_FIELD_BYTES },
  }).single('file')

  await promisify(parseBody)(request, response).catch((error: unknown) => {
    throw toUploadError(error, maxBytes)
  })
  if (!request.file) {
    throw new DomainError('INVALID_INPUT', 'The multipart field file is required', {
      field: 'file',
    })
  }
  return { name: request.file.originalname, content: request.file.buffer }
}
