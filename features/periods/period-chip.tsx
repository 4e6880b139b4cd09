import { formatPeriodLabel, STANDARD_LABELS } from '@scopebook/emissions'
import type { ReactElement } from 'react'
import type { ChipProps } from '@/components/ui/chip'
import { PickerChip } from '@/components/ui/picker-chip'
import type { PickerOption } from '@/components/ui/picker-sheet'
import type { Period } from '@/lib/api/types'
import { formatDateRange } from '@/lib/format/dates'
import { useSelectedPeriod } from './selected-period'

export function toPeriodOption(period: Period): PickerOption<string> {
  const status = period.status === 'open' ? 'Open' : 'Locked'
  return {
    value: period.id,
    label: formatPeriodLabel(period),
    description: `${STANDARD_LABELS[period.standard]} · ${formatDateRange(period)} · ${status}`,
  }
}

/** Shows and changes the selected period. */
export function PeriodChip({
  appearance,
  showsStandard = false,
}: Pick<ChipProps, 'appearance'> & { showsStandard?: boolean }): ReactElement | null {
  const { periodsQuery, period, selectPeriod } = useSelectedPeriod()
  if (!period) return null
  return (
    <PickerChip
      title="Reporting period"
      label={
        showsStandard
          ? `${formatPeriodLabel(period)} · ${STANDARD_LABELS[period.standard]}`
          : undefined
      }
      appearance={appearance}
      options={(periodsQuery.data ?? []).map(toPeriodOption)}
      value={period.id}
      onChange={selectPeriod}
    />
  )
}
