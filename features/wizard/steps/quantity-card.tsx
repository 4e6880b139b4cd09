import { calculateCo2eKg, UNIT_DETAILS, type Unit } from '@scopebook/emissions'
import { useMemo, type ReactElement } from 'react'
import { TextInput, View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Card, Divider } from '@/components/ui/card'
import { PickerChip } from '@/components/ui/picker-chip'
import { Text } from '@/components/ui/text'
import { getGwpSet } from '@/features/factors/factor-catalogue'
import { useFormat } from '@/lib/format/use-format'
import { useColors } from '@/lib/theme/theme'
import { applyFactor, getFactorContext } from '../selection'
import { listUnitOptions, listUnitVariants } from '../unit-options'
import { parseConvertedQuantity } from '../validation'
import type { AmountStepProps } from './step-props'

const MAX_QUANTITY_LENGTH = 24
const MAX_LARGE_TEXT_LENGTH = 8

/** Repeats the number as it was parsed, with its emissions; or gives the reason why it cannot. */
function QuantityEcho({ wizard, period, factor }: AmountStepProps) {
  const format = useFormat()
  const { values, errors, visibleErrors } = wizard
  const quantity = format.parseNumber(values.quantityText)
  const convertedQuantity = parseConvertedQuantity(values, factor, format)
  const error = errors.unit ?? visibleErrors.quantityText

  if (error !== undefined) {
    return (
      <Text variant="small" color="danger" role="alert">
        {error}
      </Text>
    )
  }
  if (quantity === null || convertedQuantity === null || values.unit === null) {
    return (
      <Text variant="small" color="muted">
        {values.quantityText === ''
          ? 'Enter the amount from your bill or record.'
          : errors.quantityText}
      </Text>
    )
  }
  const co2eKg = calculateCo2eKg(convertedQuantity, factor, getGwpSet(period.gwpSetId))
  return (
    <Text variant="small" color="muted" aria-live="polite">
      {`${format.formatQuantity(quantity, values.unit)} comes to `}
      <Text variant="small" weight="semibold">{`${format.formatKilograms(co2eKg)} kg CO₂e`}</Text>
    </Text>
  )
}

export function QuantityCard(props: AmountStepProps): ReactElement {
  const { wizard, facility, period, factor } = props
  const { values, data } = wizard
  const colors = useColors()
  const unit = values.unit ?? factor.activityUnit
  const { search } = data.catalogue
  const variants = useMemo(
    () => listUnitVariants(factor, search, getFactorContext(facility, period)),
    [factor, search, facility, period],
  )

  return (
    <Card>
      <View>
        <Text variant="caption" weight="semibold" color="muted">
          {`${factor.name} · ${facility.name}`}
        </Text>
        <View className="flex-row items-center gap-2">
          <TextInput
            aria-label="Amount"
            value={values.quantityText}
            onChangeText={(quantityText) => wizard.setValues({ quantityText })}
            autoFocus={values.quantityText === ''}
            inputMode="decimal"
            returnKeyType="done"
            maxLength={MAX_QUANTITY_LENGTH}
            maxFontSizeMultiplier={1.2}
            placeholder="0"
            placeholderTextColor={colors.muted}
            selectionColor={colors.primary}
            className="h-14 min-w-0 flex-1 p-0 font-semibold text-foreground outline-none"
            style={{ fontSize: values.quantityText.length > MAX_LARGE_TEXT_LENGTH ? 22 : 34 }}
          />
          <PickerChip<Unit>
            title="Unit"
            label={UNIT_DETAILS[unit].symbol}
            options={listUnitOptions(factor, variants)}
            value={unit}
            onChange={(chosenUnit) => wizard.setValues({ unit: chosenUnit })}
          />
        </View>
      </View>
      <Divider />
      <QuantityEcho {...props} />
      {variants
        .filter(({ activityUnit }) => activityUnit === unit)
        .map((variant) => (
          <Button
            key={variant.id}
            variant="secondary"
            label={`Use “${variant.name}” per ${UNIT_DETAILS[unit].symbol}`}
            onPress={() => wizard.setValues(applyFactor(values, variant))}
          />
        ))}
      {wizard.errors.unit !== undefined && (
        <Button
          variant="secondary"
          label={`My amount is in ${UNIT_DETAILS[factor.activityUnit].symbol}`}
          onPress={() => wizard.setValues({ unit: factor.activityUnit })}
        />
      )}
    </Card>
  )
}
