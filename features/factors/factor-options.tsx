import {
  CATEGORIES,
  CATEGORY_DETAILS,
  getRegionName,
  SCOPE_DETAILS,
  UNIT_DETAILS,
  type Category,
  type Unit,
} from '@scopebook/emissions'
import { CategoryTile } from '@/components/data/icon-tile'
import type { PickerOption } from '@/components/ui/picker-sheet'

export const CATEGORY_OPTIONS: PickerOption<Category>[] = CATEGORIES.map((category) => {
  const { label, scope, examples } = CATEGORY_DETAILS[category]
  return {
    value: category,
    label,
    description: `${SCOPE_DETAILS[scope].label} · ${examples}`,
    leading: <CategoryTile category={category} />,
  }
})

export function toRegionOption(region: string): PickerOption<string> {
  return { value: region, label: getRegionName(region) }
}

export function toUnitOption(unit: Unit): PickerOption<Unit> {
  const { name, symbol } = UNIT_DETAILS[unit]
  return { value: unit, label: name, description: symbol }
}
