import {
  formatPeriodLabel,
  formatYearMonth,
  getFactorMismatch,
  getRegionName,
} from '@scopebook/emissions'
import type { ReactElement } from 'react'
import { DetailRow } from '@/components/data/list-row'
import { ScrollContent } from '@/components/layout/scroll-content'
import { RowGroup } from '@/components/ui/card'
import { Notice } from '@/components/ui/notice'
import { EntryWarnings } from '@/features/checks/entry-warnings'
import { CalculationCard } from '@/features/factors/calculation-card'
import { useFormat } from '@/lib/format/use-format'
import { getFactorContext } from '../selection'
import type { CompletedEntry } from '../validation'
import type { AmountStepProps } from './step-props'

function FactorNotices({ wizard, facility, period, factor }: AmountStepProps) {
  const { isRegionProxy, isOtherYear } = getFactorMismatch(
    factor,
    getFactorContext(facility, period),
  )
  const differences = [
    isRegionProxy &&
      `Proxy region: ${getRegionName(factor.region)}, for a facility in ${getRegionName(facility.country)}.`,
    isOtherYear && `Other year: a ${factor.year} factor, used for ${formatPeriodLabel(period)}.`,
  ].filter(Boolean)

  return (
    <>
      {factor.archived && (
        <Notice
          tone="warning"
          message="This factor has been corrected or archived."
          action={{ label: 'Change', onPress: () => wizard.goToStep('factor') }}
        />
      )}
      {differences.length > 0 && (
        <Notice message={`${differences.join(' ')} The report will say so.`} />
      )}
    </>
  )
}

interface ReviewStepProps extends AmountStepProps {
  entry: CompletedEntry
  entryId: string
}

export function ReviewStep(props: ReviewStepProps): ReactElement {
  const { wizard, facility, period, factor, entryId } = props
  const { fields, photos, summary } = props.entry
  const { formatCount, formatQuantity } = useFormat()
  const amount = formatQuantity(fields.quantity, fields.unit)
  const editAmount = () => wizard.goToStep('amount')

  return (
    <ScrollContent>
      <EntryWarnings candidate={{ ...fields, id: entryId }} />
      <CalculationCard
        factor={factor}
        gwpSetId={period.gwpSetId}
        quantity={fields.quantity}
        unit={fields.unit}
        marketInstrument={fields.marketInstrument}
      />

      <RowGroup>
        <DetailRow
          label="Facility"
          value={facility.name}
          onPress={() => wizard.goToStep('facility')}
        />
        <DetailRow
          label="Amount"
          value={fields.isEstimated ? `${amount}, estimated` : amount}
          onPress={editAmount}
        />
        <DetailRow
          label="Month"
          value={formatYearMonth({ year: summary.year, month: fields.month })}
          onPress={editAmount}
        />
        <DetailRow label="Note" value={fields.note || 'None'} onPress={editAmount} />
        <DetailRow
          label="Evidence"
          value={photos.length > 0 ? formatCount(photos.length, 'photo', 'photos') : 'No photos'}
          onPress={editAmount}
        />
      </RowGroup>
      <FactorNotices {...props} />
    </ScrollContent>
  )
}
