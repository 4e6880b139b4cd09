import type { ReactElement } from 'react'
import type { DatePickerProps } from '@/lib/device/adapters'
import { useColors, useIsDark } from '@/lib/theme/theme'
import { FONT_FAMILIES } from '@/lib/theme/tokens'

export function BrowserDatePicker({ value, onChange }: DatePickerProps): ReactElement {
  const colors = useColors()
  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        padding: 12,
        borderRadius: 12,
        border: `1px solid ${colors.border}`,
        background: colors.card,
        color: colors.foreground,
        colorScheme: useIsDark() ? 'dark' : 'light',
        fontFamily: FONT_FAMILIES.regular,
      }}
    />
  )
}
