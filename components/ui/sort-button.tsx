import type { SortingState } from '@tanstack/react-table'
import { useState, type ReactElement } from 'react'
import { IconButton } from './button'
import { PickerSheet } from './picker-sheet'

export interface SortOption {
  /** The id of a table column. */
  id: string
  desc: boolean
  label: string
}

interface SortButtonProps {
  options: readonly SortOption[]
  sorting: SortingState
  onChange: (sorting: SortingState) => void
}

/** Chooses a table's sort column and direction in a sheet. */
export function SortButton({ options, sorting, onChange }: SortButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false)
  const [current] = sorting
  return (
    <>
      <IconButton icon="swap-vertical" label="Sort" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PickerSheet
          title="Sort by"
          options={options.map(({ label }, index) => ({ value: index, label }))}
          value={options.findIndex(({ id, desc }) => id === current?.id && desc === current.desc)}
          onChange={(index) =>
            onChange(options.slice(index, index + 1).map(({ id, desc }) => ({ id, desc })))
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
