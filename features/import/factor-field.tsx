import { getFactorMismatch, getMajorityYear, UNIT_DETAILS } from '@scopebook/emissions'
import { useMemo, useState, type ReactElement } from 'react'
import { FlatList, View } from 'react-native'
import { Divider } from '@/components/ui/card'
import { PickerButton } from '@/components/ui/select-field'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { SearchField } from '@/components/ui/text-field'
import { useFactorCatalogue, type FactorCatalogue } from '@/features/factors/factor-catalogue'
import { FactorRow } from '@/features/factors/factor-row'
import { describeOrigin } from '@/features/factors/factor-text'
import type { Period } from '@/lib/api/types'

const LABEL = 'Emission factor'

interface FactorFieldProps {
  period: Period
  facilityCountry: string | undefined
  value: string
  error: string | undefined
  onChange: (factorId: string) => void
}

function FactorSheet({
  catalogue,
  period,
  facilityCountry,
  value,
  onChange,
  onClose,
}: FactorFieldProps & { catalogue: FactorCatalogue; onClose: () => void }) {
  const [query, setQuery] = useState('')
  const matches = useMemo(
    () => catalogue.search.search({ query, facilityCountry, periodYear: getMajorityYear(period) }),
    [catalogue, query, facilityCountry, period],
  )

  return (
    <Sheet title={LABEL} onClose={onClose}>
      <View className="px-4 pb-2">
        <SearchField label="Search factors" value={query} onChangeText={setQuery} />
      </View>
      <FlatList
        data={matches}
        keyExtractor={({ factor }) => factor.id}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text color="muted" className="p-6 text-center">
            No factor matches your search.
          </Text>
        }
        renderItem={({ item }) => (
          <FactorRow
            match={item}
            sourcesById={catalogue.sourcesById}
            gwpSetId={period.gwpSetId}
            showsCategory
            isChecked={item.factor.id === value}
            onPress={() => {
              onClose()
              onChange(item.factor.id)
            }}
          />
        )}
      />
    </Sheet>
  )
}

export function FactorField(props: FactorFieldProps): ReactElement {
  const catalogue = useFactorCatalogue()
  const factor = catalogue.factorsById.get(props.value)
  const context = {
    facilityCountry: props.facilityCountry,
    periodYear: getMajorityYear(props.period),
  }
  const origin =
    factor &&
    describeOrigin({ factor, ...getFactorMismatch(factor, context) }, catalogue.sourcesById)
  return (
    <PickerButton
      label={LABEL}
      icon="chevron-down"
      valueLabel={factor?.name}
      hint={factor && `Per ${UNIT_DETAILS[factor.activityUnit].symbol} · ${origin}`}
      error={props.error}
      renderPicker={(onClose) => <FactorSheet {...props} catalogue={catalogue} onClose={onClose} />}
    />
  )
}
