import { useEffect, useRef, useState, type ReactElement } from 'react'
import { useDiscardGuard } from '@/components/form/use-discard-guard'
import { navigateBack } from '@/components/layout/screen'
import { IconButton } from '@/components/ui/button'
import { useConfirm } from '@/components/ui/confirm'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import type { Draft } from './draft'
import type { WizardData } from './selection'
import type { DraftStore } from './use-draft-store'
import { useEnqueueEntry } from './use-enqueue-entry'
import { useWizard } from './use-wizard'
import { WizardLayout } from './wizard-layout'

const DRAFT_STATUS_LABELS = { none: '', saved: 'Draft saved', failed: 'Draft not saved' }

interface NewEntryWizardProps {
  data: WizardData
  draftStore: DraftStore
  draft: Draft
  /** True if `draft` was read from `draftStore`. */
  isRestored: boolean
  onStartOver: () => void
}

export function NewEntryWizard({
  data,
  draftStore,
  draft,
  isRestored,
  onStartOver,
}: NewEntryWizardProps): ReactElement {
  const { entryId } = draft
  const confirm = useConfirm()
  const enqueueEntry = useEnqueueEntry()
  /** Queueing deletes the draft, which must not be written again from then on. */
  const isQueuedRef = useRef(false)
  const [draftStatus, setDraftStatus] = useState<keyof typeof DRAFT_STATUS_LABELS>(
    isRestored ? 'saved' : 'none',
  )
  const wizard = useWizard({
    data,
    initialValues: draft.values,
    initialStep: draft.step,
    async onSave(entry) {
      if (isQueuedRef.current) return
      isQueuedRef.current = true
      await enqueueEntry(entryId, entry).catch((error: unknown) => {
        isQueuedRef.current = false
        throw error
      })
      allowLeaving()
      navigateBack()
    },
  })
  const { values, step, isEdited, isAddingPhotos } = wizard
  const allowLeaving = useDiscardGuard(isAddingPhotos || draftStatus === 'failed')
  const [restoredStep] = useState(step)
  const hasDraft = isEdited || draftStatus !== 'none'

  useEffect(() => {
    if (!hasDraft || isQueuedRef.current) return
    draftStore.write({ entryId, step, values, isAddingPhotos }).then(
      () => setDraftStatus('saved'),
      () => setDraftStatus('failed'),
    )
  }, [draftStore, entryId, hasDraft, step, values, isAddingPhotos])

  async function confirmStartOver(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Start over?',
      message: 'This discards your draft and its photos.',
      confirmLabel: 'Discard draft',
      cancelLabel: 'Keep draft',
      isDestructive: true,
    })
    if (isConfirmed) onStartOver()
  }

  return (
    <WizardLayout
      wizard={wizard}
      mode="new"
      entryId={entryId}
      headerActions={
        hasDraft && (
          <>
            <Text variant="caption" color="on-brand-muted" maxFontSizeMultiplier={1.2}>
              {DRAFT_STATUS_LABELS[draftStatus]}
            </Text>
            <IconButton
              icon="trash-outline"
              label="Start over"
              color="on-brand-muted"
              onPress={confirmStartOver}
            />
          </>
        )
      }
      notice={
        isRestored &&
        !isEdited &&
        step === restoredStep && (
          <Notice tone="primary" icon="document-text-outline" message="Continuing your draft." />
        )
      }
    />
  )
}
