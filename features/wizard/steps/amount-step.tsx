import { LIMITS } from '@scopebook/emissions'
import type { ReactElement } from 'react'
import { ScrollContent } from '@/components/layout/scroll-content'
import { RowGroup } from '@/components/ui/card'
import { SwitchRow } from '@/components/ui/switch-row'
import { TextField } from '@/components/ui/text-field'
import { PhotoField } from '@/features/photos/photo-field'
import { MarketInstrumentFields } from './market-instrument-fields'
import { MonthGrid } from './month-grid'
import { QuantityCard } from './quantity-card'
import type { AmountStepProps } from './step-props'

export function AmountStep(props: AmountStepProps): ReactElement {
  const { wizard, period, factor } = props
  const { values, setValues } = wizard
  return (
    <ScrollContent>
      <QuantityCard {...props} />
      <MonthGrid
        period={period}
        value={values.month}
        error={wizard.visibleErrors.month}
        onChange={(month) => setValues({ month })}
      />
      <TextField
        label="Note (optional)"
        maxLength={LIMITS.noteLength}
        returnKeyType="done"
        value={values.note}
        onChangeText={(note) => setValues({ note })}
      />
      <PhotoField
        photos={values.photos}
        picker={wizard.photoPicker}
        onChange={(photos) => setValues({ photos })}
      />
      <RowGroup>
        <SwitchRow
          title="Estimated"
          subtitle="Not from a bill, receipt or meter"
          value={values.isEstimated}
          onChange={(isEstimated) => setValues({ isEstimated })}
        />
        {factor.scope === 2 && (
          <MarketInstrumentFields wizard={wizard} unit={factor.activityUnit} />
        )}
      </RowGroup>
    </ScrollContent>
  )
}
