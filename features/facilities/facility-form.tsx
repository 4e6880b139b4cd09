import {
  COUNTRY_CODES,
  FACILITY_TYPE_LABELS,
  FACILITY_TYPES,
  getRegionName,
  LIMITS,
} from '@scopebook/emissions'
import { revalidateLogic, useStore } from '@tanstack/react-form'
import { useMutation } from '@tanstack/react-query'
import { useRef, useState, type ReactElement } from 'react'
import type { TextInput } from 'react-native'
import { FacilityTile } from '@/components/data/icon-tile'
import { OfflineWriteNotice } from '@/components/data/offline-banner'
import { useAppForm } from '@/components/form/use-app-form'
import { useDiscardGuard } from '@/components/form/use-discard-guard'
import { navigateBack, StackScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { useToast } from '@/components/ui/toast'
import { useIsOnline } from '@/lib/api/connectivity'
import { getErrorMessage } from '@/lib/api/error-messages'
import { getErrorData } from '@/lib/api/errors'
import { useTRPCClient } from '@/lib/api/trpc'
import type { Facility, Inputs } from '@/lib/api/types'
import { useFormat, type Format } from '@/lib/format/use-format'
import { useMember } from '@/lib/session/member-context'

const TYPE_OPTIONS = FACILITY_TYPES.map((type) => ({
  value: type,
  label: FACILITY_TYPE_LABELS[type],
  leading: <FacilityTile type={type} />,
}))
const COUNTRY_OPTIONS = COUNTRY_CODES.map((code) => ({ value: code, label: getRegionName(code) }))

function validateArea(text: string, { parseNumber, formatExact }: Format): string | undefined {
  if (text.trim() === '') return undefined
  const areaM2 = parseNumber(text)
  if (areaM2 === null) return `Enter a number, such as ${formatExact(1250.5)}.`
  return areaM2 > 0 && areaM2 <= LIMITS.areaM2
    ? undefined
    : `Enter an area above 0 and up to ${formatExact(LIMITS.areaM2)} m².`
}

function getAreaHint(text: string, { parseNumber, formatExact }: Format): string {
  const areaM2 = parseNumber(text)
  return areaM2 === null
    ? 'Lets you compare facilities per m².'
    : `Read as ${formatExact(areaM2)} m².`
}

interface FacilityFormProps {
  title: string
  /** Undefined for a new facility. */
  facility?: Facility
}

export function FacilityForm({ title, facility }: FacilityFormProps): ReactElement {
  const client = useTRPCClient()
  const toast = useToast()
  const format = useFormat()
  const isOnline = useIsOnline()
  const { companyCountry } = useMember().user
  const cityRef = useRef<TextInput>(null)
  const areaRef = useRef<TextInput>(null)
  const [nameError, setNameError] = useState<string>()
  const [defaultValues] = useState({
    name: facility?.name ?? '',
    type: facility?.type ?? 'office',
    country: facility?.country ?? companyCountry ?? '',
    city: facility?.city ?? '',
    area: facility?.areaM2 ? format.formatInput(facility.areaM2) : '',
  })
  const mutation = useMutation({
    mutationFn: (input: Inputs['facility']['create']) =>
      facility
        ? client.facility.update.mutate({ ...input, id: facility.id })
        : client.facility.create.mutate(input),
  })

  function showError(error: unknown): void {
    const isNameError = getErrorData(error)?.errorCode === 'DUPLICATE_FACILITY_NAME'
    if (isNameError) setNameError(getErrorMessage(error))
    else toast.showError(error)
  }

  const form = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    async onSubmit({ value: { area, ...values } }) {
      const input = { ...values, areaM2: format.parseNumber(area) }
      const saved = await mutation.mutateAsync(input).catch(showError)
      if (!saved) return
      toast.showSuccess(facility ? 'Facility saved' : 'Facility added')
      allowLeaving()
      navigateBack()
    },
  })
  const allowLeaving = useDiscardGuard(useStore(form.store, (state) => !state.isDefaultValue))

  return (
    <StackScreen
      title={title}
      footer={
        <form.AppForm>
          <form.SubmitButton label="Save facility" className="flex-1" isDisabled={!isOnline} />
        </form.AppForm>
      }
    >
      <ScrollContent>
        <OfflineWriteNotice action="save this facility" />
        <form.AppField
          name="name"
          validators={{ onDynamic: ({ value }) => (value.trim() ? undefined : 'Enter a name.') }}
          listeners={{ onChange: () => setNameError(undefined) }}
        >
          {(field) => (
            <field.TextField
              label="Name"
              error={nameError}
              maxLength={LIMITS.nameLength}
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => cityRef.current?.focus()}
            />
          )}
        </form.AppField>
        <form.AppField name="type">
          {(field) => <field.SelectField label="Type" options={TYPE_OPTIONS} />}
        </form.AppField>
        <form.AppField
          name="country"
          validators={{ onDynamic: ({ value }) => (value ? undefined : 'Choose a country.') }}
        >
          {(field) => (
            <field.SelectField
              label="Country"
              hint="Decides which emission factors are suggested first."
              options={COUNTRY_OPTIONS}
            />
          )}
        </form.AppField>
        <form.AppField name="city">
          {(field) => (
            <field.TextField
              ref={cityRef}
              label="City (optional)"
              maxLength={LIMITS.nameLength}
              autoCapitalize="words"
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => areaRef.current?.focus()}
            />
          )}
        </form.AppField>
        <form.AppField
          name="area"
          validators={{ onDynamic: ({ value }) => validateArea(value, format) }}
        >
          {(field) => (
            <field.TextField
              ref={areaRef}
              label="Floor area in m² (optional)"
              hint={getAreaHint(field.state.value, format)}
              inputMode="decimal"
              returnKeyType="done"
            />
          )}
        </form.AppField>
      </ScrollContent>
    </StackScreen>
  )
}
