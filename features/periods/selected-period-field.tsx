import type { ReactElement } from 'react'
import { SelectField } from '@/components/ui/select-field'
import { NoPeriodsState } from './no-periods-state'
import { toPeriodOption } from './period-chip'
import { useSelectedPeriod } from './selected-period'

/** Shows and changes the selected period, or says how to get the first one. */
export function SelectedPeriodField(): ReactElement {
  const { periodsQuery, period, selectPeriod } = useSelectedPeriod()
  if (!period) return <NoPeriodsState />
  return (
    <SelectField
      label="Reporting period"
      options={(periodsQuery.data ?? []).map(toPeriodOption)}
      value={period.id}
      onChange={selectPeriod}
    />
  )
}
