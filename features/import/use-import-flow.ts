import { LIMITS } from '@scopebook/emissions'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { getErrorMessage } from '@/lib/api/error-messages'
import { assertResponseOk } from '@/lib/api/errors'
import { FILE_TIMEOUT_MS, type SendRequest } from '@/lib/api/transport'
import type { Period } from '@/lib/api/types'
import { useAdapters, type PickedFile } from '@/lib/device/adapters'
import { useMember } from '@/lib/session/member-context'
import type { Mapping, Preview } from './import-types'

export const MAX_FILE_MEGABYTES = LIMITS.importBytes / 1_000_000

interface Upload {
  file: PickedFile
  period: Period
  mapping: Mapping
}

/** One upload of the file and the server's reply to it. */
export interface ImportStep extends Upload {
  preview: Preview
  /** What the user answered here, kept for when they step back. */
  answers?: Mapping
}

export interface ImportFlow {
  /** Undefined until a file has been read. */
  step: ImportStep | undefined
  isReading: boolean
  errorMessage: string | undefined
  chooseFile: (period: Period) => void
  submitAnswers: (answers: Mapping) => void
  /** Reads the file again with the same answers. */
  refreshPreview: () => void
  goBack: () => void
  reset: () => void
}

class FileTooLargeError extends Error {}

async function uploadFile(send: SendRequest, upload: Upload): Promise<ImportStep> {
  const { file, period, mapping } = upload
  if (file.byteCount > LIMITS.importBytes) throw new FileTooLargeError()

  const body = new FormData()
  body.append('periodId', period.id)
  body.append('mapping', JSON.stringify(mapping))
  // The picker's copy of the file has a generated name.
  body.append('fileName', file.name)
  body.append('file', file.content)
  const response = await send('/imports', { method: 'POST', body, timeoutMs: FILE_TIMEOUT_MS })
  return { file, period, mapping, preview: await (await assertResponseOk(response)).json() }
}

function describeError(error: Error): string {
  return error instanceof FileTooLargeError
    ? `This file is larger than ${MAX_FILE_MEGABYTES} MB. Split it into smaller files.`
    : getErrorMessage(error)
}

/** The server keeps nothing between questions, so each answer sends the file again. */
export function useImportFlow(): ImportFlow {
  const { send } = useMember()
  const { files } = useAdapters()
  const [steps, setSteps] = useState<ImportStep[]>([])
  const reading = useMutation({ mutationFn: (read: () => Promise<ImportStep[]>) => read() })
  const step = steps.at(-1)
  const earlierSteps = steps.slice(0, -1)

  function replaceSteps(read: () => Promise<ImportStep[]>): void {
    // A callback given here is dropped by `reset`, so a late reply cannot undo a step back.
    reading.mutate(read, { onSuccess: (nextSteps) => setSteps(nextSteps) })
  }

  function returnTo(remainingSteps: ImportStep[]): void {
    reading.reset()
    setSteps(remainingSteps)
  }

  return {
    step,
    isReading: reading.isPending,
    errorMessage: reading.error ? describeError(reading.error) : undefined,
    chooseFile: (period) =>
      replaceSteps(async () => {
        const file = await files.pickSpreadsheet()
        return file ? [await uploadFile(send, { file, period, mapping: {} })] : steps
      }),
    submitAnswers(answers) {
      if (!step) return
      const factorChoices = { ...step.mapping.factorChoices, ...answers.factorChoices }
      const mapping = { ...step.mapping, ...answers, factorChoices }
      replaceSteps(async () => [
        ...earlierSteps,
        { ...step, answers },
        await uploadFile(send, { ...step, mapping }),
      ])
    },
    refreshPreview() {
      if (step) replaceSteps(async () => [...earlierSteps, await uploadFile(send, step)])
    },
    goBack: () => returnTo(earlierSteps),
    reset: () => returnTo([]),
  }
}
