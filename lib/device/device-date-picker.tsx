import { DateTimePicker } from '@expo/ui/community/datetime-picker'
import { parseIsoDate, toIsoDate } from '@scopebook/emissions'
import type { ReactElement } from 'react'
import { useColors } from '../theme/theme'
import type { DatePickerProps } from './adapters'

/** The picker works in local time. Noon exists on every day, whatever the daylight saving rule. */
const NOON_HOUR = 12

export function DeviceDatePicker({ value, onChange }: DatePickerProps): ReactElement {
  const { year, month, day } = parseIsoDate(value)
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      presentation="inline"
      accentColor={useColors().primary}
      value={new Date(year, month - 1, day, NOON_HOUR)}
      onValueChange={(_event, date) =>
        onChange(toIsoDate(date.getFullYear(), date.getMonth() + 1, date.getDate()))
      }
    />
  )
}
