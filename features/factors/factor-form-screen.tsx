import {
  COUNTRY_CODES,
  GLOBAL_REGION,
  LIMITS,
  UNIT_DETAILS,
  UNITS,
  type EmissionFactor,
} from '@scopebook/emissions'
import { useStore } from '@tanstack/react-form'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { router, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { OfflineWriteNotice } from '@/components/data/offline-banner'
import { useAppForm } from '@/components/form/use-app-form'
import { useDiscardGuard } from '@/components/form/use-discard-guard'
import { PermissionGate } from '@/components/layout/permission-gate'
import { navigateBack, StackScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Button } from '@/components/ui/button'
import { Chip } from '@/components/ui/chip'
import { Notice } from '@/components/ui/notice'
import { FieldFrame } from '@/components/ui/text-field'
import { useToast } from '@/components/ui/toast'
import { useIsOnline } from '@/lib/api/connectivity'
import { getErrorMessage } from '@/lib/api/error-messages'
import { useTRPC } from '@/lib/api/trpc'
import { useFormat } from '@/lib/format/use-format'
import { emitFactorCreated } from './factor-events'
import {
  createFactorFormValues,
  findFactorFormErrors,
  toFactorFormValues,
  toFactorInput,
  type FactorFormValues,
} from './factor-form-values'
import { FactorLookup } from './factor-lookup'
import { CATEGORY_OPTIONS, toRegionOption, toUnitOption } from './factor-options'
import { useLibraryBasis } from './use-library-basis'

const CREATION_TITLE = 'New company factor'
const CORRECTION_TITLE = 'Correct factor'
const UNIT_OPTIONS = UNITS.map(toUnitOption)
const REGION_OPTIONS = [GLOBAL_REGION, ...COUNTRY_CODES].map(toRegionOption)

const BIOGENIC_FIELD = { name: 'biogenicCo2', substance: 'biogenic CO₂', isOptional: true } as const
const DIRECT_FIELDS = [
  { name: 'co2eDirect', substance: 'CO₂e', isOptional: false },
  BIOGENIC_FIELD,
] as const
const PER_GAS_FIELDS = [
  { name: 'co2', substance: 'CO₂', isOptional: false },
  { name: 'ch4', substance: 'CH₄', isOptional: true },
  { name: 'n2o', substance: 'N₂O', isOptional: true },
  BIOGENIC_FIELD,
] as const

function useFactorCreation() {
  const trpc = useTRPC()
  const queryClient = useQueryClient()
  return useMutation(
    trpc.factor.create.mutationOptions({
      // The screen below looks the factor up at once, before the list has been fetched again.
      onSuccess: (factor) =>
        queryClient.setQueryData(trpc.factor.listCompany.queryKey(), (list) => ({
          items: [...(list?.items ?? []), factor],
        })),
    }),
  )
}

interface FactorFormProps {
  initialValues: FactorFormValues
  /** The company factor that the new one corrects. */
  replacesId?: string
}

function FactorForm({ initialValues, replacesId }: FactorFormProps) {
  const format = useFormat()
  const toast = useToast()
  const isOnline = useIsOnline()
  const creation = useFactorCreation()
  const form = useAppForm({
    defaultValues: initialValues,
    onSubmit({ value }) {
      const input = toFactorInput(value, format)
      if (input) creation.mutate({ ...input, replacesId }, { onSuccess: handleCreated })
    },
  })
  const values = useStore(form.store, (state) => state.values)
  const wasSubmitted = useStore(form.store, (state) => state.submissionAttempts > 0)
  const isEdited = useStore(form.store, (state) => !state.isDefaultValue)
  const allowLeaving = useDiscardGuard(isEdited)
  const errors = wasSubmitted ? findFactorFormErrors(values, format) : {}
  const unitSymbol = values.activityUnit ? UNIT_DETAILS[values.activityUnit].symbol : 'unit'

  function handleCreated(factor: EmissionFactor): void {
    toast.showSuccess(replacesId ? 'New version saved' : 'Factor saved')
    allowLeaving()
    emitFactorCreated(factor.id)
    if (replacesId) router.dismissTo({ pathname: '/factors/[id]', params: { id: factor.id } })
    else navigateBack()
  }

  function echoRate(text: string, substance: string): string | undefined {
    const rate = format.parseNumber(text)
    return rate === null ? undefined : `Read as ${format.formatExact(rate)} kg ${substance}`
  }

  const hasErrors = Object.values(errors).some(Boolean)
  return (
    <StackScreen
      title={replacesId ? CORRECTION_TITLE : CREATION_TITLE}
      footer={
        <View className="flex-1 gap-3">
          {hasErrors && <Notice tone="danger" message="Check the fields marked in red." />}
          {creation.isError && <Notice tone="danger" message={getErrorMessage(creation.error)} />}
          <Button
            label={replacesId ? 'Save as a new version' : 'Save factor'}
            isDisabled={!isOnline}
            isLoading={creation.isPending}
            onPress={form.handleSubmit}
          />
        </View>
      }
    >
      <ScrollContent>
        <OfflineWriteNotice action="save a factor" />
        {replacesId !== undefined && (
          <Notice message="The current version will be archived. Entries that use it keep their figures until you edit them and choose the new one." />
        )}
        <form.AppField name="name">
          {(field) => (
            <field.TextField
              label="Name"
              maxLength={LIMITS.factorNameLength}
              returnKeyType="done"
              error={errors.name}
            />
          )}
        </form.AppField>
        <form.AppField name="category">
          {(field) => (
            <field.SelectField
              label="Category"
              options={CATEGORY_OPTIONS}
              error={errors.category}
            />
          )}
        </form.AppField>
        <form.AppField name="activityUnit">
          {(field) => (
            <field.SelectField label="Unit" options={UNIT_OPTIONS} error={errors.activityUnit} />
          )}
        </form.AppField>
        <form.AppField name="isPerGas">
          {(field) => (
            <FieldFrame label="Your source gives">
              <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
                <Chip
                  label="One CO₂e figure"
                  isChecked={!values.isPerGas}
                  onPress={() => field.handleChange(false)}
                />
                <Chip
                  label="Each gas"
                  isChecked={values.isPerGas}
                  onPress={() => field.handleChange(true)}
                />
              </View>
            </FieldFrame>
          )}
        </form.AppField>
        {(values.isPerGas ? PER_GAS_FIELDS : DIRECT_FIELDS).map(
          ({ name, substance, isOptional }) => (
            <form.AppField key={name} name={name}>
              {(field) => (
                <field.TextField
                  label={`kg ${substance} per ${unitSymbol}${isOptional ? ' (optional)' : ''}`}
                  inputMode="decimal"
                  returnKeyType="done"
                  hint={echoRate(values[name], substance)}
                  error={errors[name]}
                />
              )}
            </form.AppField>
          ),
        )}
        <form.AppField name="source">
          {(field) => (
            <field.TextField
              label="Source"
              hint="The document that a verifier can check. Reports cite it."
              maxLength={LIMITS.sourceLength}
              returnKeyType="done"
              error={errors.source}
            />
          )}
        </form.AppField>
        <View className="flex-row gap-3">
          <View className="flex-[2]">
            <form.AppField name="region">
              {(field) => <field.SelectField label="Region" options={REGION_OPTIONS} />}
            </form.AppField>
          </View>
          <View className="flex-1">
            <form.AppField name="year">
              {(field) => (
                <field.TextField
                  label="Year"
                  inputMode="numeric"
                  maxLength={4}
                  returnKeyType="done"
                  error={errors.year}
                />
              )}
            </form.AppField>
          </View>
        </View>
      </ScrollContent>
    </StackScreen>
  )
}

type FactorFormParams = { name?: string; category?: string; region?: string; replacesId?: string }

export function FactorFormScreen(): ReactElement {
  const format = useFormat()
  const { replacesId, ...params } = useLocalSearchParams<FactorFormParams>()
  const { periodYear } = useLibraryBasis()

  return (
    <PermissionGate permission="isAdmin" title={replacesId ? CORRECTION_TITLE : CREATION_TITLE}>
      {replacesId ? (
        <FactorLookup id={replacesId} title={CORRECTION_TITLE}>
          {(factor) => (
            <FactorForm
              initialValues={toFactorFormValues(factor, format)}
              replacesId={replacesId}
            />
          )}
        </FactorLookup>
      ) : (
        <FactorForm initialValues={createFactorFormValues(params, periodYear)} />
      )}
    </PermissionGate>
  )
}
