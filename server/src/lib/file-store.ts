import { randomUUID } from 'node:crypto'
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { DomainError } from './domain-error'

/** Stores photos and PDFs. A key is a relative path made by the server, never by a client. */
export interface FileStore {
  write: (key: string, content: Buffer) => Promise<void>
  /** Resolves to null if the file does not exist. */
  read: (key: string) => Promise<Buffer | null>
  remove: (key: string) => Promise<void>
}

function getSystemErrorCode(error: unknown): string {
  return String((error as NodeJS.ErrnoException).code)
}

function createStorageError(operation: string, error: unknown): DomainError {
  return new DomainError(
    'STORAGE_UNAVAILABLE',
    `Cannot ${operation} the media directory (${getSystemErrorCode(error)})`,
  )
}

export function createFileStore(directory: string): FileStore {
  return {
    async write(key, content) {
      const filePath = path.join(directory, key)
      // Renaming a flushed temporary file means that a crash never leaves half a file under `key`.
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`
      try {
        await mkdir(path.dirname(filePath), { recursive: true })
        await writeFile(temporaryPath, content, { flush: true })
        await rename(temporaryPath, filePath)
      } catch (error) {
        await Promise.allSettled([rm(temporaryPath)])
        throw createStorageError('write to', error)
      }
    },

    async read(key) {
      try {
        return await readFile(path.join(directory, key))
      } catch (error) {
        if (getSystemErrorCode(error) === 'ENOENT') return null
        throw createStorageError('read from', error)
      }
    },

    remove: (key) =>
      rm(path.join(directory, key), { force: true }).catch((error: unknown) => {
        throw createStorageError('delete from', error)
      }),
  }
}
