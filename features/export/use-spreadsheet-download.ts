import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { assertResponseOk } from '@/lib/api/errors'
import { FILE_TIMEOUT_MS } from '@/lib/api/transport'
import { useAdapters } from '@/lib/device/adapters'
import { useMember } from '@/lib/session/member-context'

const MIME_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
}

export type SpreadsheetFormat = keyof typeof MIME_TYPES

interface SpreadsheetRequest {
  path: string
  baseName: string
  format: SpreadsheetFormat
}

/** Downloads a spreadsheet and opens the share sheet. */
export function useSpreadsheetDownload(): UseMutationResult<void, Error, SpreadsheetRequest> {
  const { send } = useMember()
  const { files } = useAdapters()
  return useMutation({
    async mutationFn({ path, baseName, format }) {
      const response = await send(`${path}?format=${format}`, { timeoutMs: FILE_TIMEOUT_MS })
      const file = { name: `${baseName}.${format}`, mimeType: MIME_TYPES[format] }
      await files.shareDownload(await assertResponseOk(response), file)
    },
  })
}
