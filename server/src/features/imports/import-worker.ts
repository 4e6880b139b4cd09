import { DomainError } from '../../lib/domain-error'
import type { ImportContext } from './reader/context'
import { readImport, type ImportReading } from './reader/read-import'

export interface ImportTask {
  content: Uint8Array
  context: ImportContext
}

/** A refusal is returned as data, since an error loses its class and fields between threads. */
export type ImportTaskResult =
  { reading: ImportReading } | { refusal: Pick<DomainError, 'errorCode' | 'message' | 'details'> }

export default async function runImportTask(task: ImportTask): Promise<ImportTaskResult> {
  try {
    return { reading: await readImport(Buffer.from(task.content), task.context) }
  } catch (error) {
    if (!(error instanceof DomainError)) throw error
    const { errorCode, message, details } = error
    return { refusal: { errorCode, message, details } }
  }
}
