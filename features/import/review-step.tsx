import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { useToast } from '@/components/ui/toast'
import { useIsOnline } from '@/lib/api/connectivity'
import { getErrorMessage } from '@/lib/api/error-messages'
import { getErrorData } from '@/lib/api/errors'
import { useTRPC } from '@/lib/api/trpc'
import type { ErrorCode } from '@/lib/api/types'
import { formatInstant } from '@/lib/format/dates'
import { useFormat } from '@/lib/format/use-format'
import type { Preview } from './import-types'
import { EntrySection, LeftOutSection, PreviewSummary, ProblemSection } from './preview-sections'
import { StepFrame, type StepProps } from './step-frame'

/** An expired preview is NOT_FOUND. */
const OUTDATED_CODES: (ErrorCode | undefined)[] = [
  'NOT_FOUND',
  'IMPORT_OUTDATED',
  'IMPORT_DUPLICATE',
]
const OUTDATED_MESSAGE = 'This preview is out of date, so nothing was imported.'

function BlockedNotice({ preview }: { preview: Preview }) {
  const { canCommit, duplicateOf, errorCount } = preview
  if (canCommit) return null
  if (duplicateOf) {
    const { createdByName, committedAt } = duplicateOf
    return (
      <Notice
        tone="warning"
        message={`${createdByName} imported this file on ${formatInstant(committedAt)}. Importing it again would count everything twice.`}
      />
    )
  }
  return errorCount > 0 ? (
    <Notice message="A file is imported whole or not at all. Correct the rows below, then choose it again." />
  ) : (
    <Notice tone="warning" message="Every row was left out, for the reasons below." />
  )
}

export function ReviewStep({ flow, step }: StepProps): ReactElement {
  const { preview } = step
  const { formatCount } = useFormat()
  const toast = useToast()
  const isOnline = useIsOnline()
  const entryCountText = formatCount(preview.entryCount, 'entry', 'entries')
  const commit = useMutation(
    useTRPC().import.commit.mutationOptions({
      onSuccess: () => toast.showSuccess(`${entryCountText} imported`),
    }),
  )
  const isOutdated = OUTDATED_CODES.includes(getErrorData(commit.error)?.errorCode)
  const commitMessage = isOutdated
    ? OUTDATED_MESSAGE
    : commit.error && getErrorMessage(commit.error)

  function showImport(): void {
    flow.reset()
    router.push(`/import/${preview.id}`)
  }

  function getAction(): { label: string; onPress: () => void } {
    if (isOutdated) return { label: 'Read the file again', onPress: flow.refreshPreview }
    if (!preview.canCommit) {
      return { label: 'Choose a file', onPress: () => flow.chooseFile(step.period) }
    }
    return {
      label: `Import ${entryCountText}`,
      onPress: () => commit.mutate({ importId: preview.id }, { onSuccess: showImport }),
    }
  }

  return (
    <StepFrame
      flow={flow}
      step={step}
      title="Review the import"
      errorMessage={flow.errorMessage ?? commitMessage ?? undefined}
      action={
        <Button
          {...getAction()}
          isLoading={commit.isPending || flow.isReading}
          isDisabled={!isOnline}
        />
      }
    >
      <PreviewSummary preview={preview} />
      <BlockedNotice preview={preview} />
      <ProblemSection preview={preview} />
      <LeftOutSection preview={preview} />
      <EntrySection preview={preview} />
    </StepFrame>
  )
}
