import { toSearchText } from '@scopebook/emissions'
import { useState, type ReactElement, type ReactNode } from 'react'
import { FlatList, View } from 'react-native'
import { ListRow } from '../data/list-row'
import { Divider } from './card'
import { Sheet } from './sheet'
import { Text } from './text'
import { SearchField } from './text-field'

const MIN_SEARCHABLE_OPTION_COUNT = 14

export interface PickerOption<Value> {
  value: Value
  label: string
  description?: string
  leading?: ReactNode
}

export interface PickerProps<Value> {
  options: PickerOption<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** A single choice in a bottom sheet, with search if the list is long. */
export function PickerSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: PickerProps<Value> & { title: string; onClose: () => void }): ReactElement {
  const [query, setQuery] = useState('')
  const searchText = toSearchText(query)
  const matches = options.filter(({ label, description = '' }) =>
    toSearchText(`${label} ${description}`).includes(searchText),
  )

  return (
    <Sheet title={title} onClose={onClose}>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <View className="px-4 pb-2">
          <SearchField label="Search" value={query} onChangeText={setQuery} />
        </View>
      )}
      <FlatList
        data={matches}
        keyExtractor={(option) => String(option.value)}
        initialNumToRender={MIN_SEARCHABLE_OPTION_COUNT}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text color="muted" className="p-6 text-center">
            Nothing matches your search.
          </Text>
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.label}
            subtitle={item.description}
            leading={item.leading}
            isChecked={item.value === value}
            onPress={() => {
              onClose()
              onChange(item.value)
            }}
          />
        )}
      />
    </Sheet>
  )
}
