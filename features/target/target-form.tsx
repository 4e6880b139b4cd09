import {
  roundHalfUp,
  SCOPE_DETAILS,
  SCOPES,
  type ReductionTarget,
  type Scope,
  type YearTotal,
} from '@scopebook/emissions'
import { revalidateLogic, useStore } from '@tanstack/react-form'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { OfflineWriteNotice } from '@/components/data/offline-banner'
import { useAppForm } from '@/components/form/use-app-form'
import { useDiscardGuard } from '@/components/form/use-discard-guard'
import { navigateBack, StackScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Button } from '@/components/ui/button'
import { RowGroup } from '@/components/ui/card'
import { Chip } from '@/components/ui/chip'
import { useConfirm } from '@/components/ui/confirm'
import { Notice } from '@/components/ui/notice'
import { SwitchRow } from '@/components/ui/switch-row'
import { FieldFrame } from '@/components/ui/text-field'
import { useToast } from '@/components/ui/toast'
import { useIsOnline } from '@/lib/api/connectivity'
import { getErrorMessage } from '@/lib/api/error-messages'
import { useTRPC } from '@/lib/api/trpc'
import { useFormat } from '@/lib/format/use-format'
import { parseReduction, validateTargetYear, type TargetFormValues } from './target-form-values'

const MEASURES = [
  { measure: 'percent', label: 'A percentage' },
  { measure: 'tonnes', label: 'Tonnes' },
] as const

interface ScopeSwitchesProps {
  value: Scope[]
  error: string | undefined
  onChange: (scopes: Scope[]) => void
}

function ScopeSwitches({ value, error, onChange }: ScopeSwitchesProps) {
  return (
    <FieldFrame label="Scopes covered" error={error}>
      <RowGroup>
        {SCOPES.map((scope) => (
          <SwitchRow
            key={scope}
            title={SCOPE_DETAILS[scope].label}
            subtitle={SCOPE_DETAILS[scope].summary}
            value={value.includes(scope)}
            onChange={(isCovered) =>
              onChange(
                SCOPES.filter((other) => (other === scope ? isCovered : value.includes(other))),
              )
            }
          />
        ))}
      </RowGroup>
    </FieldFrame>
  )
}

function DeleteTargetButton({ onDeleted }: { onDeleted: () => void }) {
  const confirm = useConfirm()
  const toast = useToast()
  const isOnline = useIsOnline()
  const deletion = useMutation(
    useTRPC().target.delete.mutationOptions({ onSuccess: onDeleted, onError: toast.showError }),
  )

  async function deleteTarget(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete the target?',
      message: 'Your entries stay as they are. Reports that are already submitted keep it.',
      confirmLabel: 'Delete',
      isDestructive: true,
    })
    if (isConfirmed) deletion.mutate()
  }

  return (
    <Button
      variant="dangerOutline"
      label="Delete target"
      isLoading={deletion.isPending}
      isDisabled={!isOnline}
      onPress={deleteTarget}
    />
  )
}

interface TargetFormProps {
  title: string
  target: ReductionTarget | undefined
  yearTotals: YearTotal[]
  defaultBaseYear: number
  disclosedBaseYear: number | null
}

export function TargetForm({
  title,
  target,
  yearTotals,
  defaultBaseYear,
  disclosedBaseYear,
}: TargetFormProps): ReactElement {
  const format = useFormat()
  const toast = useToast()
  const isOnline = useIsOnline()
  const save = useMutation(
    useTRPC().target.set.mutationOptions({ onSuccess: () => closeForm('Target saved') }),
  )

  const storedAmount = target && format.formatExact(roundHalfUp(target.reductionPercent, 2))
  const defaultValues: TargetFormValues = {
    baseYear: target?.baseYear ?? defaultBaseYear,
    targetYear: String(target?.targetYear ?? ''),
    scopes: target?.scopes ?? [1, 2],
    measure: 'percent',
    amount: storedAmount ?? '',
  }
  const form = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: ({ value }) => {
        const fields = {
          targetYear: validateTargetYear(value),
          scopes: value.scopes.length === 0 ? 'Choose at least one scope.' : undefined,
          amount: parseReduction(value, yearTotals, format).error,
        }
        return Object.values(fields).some(Boolean) ? { fields } : undefined
      },
    },
    onSubmit: async ({ value }) => {
      const reductionPercent = parseValues(value).reductionPercent
      if (reductionPercent === undefined) return
      const { baseYear, scopes } = value
      await Promise.allSettled([
        save.mutateAsync({
          baseYear,
          targetYear: Number(value.targetYear),
          reductionPercent,
          scopes,
        }),
      ])
    },
  })
  const values = useStore(form.store, (state) => state.values)
  const allowLeaving = useDiscardGuard(!useStore(form.store, (state) => state.isDefaultValue))

  /** The field shows a rounded percentage, which must not replace the exact one unless edited. */
  function parseValues(current: TargetFormValues) {
    const isUnedited = target && current.measure === 'percent' && current.amount === storedAmount
    const amount = isUnedited ? format.formatExact(target.reductionPercent) : current.amount
    return parseReduction({ ...current, amount }, yearTotals, format)
  }

  function closeForm(message: string): void {
    toast.showSuccess(message)
    allowLeaving()
    navigateBack()
  }

  const baseYears = new Set([...yearTotals.map(({ year }) => year), defaultValues.baseYear])
  const baseYearOptions = [...baseYears]
    .sort()
    .map((year) => ({ value: year, label: String(year) }))

  return (
    <form.AppForm>
      <StackScreen
        title={title}
        footer={<form.SubmitButton label="Save target" isDisabled={!isOnline} className="flex-1" />}
      >
        <ScrollContent>
          <OfflineWriteNotice action="change the target" />
          {save.error && <Notice tone="danger" message={getErrorMessage(save.error)} />}
          <form.AppField name="baseYear">
            {(field) => (
              <field.SelectField
                label="Base year"
                options={baseYearOptions}
                hint={
                  disclosedBaseYear
                    ? `Your reports name ${disclosedBaseYear} as the base year.`
                    : undefined
                }
              />
            )}
          </form.AppField>
          <form.AppField name="scopes">
            {({ state, handleChange }) => (
              <ScopeSwitches
                value={state.value}
                error={state.meta.errors[0]}
                onChange={handleChange}
              />
            )}
          </form.AppField>
          <form.AppField name="targetYear">
            {(field) => <field.TextField label="Target year" inputMode="numeric" maxLength={4} />}
          </form.AppField>
          <form.AppField
            name="measure"
            listeners={{ onChange: () => form.setFieldValue('amount', '', { dontValidate: true }) }}
          >
            {(field) => (
              <FieldFrame label="State the target as">
                <View role="radiogroup" className="-my-1 flex-row flex-wrap gap-x-2">
                  {MEASURES.map(({ measure, label }) => (
                    <Chip
                      key={measure}
                      label={label}
                      isChecked={field.state.value === measure}
                      onPress={() => field.state.value !== measure && field.handleChange(measure)}
                    />
                  ))}
                </View>
              </FieldFrame>
            )}
          </form.AppField>
          <form.AppField name="amount">
            {(field) => (
              <field.TextField
                label={
                  values.measure === 'percent'
                    ? 'Reduction (%)'
                    : 'Emissions in the target year (tCO₂e)'
                }
                inputMode="decimal"
                hint={parseValues(values).hint}
              />
            )}
          </form.AppField>
          {target && <DeleteTargetButton onDeleted={() => closeForm('Target deleted')} />}
        </ScrollContent>
      </StackScreen>
    </form.AppForm>
  )
}
