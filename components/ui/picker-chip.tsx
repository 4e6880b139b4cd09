import { useState, type ReactElement } from 'react'
import { Chip, type ChipProps } from './chip'
import { PickerSheet, type PickerOption, type PickerProps } from './picker-sheet'

/** A chip that opens a picker. `label` defaults to the selected option's. */
export function PickerChip<Value>({
  title,
  label,
  appearance,
  ...picker
}: PickerProps<Value> & { title: string } & Partial<
    Pick<ChipProps, 'label' | 'appearance'>
  >): ReactElement {
  const [isOpen, setIsOpen] = useState(false)
  const selectedLabel = picker.options.find((option) => option.value === picker.value)?.label
  return (
    <>
      <Chip
        hasMenu
        label={label ?? selectedLabel ?? title}
        accessibilityLabel={selectedLabel ? `${title}: ${selectedLabel}` : title}
        appearance={appearance}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PickerSheet title={title} onClose={() => setIsOpen(false)} {...picker} />}
    </>
  )
}

interface FilterChipProps<Value> {
  title: string
  /** The option that removes the filter, such as "All facilities". */
  allLabel: string
  options: PickerOption<Value>[]
  value: Value | undefined
  onChange: (value: Value | undefined) => void
}

/** An optional filter: it shows `title` until a value is chosen, and is highlighted after. */
export function FilterChip<Value>({
  allLabel,
  options,
  ...props
}: FilterChipProps<Value>): ReactElement {
  const isActive = props.value !== undefined
  return (
    <PickerChip<Value | undefined>
      {...props}
      options={[{ value: undefined, label: allLabel }, ...options]}
      label={isActive ? undefined : props.title}
      appearance={isActive ? 'active' : 'plain'}
    />
  )
}
