import { useStore } from '@tanstack/react-form'
import { useState } from 'react'
import { Keyboard } from 'react-native'
import { useAppForm } from '@/components/form/use-app-form'
import { usePhotoPicker, type PhotoPicker } from '@/features/photos/use-photo-picker'
import { useFormat } from '@/lib/format/use-format'
import { resolveSelection, type Selection, type WizardData } from './selection'
import {
  findErrors,
  getLastReachableStep,
  toCompletedEntry,
  type CompletedEntry,
  type WizardErrors,
} from './validation'
import { getEarlierStep, STEPS, type Step, type WizardValues } from './wizard-values'

export interface WizardOptions {
  data: WizardData
  initialValues: WizardValues
  /** The wizard opens on an earlier step if that one is incomplete. */
  initialStep: Step
  onSave: (entry: CompletedEntry) => Promise<void>
}

export interface Wizard {
  data: WizardData
  values: WizardValues
  selection: Selection
  step: Step
  lastReachableStep: Step
  errors: WizardErrors
  /** Empty until the user has tried to leave the step with an error. */
  visibleErrors: WizardErrors
  completedEntry: CompletedEntry | null
  /** True if the values differ from `initialValues`, or a photo is being added. */
  isEdited: boolean
  photoPicker: PhotoPicker
  /** The step cannot change meanwhile, so the entry is never saved without the photo. */
  isAddingPhotos: boolean
  isSaving: boolean
  /** Of the last attempt to save; null if it did not fail. */
  saveError: unknown
  setValues: (changes: Partial<WizardValues>) => void
  /** Applies a choice and moves to the first incomplete step, but no further than `lastStep`. */
  choose: (values: WizardValues, lastStep?: Step) => void
  goToStep: (step: Step) => void
  goBack: () => void
  goForward: () => void
  save: () => void
}

export function useWizard({ data, initialValues, initialStep, onSave }: WizardOptions): Wizard {
  const format = useFormat()
  const findValueErrors = (candidate: WizardValues) =>
    findErrors(candidate, resolveSelection(candidate, data), format)

  const [defaultValues] = useState(initialValues)
  const [saveError, setSaveError] = useState<unknown>(null)
  const [showsErrors, setShowsErrors] = useState(false)
  const [requestedStep, setRequestedStep] = useState(initialStep)

  const form = useAppForm({
    defaultValues,
    async onSubmit({ value }) {
      const entry = toCompletedEntry(value, resolveSelection(value, data), format)
      setSaveError(null)
      if (entry) await onSave(entry).catch(setSaveError)
    },
  })
  const values = useStore(form.store, (state) => state.values)
  const isSaving = useStore(form.store, (state) => state.isSubmitting)
  const photoPicker = usePhotoPicker(values.photos.length, (addedPhotos) =>
    form.setFieldValue('photos', (photos) => [...photos, ...addedPhotos]),
  )
  const isAddingPhotos = photoPicker.busySource !== undefined

  const selection = resolveSelection(values, data)
  const errors = findErrors(values, selection, format)
  const lastReachableStep = getLastReachableStep(errors)
  // An earlier step also becomes incomplete when its facility is archived or its period is locked.
  const step = getEarlierStep(requestedStep, lastReachableStep)
  // Otherwise completing that step would leave it in the middle of typing.
  if (step !== requestedStep) setRequestedStep(step)
  const stepIndex = STEPS.indexOf(step)

  function setValues(changes: Partial<WizardValues>): void {
    for (const name of Object.keys(changes) as (keyof WizardValues)[]) {
      const value = changes[name]
      if (value !== undefined && value !== values[name]) form.setFieldValue(name, value)
    }
  }

  function goToStep(nextStep: Step): void {
    if (isSaving || isAddingPhotos) return
    Keyboard.dismiss()
    setShowsErrors(false)
    setSaveError(null)
    setRequestedStep(nextStep)
  }

  return {
    data,
    values,
    selection,
    step,
    lastReachableStep,
    errors,
    visibleErrors: showsErrors ? errors : {},
    completedEntry: toCompletedEntry(values, selection, format),
    isEdited: isAddingPhotos || JSON.stringify(values) !== JSON.stringify(defaultValues),
    photoPicker,
    isAddingPhotos,
    isSaving,
    saveError,
    setValues,
    choose(chosenValues, lastStep = 'review') {
      setValues(chosenValues)
      goToStep(getEarlierStep(getLastReachableStep(findValueErrors(chosenValues)), lastStep))
    },
    goToStep,
    goBack: () => goToStep(STEPS[stepIndex - 1] ?? step),
    goForward() {
      if (step === lastReachableStep) setShowsErrors(true)
      else goToStep(STEPS[stepIndex + 1] ?? step)
    },
    save() {
      if (!form.state.isSubmitting) void form.handleSubmit()
    },
  }
}
