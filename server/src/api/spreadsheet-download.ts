import type { Response } from 'express'
import { z } from 'zod'
import { writeCsv } from '../lib/spreadsheet/csv-writer'
import type { OutputTable } from '../lib/spreadsheet/output-table'
import { writeXlsx } from '../lib/spreadsheet/xlsx-writer'
import type { Content } from './http-route'

const STALL_TIMEOUT_MS = 30_000
const DOWNLOAD_TIMEOUT_MS = 30 * 60_000

const WRITERS = { csv: writeCsv, xlsx: writeXlsx }
const binarySchema = z.string().meta({ format: 'binary' })

export const spreadsheetFormatSchema = z.enum(['csv', 'xlsx']).default('csv')

export const spreadsheetContent: Content = {
  'text/csv': binarySchema,
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet': binarySchema,
}

/** Resolves when the file is sent or the client is gone. A stalled client is disconnected. */
export async function sendSpreadsheet(
  response: Response,
  table: OutputTable,
  { baseName, format }: { baseName: string; format: keyof typeof WRITERS },
): Promise<void> {
  if (response.destroyed) return
  const disconnect = () => response.destroy()
  const downloadTimer = setTimeout(disconnect, DOWNLOAD_TIMEOUT_MS)
  response.setTimeout(STALL_TIMEOUT_MS, disconnect)
  response.attachment(`${baseName}.${format}`)
  try {
    await WRITERS[format](table, response)
  } catch (error) {
    disconnect()
    const isClientGone = (error as NodeJS.ErrnoException).code === 'ERR_STREAM_PREMATURE_CLOSE'
    if (!isClientGone) throw error
  } finally {
    clearTimeout(downloadTimer)
  }
}
