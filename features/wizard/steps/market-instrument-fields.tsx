import {
  MARKET_INSTRUMENT_LABELS,
  MARKET_INSTRUMENT_TYPES,
  UNIT_DETAILS,
  type MarketInstrumentType,
  type Unit,
} from '@scopebook/emissions'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Chip } from '@/components/ui/chip'
import { SwitchRow } from '@/components/ui/switch-row'
import { TextField } from '@/components/ui/text-field'
import { useFormat } from '@/lib/format/use-format'
import type { Wizard } from '../use-wizard'

const CERTIFICATE_RATE_TEXT = '0'

interface NumberFieldProps {
  wizard: Wizard
  name: 'coveredQuantityText' | 'instrumentRateText' | 'residualRateText'
  label: string
  /** Shown until the text is a number, which is then echoed. */
  hint: string
}

function NumberField({ wizard, name, label, hint }: NumberFieldProps) {
  const { parseNumber, formatExact } = useFormat()
  const value = parseNumber(wizard.values[name])
  return (
    <TextField
      label={label}
      hint={value === null ? hint : `Read as ${formatExact(value)}`}
      error={wizard.visibleErrors[name]}
      inputMode="decimal"
      returnKeyType="done"
      value={wizard.values[name]}
      onChangeText={(text) => wizard.setValues({ [name]: text })}
    />
  )
}

/** A switch that unfolds the Scope 2 market instrument. `unit` is the factor's. */
export function MarketInstrumentFields({
  wizard,
  unit,
}: {
  wizard: Wizard
  unit: Unit
}): ReactElement {
  const { instrumentType, instrumentRateText } = wizard.values
  const { symbol } = UNIT_DETAILS[unit]

  /** A certificate is usually for zero emissions. Any other rate must be typed. */
  function selectType(type: MarketInstrumentType): void {
    const isRateTyped = instrumentRateText !== '' && instrumentRateText !== CERTIFICATE_RATE_TEXT
    const defaultRateText = type === 'certificate' ? CERTIFICATE_RATE_TEXT : ''
    wizard.setValues({
      instrumentType: type,
      instrumentRateText: isRateTyped ? instrumentRateText : defaultRateText,
    })
  }

  return (
    <View>
      <SwitchRow
        title="Certificate or contract"
        subtitle="Green power or a supplier’s rate, for the market-based total"
        value={instrumentType !== null}
        onChange={(isOn) =>
          isOn ? selectType('certificate') : wizard.setValues({ instrumentType: null })
        }
      />
      {instrumentType !== null && (
        <View className="gap-3 px-4 pb-4">
          <View role="radiogroup" aria-label="Kind" className="flex-row flex-wrap gap-x-2">
            {MARKET_INSTRUMENT_TYPES.map((type) => (
              <Chip
                key={type}
                label={MARKET_INSTRUMENT_LABELS[type]}
                isChecked={type === instrumentType}
                onPress={() => selectType(type)}
              />
            ))}
          </View>
          <NumberField
            wizard={wizard}
            name="coveredQuantityText"
            label={`Covered, in ${symbol}`}
            hint="Leave empty if it covers the whole amount."
          />
          <NumberField
            wizard={wizard}
            name="instrumentRateText"
            label={`Its rate, in kg CO₂e per ${symbol}`}
            hint="Divide a figure in grams by 1000."
          />
          <NumberField
            wizard={wizard}
            name="residualRateText"
            label={`Residual mix, in kg CO₂e per ${symbol} (optional)`}
            hint="For the part that isn’t covered. If empty, the entry’s factor is used."
          />
        </View>
      )}
    </View>
  )
}
