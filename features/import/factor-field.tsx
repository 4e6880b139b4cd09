import {
  calculateCo2ePerUnit,
  getMajorityYear,
  getRegionName,
  UNIT_DETAILS,
  type EmissionFactor,
} from '@scopebook/emissions'
import { useMemo, useState, type ReactElement } from 'react'
import { FlatList, View } from 'react-native'
import { CategoryTile } from '@/components/data/icon-tile'
import { ListRow } from '@/components/data/list-row'
import { Divider } from '@/components/ui/card'
import { PickerButton } from '@/components/ui/select-field'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { SearchField } from '@/components/ui/text-field'
import {
  getGwpSet,
  useFactorCatalogue,
  type FactorCatalogue,
} from '@/features/factors/factor-catalogue'
import type { Period } from '@/lib/api/types'
import { useFormat } from '@/lib/format/use-format'

const LABEL = 'Emission factor'

interface FactorFieldProps {
  period: Period
  facilityCountry: string | undefined
  value: string
  error: string | undefined
  onChange: (factorId: string) => void
}

function describeOrigin({ companyId, source, region, year }: EmissionFactor): string {
  const publisher = companyId ? 'Company factor' : source.split(',')[0]
  return [publisher, getRegionName(region), year].join(' · ')
}

function FactorSheet({
  catalogue,
  period,
  facilityCountry,
  value,
  onChange,
  onClose,
}: FactorFieldProps & { catalogue: FactorCatalogue; onClose: () => void }) {
  const { formatSignificant } = useFormat()
  const [query, setQuery] = useState('')
  const matches = useMemo(
    () => catalogue.search.search({ query, facilityCountry, periodYear: getMajorityYear(period) }),
    [catalogue, query, facilityCountry, period],
  )
  const gwpSet = getGwpSet(period.gwpSetId)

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
        renderItem={({ item: { factor } }) => (
          <ListRow
            title={factor.name}
            subtitle={`${formatSignificant(calculateCo2ePerUnit(factor, gwpSet), 4)} kg CO₂e / ${UNIT_DETAILS[factor.activityUnit].symbol}\n${describeOrigin(factor)}`}
            leading={<CategoryTile category={factor.category} />}
            isChecked={factor.id === value}
            onPress={() => {
              onClose()
              onChange(factor.id)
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
  return (
    <PickerButton
      label={LABEL}
      icon="chevron-down"
      valueLabel={factor?.name}
      hint={factor && `Per ${UNIT_DETAILS[factor.activityUnit].symbol} · ${describeOrigin(factor)}`}
      error={props.error}
      renderPicker={(onClose) => <FactorSheet {...props} catalogue={catalogue} onClose={onClose} />}
    />
  )
}
