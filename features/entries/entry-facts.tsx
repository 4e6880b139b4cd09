import { formatYearMonth, type EmissionFactor, type GwpSetId } from '@scopebook/emissions'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Figure } from '@/components/data/figure'
import { DetailRow } from '@/components/data/list-row'
import { Card, RowGroup } from '@/components/ui/card'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { CalculationCard } from '@/features/factors/calculation-card'
import { useFactorCatalogue } from '@/features/factors/factor-catalogue'
import { PhotoGallery } from '@/features/photos/photo-gallery'
import type { EntryPhoto } from '@/features/queue/queued-entry'
import type { Entry } from '@/lib/api/types'
import { useFormat } from '@/lib/format/use-format'

/** What a stored and a queued entry have in common. */
type EntryValues = Pick<
  Entry,
  | 'facilityId'
  | 'facilityName'
  | 'factorId'
  | 'factorName'
  | 'year'
  | 'month'
  | 'quantity'
  | 'unit'
  | 'co2eKg'
> &
  Partial<Pick<Entry, 'marketInstrument' | 'isEstimated' | 'note'>>

interface EntryCalculationProps {
  entry: EntryValues
  gwpSetId: GwpSetId | undefined
  factor?: EmissionFactor
}

/** The total without its terms, for when the factor is not at hand. */
function EntryTotalCard({ entry }: { entry: EntryValues }): ReactElement {
  const { formatKilograms } = useFormat()
  return (
    <Card title={entry.factorName}>
      <Figure value={formatKilograms(entry.co2eKg)} unit="kg CO₂e" />
    </Card>
  )
}

export function EntryCalculation({ entry, gwpSetId, factor }: EntryCalculationProps): ReactElement {
  if (!factor || !gwpSetId) return <EntryTotalCard entry={entry} />
  return (
    <CalculationCard
      factor={factor}
      gwpSetId={gwpSetId}
      quantity={entry.quantity}
      unit={entry.unit}
      marketInstrument={entry.marketInstrument}
    />
  )
}

/** Takes the factor from the phone's catalogue, which parses the bundled library on first use. */
export function OfflineEntryCalculation(
  props: Omit<EntryCalculationProps, 'factor'>,
): ReactElement {
  const factor = useFactorCatalogue().factorsById.get(props.entry.factorId)
  return <EntryCalculation {...props} factor={factor} />
}

interface EntryFactsProps {
  entry: EntryValues
  photos: EntryPhoto[]
}

export function EntryFacts({ entry, photos }: EntryFactsProps): ReactElement {
  const { formatQuantity } = useFormat()
  return (
    <>
      {entry.isEstimated && (
        <Notice tone="warning" title="Estimated." message="This amount wasn’t billed or metered." />
      )}
      <RowGroup>
        <DetailRow
          label="Facility"
          value={entry.facilityName}
          onPress={() => router.push(`/facilities/${entry.facilityId}`)}
        />
        <DetailRow label="Month" value={formatYearMonth(entry)} />
        <DetailRow label="Amount" value={formatQuantity(entry.quantity, entry.unit)} />
        <DetailRow
          label="Factor"
          value={entry.factorName}
          onPress={() => router.push({ pathname: '/factors/[id]', params: { id: entry.factorId } })}
        />
      </RowGroup>
      {entry.note ? (
        <Card title="Note">
          <Text selectable>{entry.note}</Text>
        </Card>
      ) : null}
      {photos.length > 0 && (
        <Card title="Evidence photos">
          <PhotoGallery photos={photos} />
        </Card>
      )}
    </>
  )
}
