import { CATEGORY_DETAILS } from '@scopebook/emissions'
import { useLocalSearchParams } from 'expo-router'
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react'
import { EmptyState } from '@/components/data/empty-state'
import { Skeleton } from '@/components/data/query-content'
import { PermissionGate } from '@/components/layout/permission-gate'
import { Button } from '@/components/ui/button'
import { useToast } from '@/components/ui/toast'
import { useSelectedPeriod } from '@/features/periods/selected-period'
import { useAdapters } from '@/lib/device/adapters'
import type { Draft } from './draft'
import { NewEntryWizard } from './new-entry-wizard'
import { conflictsWithPrefill, createInitialValues, type PrefillParams } from './prefill'
import { resolveSelection, type WizardData } from './selection'
import { useDraftStore } from './use-draft-store'
import { WizardDataGate, WizardFallback } from './wizard-data-gate'

const TITLE = 'Add data'

/** `conflicting`: the link pre-fills another entry, so the user chooses between the two. */
interface Session {
  draft: Draft
  origin: 'created' | 'restored' | 'conflicting'
}

function describeDraft({ values }: Draft, data: WizardData): string {
  const { facility, factor } = resolveSelection(values, data)
  const activity = factor?.name ?? (values.category && CATEGORY_DETAILS[values.category].label)
  return [activity, facility?.name].filter(Boolean).join(' · ')
}

function DraftLoader({ data }: { data: WizardData }) {
  const params = useLocalSearchParams<PrefillParams>()
  const { generateId } = useAdapters()
  const { period: selectedPeriod } = useSelectedPeriod()
  const draftStore = useDraftStore()
  const toast = useToast()
  const [session, setSession] = useState<Session>()
  const [loadError, setLoadError] = useState<unknown>()

  function startDraft(prefill: PrefillParams): void {
    const values = createInitialValues(prefill, data, selectedPeriod)
    const step = prefill.facilityId || prefill.category || prefill.factorId ? 'amount' : 'facility'
    setSession({ origin: 'created', draft: { entryId: generateId(), step, values } })
  }

  function replaceDraft(prefill: PrefillParams): void {
    draftStore.clear().then(() => startDraft(prefill), toast.showError)
  }

  const handleLoaded = useEffectEvent((draft: Draft | null) => {
    if (!draft) return startDraft(params)
    setSession({
      draft,
      origin: conflictsWithPrefill(draft.values, params) ? 'conflicting' : 'restored',
    })
  })
  useEffect(() => {
    draftStore.read().then((draft) => handleLoaded(draft), setLoadError)
  }, [draftStore])

  if (loadError) throw loadError
  if (!session) {
    return (
      <WizardFallback title={TITLE}>
        <Skeleton />
      </WizardFallback>
    )
  }

  const { draft, origin } = session
  if (origin === 'conflicting') {
    return (
      <WizardFallback title={TITLE}>
        <EmptyState
          icon="document-text-outline"
          title="You have an unfinished entry"
          message={describeDraft(draft, data) || 'It has no facility yet.'}
        >
          <Button label="Continue it" onPress={() => setSession({ draft, origin: 'restored' })} />
          <Button
            variant="dangerOutline"
            label="Discard it and start new"
            onPress={() => replaceDraft(params)}
          />
        </EmptyState>
      </WizardFallback>
    )
  }
  return (
    <NewEntryWizard
      key={draft.entryId}
      data={data}
      draftStore={draftStore}
      draft={draft}
      isRestored={origin === 'restored'}
      onStartOver={() => replaceDraft({})}
    />
  )
}

export function NewEntryScreen(): ReactElement {
  return (
    <PermissionGate permission="canEdit" title={TITLE}>
      <WizardDataGate title={TITLE}>{(data) => <DraftLoader data={data} />}</WizardDataGate>
    </PermissionGate>
  )
}
