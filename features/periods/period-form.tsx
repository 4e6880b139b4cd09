import {
  parseIsoDate,
  STANDARD_LABELS,
  STANDARDS,
  type GwpSetId,
  type Standard,
} from '@scopebook/emissions'
import { revalidateLogic, useStore } from '@tanstack/react-form'
import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { OfflineWriteNotice } from '@/components/data/offline-banner'
import { useAppForm } from '@/components/form/use-app-form'
import { useDiscardGuard } from '@/components/form/use-discard-guard'
import { navigateBack, StackScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { useConfirm } from '@/components/ui/confirm'
import { useToast } from '@/components/ui/toast'
import { getGwpSet, listGwpSets } from '@/features/factors/factor-catalogue'
import { useIsOnline } from '@/lib/api/connectivity'
import { getErrorMessage } from '@/lib/api/error-messages'
import { getErrorData } from '@/lib/api/errors'
import { useTRPCClient } from '@/lib/api/trpc'
import type { Period } from '@/lib/api/types'
import { useFormat } from '@/lib/format/use-format'
import {
  ERROR_FIELDS,
  findPeriodErrors,
  getCalendarYearRange,
  listSelectableYears,
  type PeriodFieldErrors,
  type PeriodValues,
} from './period-form-values'
import { useSelectedPeriod } from './selected-period'

const STANDARD_DESCRIPTIONS: Record<Standard, string> = {
  GHG_PROTOCOL: 'Reports by Scope 1, 2 and 3',
  ISO_14064_1: 'Reports by categories 1 to 6',
}

const STANDARD_OPTIONS = STANDARDS.map((standard) => ({
  value: standard,
  label: STANDARD_LABELS[standard],
  description: STANDARD_DESCRIPTIONS[standard],
}))

interface PeriodFormProps {
  title: string
  initialValues: PeriodValues
  /** Undefined for a new period. */
  period?: Period
}

export function PeriodForm({ title, initialValues, period }: PeriodFormProps): ReactElement {
  const client = useTRPCClient()
  const confirm = useConfirm()
  const toast = useToast()
  const isOnline = useIsOnline()
  const { formatCount, formatExact } = useFormat()
  const { selectPeriod } = useSelectedPeriod()
  const [defaultValues] = useState(initialValues)
  const [serverErrors, setServerErrors] = useState<PeriodFieldErrors>({})
  const currentYear = new Date().getFullYear()
  const mutation = useMutation({
    mutationFn: (values: PeriodValues) =>
      period
        ? client.period.update.mutate({ ...values, id: period.id })
        : client.period.create.mutate(values),
  })

  async function confirmRecalculation(gwpSetId: GwpSetId): Promise<boolean> {
    if (!period?.entryCount || gwpSetId === period.gwpSetId) return true
    return confirm({
      title: `Recalculate with ${getGwpSet(gwpSetId).label}?`,
      message: `This recalculates the period’s ${formatCount(period.entryCount, 'entry', 'entries')}, so its totals may change.`,
      confirmLabel: 'Recalculate',
    })
  }

  function showError(error: unknown): void {
    const errorCode = getErrorData(error)?.errorCode
    const fieldName = errorCode && ERROR_FIELDS[errorCode]
    if (fieldName) setServerErrors({ [fieldName]: getErrorMessage(error) })
    else toast.showError(error)
  }

  const form = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic({ value }) {
        const fields = findPeriodErrors(value, currentYear)
        return fields && { fields }
      },
    },
    listeners: { onChange: () => setServerErrors({}) },
    async onSubmit({ value }) {
      if (!(await confirmRecalculation(value.gwpSetId))) return
      const saved = await mutation.mutateAsync(value).catch(showError)
      if (!saved) return
      if (!period) selectPeriod(saved.id)
      toast.showSuccess(period ? 'Period saved' : 'Period added')
      allowLeaving()
      navigateBack()
    },
  })
  const allowLeaving = useDiscardGuard(useStore(form.store, (state) => !state.isDefaultValue))

  /** Dates that the user has set, such as a financial year's, stay as they are. */
  function moveDefaultDates(year: number): void {
    const { startDate, endDate } = form.state.values
    const calendarRange = getCalendarYearRange(parseIsoDate(startDate).year)
    if (startDate !== calendarRange.startDate || endDate !== calendarRange.endDate) return
    const range = getCalendarYearRange(year)
    form.setFieldValue('startDate', range.startDate)
    form.setFieldValue('endDate', range.endDate)
  }

  return (
    <StackScreen
      title={title}
      footer={
        <form.AppForm>
          <form.SubmitButton label="Save period" className="flex-1" isDisabled={!isOnline} />
        </form.AppForm>
      }
    >
      <ScrollContent>
        <OfflineWriteNotice action="save this period" />
        <form.AppField name="year" listeners={{ onChange: ({ value }) => moveDefaultDates(value) }}>
          {(field) => (
            <field.SelectField
              label="Year"
              error={serverErrors.year}
              options={listSelectableYears(currentYear).map((year) => ({
                value: year,
                label: String(year),
              }))}
            />
          )}
        </form.AppField>
        <form.AppField name="standard">
          {(field) => (
            <field.SelectField
              label="Standard"
              hint={STANDARD_DESCRIPTIONS[field.state.value]}
              options={STANDARD_OPTIONS}
            />
          )}
        </form.AppField>
        <form.AppField name="startDate">
          {(field) => <field.DateField label="Start date" error={serverErrors.startDate} />}
        </form.AppField>
        <form.AppField name="endDate">
          {(field) => (
            <field.DateField
              label="End date"
              hint="Up to 12 months. A month counts if its 15th is inside these dates."
              error={serverErrors.endDate}
            />
          )}
        </form.AppField>
        <form.AppField name="gwpSetId">
          {(field) => (
            <field.SelectField
              label="Warming potentials"
              hint="They turn methane, nitrous oxide and refrigerants into CO₂e. Changing them recalculates this period’s entries."
              options={listGwpSets().map(({ id, label, ch4, n2o }) => ({
                value: id,
                label,
                description: `CH₄ ${formatExact(ch4)} · N₂O ${formatExact(n2o)}`,
              }))}
            />
          )}
        </form.AppField>
      </ScrollContent>
    </StackScreen>
  )
}
