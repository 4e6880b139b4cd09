import { useEffect, useRef, useState, type ReactElement } from 'react'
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
  const isFinishedRef = useRef(false)
  const [draftStatus, setDraftStatus] = useState<keyof typeof DRAFT_STATUS_LABELS>(
    isRestored ? 'saved' : 'none',
  )
  const wizard = useWizard({
    data,
    initialValues: draft.values,
    initialStep: draft.step,
    async onSave(entry) {
      if (isFinishedRef.current) return
      await enqueueEntry(entryId, entry)
      isFinishedRef.current = true
      await draftStore.clear().finally(navigateBack)
    },
  })
  const { values, step, isEdited } = wizard
  const [restoredStep] = useState(step)
  const hasDraft = isEdited || draftStatus !== 'none'

  useEffect(() => {
    if (!hasDraft || isFinishedRef.current) return
    draftStore.write({ entryId, step, values }).then(
      () => setDraftStatus('saved'),
      () => setDraftStatus('failed'),
    )
  }, [draftStore, entryId, hasDraft, step, values])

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
