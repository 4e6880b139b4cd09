import {
  CONSOLIDATION_APPROACH_DETAILS,
  CONSOLIDATION_APPROACHES,
  DISCLOSURE_DETAILS,
  LIMITS,
  listMissingDisclosures,
  type DisclosureKey,
} from '@scopebook/emissions'
import { revalidateLogic, useStore } from '@tanstack/react-form'
import { useMutation } from '@tanstack/react-query'
import { Fragment, useState, type ReactElement } from 'react'
import { OfflineWriteNotice } from '@/components/data/offline-banner'
import { useAppForm } from '@/components/form/use-app-form'
import { useDiscardGuard } from '@/components/form/use-discard-guard'
import { navigateBack, StackScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Notice } from '@/components/ui/notice'
import type { PickerOption } from '@/components/ui/picker-sheet'
import { Text } from '@/components/ui/text'
import type { TextFieldProps } from '@/components/ui/text-field'
import { useToast } from '@/components/ui/toast'
import { useMembers } from '@/features/members/use-members'
import { useIsOnline } from '@/lib/api/connectivity'
import { getErrorData, UserFacingError } from '@/lib/api/errors'
import { useTRPC } from '@/lib/api/trpc'
import type { Period, Schemas } from '@/lib/api/types'
import { useFormat } from '@/lib/format/use-format'
import { DisclosureChecklist } from './disclosure-checklist'
import {
  DISCLOSURE_GROUPS,
  findBasePeriod,
  findFormErrors,
  parseFormValues,
  pickChanges,
  toFormValues,
} from './disclosure-values'

export interface DisclosuresProps {
  title: string
  period: Period
  periods: Period[]
  disclosures: Schemas['PeriodDisclosures']
}

const APPROACH_OPTIONS = CONSOLIDATION_APPROACHES.map((value) => ({
  value,
  ...CONSOLIDATION_APPROACH_DETAILS[value],
}))

const STATEMENT_INPUT = { multiline: true, maxLength: LIMITS.disclosureLength }
const SINGLE_LINE_INPUTS: Partial<Record<DisclosureKey, Partial<TextFieldProps>>> = {
  responsibleRole: { maxLength: LIMITS.nameLength },
  baseYear: { inputMode: 'numeric', maxLength: 4 },
  baseYearCo2eKg: { inputMode: 'decimal', label: 'Base year emissions (tCO₂e)' },
}

const CONFLICT_MESSAGE =
  'Someone else changed these details meanwhile. Save again to add your changes to theirs.'

/** Keeps the saved person selectable while the members load, or after they have left. */
function useMemberOptions({ values, responsibleName }: DisclosuresProps['disclosures']) {
  const members = useMembers().data ?? []
  const options: PickerOption<string | null>[] = members.map(({ userId, fullName, email }) => ({
    value: userId,
    label: fullName,
    description: email,
  }))
  const isListed = members.some(({ userId }) => userId === values.responsibleUserId)
  if (responsibleName && !isListed) {
    options.push({ value: values.responsibleUserId, label: responsibleName })
  }
  return [...options, { value: null, label: 'Nobody yet' }]
}

export function DisclosuresForm({
  title,
  period,
  periods,
  disclosures,
}: DisclosuresProps): ReactElement {
  const format = useFormat()
  const toast = useToast()
  const isOnline = useIsOnline()
  // A refetch must not replace what is being typed.
  const [loaded] = useState(disclosures)
  const [hasSeenConflict, setHasSeenConflict] = useState(false)
  const memberOptions = useMemberOptions(loaded)

  const save = useMutation(
    useTRPC().disclosures.update.mutationOptions({
      onSuccess() {
        toast.showSuccess('Report details saved')
        allowLeaving()
        navigateBack()
      },
      onError(error) {
        const isConflict = getErrorData(error)?.errorCode === 'DISCLOSURES_MODIFIED'
        if (isConflict) setHasSeenConflict(true)
        toast.showError(isConflict ? new UserFacingError(CONFLICT_MESSAGE) : error)
      },
    }),
  )
  const form = useAppForm({
    defaultValues: toFormValues(loaded.values, format),
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: ({ value }) => {
        const fields = findFormErrors(value, period.year, format)
        return Object.keys(fields).length > 0 ? { fields } : undefined
      },
    },
    // The field with the error may be scrolled out of view.
    onSubmitInvalid: () =>
      toast.showError(new UserFacingError('Check the base year and its emissions.')),
    onSubmit: ({ value }) =>
      Promise.allSettled([
        save.mutateAsync({
          periodId: period.id,
          version: hasSeenConflict ? disclosures.version : loaded.version,
          values: pickChanges(loaded.values, parseFormValues(value, format)),
        }),
      ]),
  })
  const allowLeaving = useDiscardGuard(!useStore(form.store, (state) => state.isDefaultValue))
  const typedValues = useStore(form.store, (state) => state.values)
  const values = parseFormValues(typedValues, format)
  const basePeriod = findBasePeriod(periods, values.baseYear)
  const asksBaseEmissions = values.baseYear !== null && !basePeriod

  function renderField(key: DisclosureKey): ReactElement | null {
    if (key === 'baseYearCo2eKg' && !asksBaseEmissions) return null
    const { label, hint, example, requiredBy } = DISCLOSURE_DETAILS[key]
    const frame = {
      label: requiredBy.includes(period.standard) ? label : `${label} (optional)`,
      hint,
    }
    if (key === 'baseYear' && basePeriod) {
      frame.hint = `Its entries total ${format.formatTonnes(basePeriod.totalCo2eKg)} tCO₂e.`
    }
    // A total that was typed for one base year is wrong for another.
    const listeners =
      key === 'baseYear' ? { onChange: () => form.setFieldValue('baseYearCo2eKg', '') } : undefined

    return (
      <form.AppField key={key} name={key} listeners={listeners}>
        {(field) => {
          if (key === 'responsibleUserId')
            return <field.SelectField {...frame} options={memberOptions} />
          if (key === 'consolidationApproach')
            return <field.SelectField {...frame} options={APPROACH_OPTIONS} />
          return (
            <field.TextField
              {...frame}
              {...(SINGLE_LINE_INPUTS[key] ?? STATEMENT_INPUT)}
              placeholder={example ? `Example: ${example}` : undefined}
            />
          )
        }}
      </form.AppField>
    )
  }

  return (
    <form.AppForm>
      <StackScreen
        title={title}
        footer={
          <form.SubmitButton label="Save details" isDisabled={!isOnline} className="flex-1" />
        }
      >
        <ScrollContent>
          <OfflineWriteNotice action="save these details" />
          {loaded.carriedOverFromYear !== null && (
            <Notice
              tone="primary"
              icon="copy-outline"
              title={`Carried over from ${loaded.carriedOverFromYear}.`}
              message="Check that it still holds, then save it to use it in this report."
            />
          )}
          <DisclosureChecklist
            standard={period.standard}
            missingKeys={listMissingDisclosures(period.standard, values, basePeriod !== undefined)}
          />
          {DISCLOSURE_GROUPS.map((group) => (
            <Fragment key={group.title}>
              <Text variant="section" role="heading" className="-mb-1 mt-2">
                {group.title}
              </Text>
              {group.keys.map(renderField)}
            </Fragment>
          ))}
        </ScrollContent>
      </StackScreen>
    </form.AppForm>
  )
}
