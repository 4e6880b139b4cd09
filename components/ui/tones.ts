import type { ColorName } from '@/lib/theme/tokens'

export const TONE_COLORS = {
  neutral: { color: 'muted', surface: 'surface' },
  primary: { color: 'primary', surface: 'primary-surface' },
  success: { color: 'success', surface: 'success-surface' },
  warning: { color: 'warning', surface: 'warning-surface' },
  danger: { color: 'danger', surface: 'danger-surface' },
  'scope-1': { color: 'scope-1', surface: 'scope-1-surface' },
  'scope-2': { color: 'scope-2', surface: 'scope-2-surface' },
  'scope-3': { color: 'scope-3', surface: 'scope-3-surface' },
} as const satisfies Record<string, { color: ColorName; surface: ColorName }>

export type Tone = keyof typeof TONE_COLORS
