import { getRegionName } from '@scopebook/emissions'
import { revalidateLogic, useStore } from '@tanstack/react-form'
import type { ReactElement } from 'react'
import { FacilityTile } from '@/components/data/icon-tile'
import { QueryContent } from '@/components/data/query-content'
import { useAppForm } from '@/components/form/use-app-form'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Notice } from '@/components/ui/notice'
import type { PickerOption } from '@/components/ui/picker-sheet'
import { Text } from '@/components/ui/text'
import { useFacilities } from '@/features/facilities/use-facilities'
import { useIsOnline } from '@/lib/api/connectivity'
import type { Facility, Schemas } from '@/lib/api/types'
import { useFormat } from '@/lib/format/use-format'
import { FactorField } from './factor-field'
import type { Mapping } from './import-types'
import { StepFrame, type StepProps } from './step-frame'

type Sheet = Schemas['ImportSheet']

const NO_UNIT_COLUMN = {
  value: '',
  label: 'None',
  description: 'Quantities are in the factor’s unit',
}

function getSuggestedColumns(sheet: Sheet | undefined) {
  const { dateColumn = '', quantityColumn = '', unitColumn = '' } = sheet?.suggestion ?? {}
  return { dateColumn, quantityColumn, unitColumn }
}

function getInitialValues(sheets: Sheet[], answers: Mapping | undefined) {
  const [sheet] = sheets
  const suggested = { sheet: sheet?.name ?? '', ...getSuggestedColumns(sheet) }
  const unitColumn = answers ? (answers.unitColumn ?? '') : suggested.unitColumn
  return { ...suggested, facilityId: '', factorId: '', ...answers, unitColumn }
}

function toFacilityOption({ id, name, type, country }: Facility): PickerOption<string> {
  const leading = <FacilityTile type={type} />
  return { value: id, label: name, description: getRegionName(country), leading }
}

function requireChoice(message: string) {
  return { onDynamic: ({ value }: { value: string }) => (value ? undefined : message) }
}

export function ColumnsStep({ flow, step, sheets }: StepProps & { sheets: Sheet[] }): ReactElement {
  const { formatCount } = useFormat()
  const isOnline = useIsOnline()
  const facilitiesQuery = useFacilities()
  const facilities = (facilitiesQuery.data ?? []).filter(({ archived }) => !archived)
  const form = useAppForm({
    defaultValues: getInitialValues(sheets, step.answers),
    validationLogic: revalidateLogic(),
    onSubmit: ({ value }) => flow.submitAnswers({ ...value, unitColumn: value.unitColumn || null }),
  })
  const values = useStore(form.store, (state) => state.values)
  const columnOptions = (sheets.find(({ name }) => name === values.sheet)?.columns ?? []).map(
    ({ name, samples }) => ({
      value: name,
      label: name,
      description: samples.join('  ·  ') || 'Empty',
    }),
  )
  const getSamples = (name: string) =>
    columnOptions.find(({ value }) => value === name)?.description

  function suggestColumns({ value }: { value: string }): void {
    const columns = getSuggestedColumns(sheets.find(({ name }) => name === value))
    form.setFieldValue('dateColumn', columns.dateColumn)
    form.setFieldValue('quantityColumn', columns.quantityColumn)
    form.setFieldValue('unitColumn', columns.unitColumn)
  }

  function validateQuantityColumn({ value }: { value: string }): string | undefined {
    if (!value) return 'Choose the column with the quantities.'
    return value === form.getFieldValue('dateColumn') ? 'That column holds the dates.' : undefined
  }

  return (
    <StepFrame
      flow={flow}
      step={step}
      title="Describe the file"
      action={
        <Button
          label="Next"
          isLoading={flow.isReading}
          isDisabled={!isOnline}
          onPress={() => form.handleSubmit()}
        />
      }
    >
      <Card title="What does it measure?">
        <QueryContent query={facilitiesQuery}>
          {() =>
            facilities.length === 0 && (
              <Notice tone="warning" message="Ask an admin to add a facility." />
            )
          }
        </QueryContent>
        <form.AppField name="facilityId" validators={requireChoice('Choose a facility.')}>
          {(field) => (
            <field.SelectField label="Facility" options={facilities.map(toFacilityOption)} />
          )}
        </form.AppField>
        <form.AppField name="factorId" validators={requireChoice('Choose an emission factor.')}>
          {(field) => (
            <FactorField
              period={step.period}
              facilityCountry={facilities.find(({ id }) => id === values.facilityId)?.country}
              value={field.state.value}
              error={field.state.meta.errors[0]}
              onChange={field.handleChange}
            />
          )}
        </form.AppField>
      </Card>

      <Card title="Which columns?">
        <Text variant="small" color="muted" className="-mt-2">
          Each month’s rows become one entry.
        </Text>
        {sheets.length > 1 && (
          <form.AppField name="sheet" listeners={{ onChange: suggestColumns }}>
            {(field) => (
              <field.SelectField
                label="Sheet"
                options={sheets.map(({ name, rowCount }) => ({
                  value: name,
                  label: name,
                  description: formatCount(rowCount, 'row', 'rows'),
                }))}
              />
            )}
          </form.AppField>
        )}
        <form.AppField
          name="dateColumn"
          validators={requireChoice('Choose the column with the dates.')}
        >
          {(field) => (
            <field.SelectField
              label="Date"
              hint={getSamples(values.dateColumn)}
              options={columnOptions}
            />
          )}
        </form.AppField>
        <form.AppField name="quantityColumn" validators={{ onDynamic: validateQuantityColumn }}>
          {(field) => (
            <field.SelectField
              label="Quantity"
              hint={getSamples(values.quantityColumn)}
              options={columnOptions}
            />
          )}
        </form.AppField>
        <form.AppField name="unitColumn">
          {(field) => (
            <field.SelectField
              label="Unit (optional)"
              hint={getSamples(values.unitColumn) ?? NO_UNIT_COLUMN.description}
              options={[NO_UNIT_COLUMN, ...columnOptions]}
            />
          )}
        </form.AppField>
      </Card>
    </StepFrame>
  )
}
