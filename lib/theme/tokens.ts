export const LIGHT_COLORS = {
  background: '#F4F7F6',
  card: '#FFFFFF',
  foreground: '#10201C',
  muted: '#566762',
  border: '#DCE4E1',
  surface: '#EBF0EE',
  overlay: 'rgba(11, 19, 17, 0.5)',
  brand: '#0B3B33',
  'brand-surface': '#29534C',
  'on-brand': '#FFFFFF',
  'on-brand-muted': '#B4D3CA',
  mint: '#5FD3B0',
  primary: '#0B6B57',
  'primary-surface': '#E2F2EC',
  'on-primary': '#FFFFFF',
  'scope-1': '#D97F14',
  'scope-1-surface': '#FAEDDC',
  'scope-2': '#2B7BD6',
  'scope-2-surface': '#DFEBF9',
  'scope-3': '#B5589F',
  'scope-3-surface': '#F4E6F1',
  success: '#067647',
  'success-surface': '#E6F6EC',
  warning: '#9A4D06',
  'warning-surface': '#FFF4E0',
  danger: '#C22B21',
  'danger-surface': '#FDECEA',
  'on-danger': '#FFFFFF',
}

export type ColorName = keyof typeof LIGHT_COLORS
export type Colors = Record<ColorName, string>

export const DARK_COLORS: Colors = {
  background: '#0B1311',
  card: '#15211E',
  foreground: '#E9F1EE',
  muted: '#9AADA7',
  border: '#263632',
  surface: '#1D2C28',
  overlay: 'rgba(0, 0, 0, 0.65)',
  brand: '#0F2F29',
  'brand-surface': '#2C4843',
  'on-brand': '#FFFFFF',
  'on-brand-muted': '#B4D3CA',
  mint: '#5FD3B0',
  primary: '#5FD3B0',
  'primary-surface': '#153A31',
  'on-primary': '#04241D',
  'scope-1': '#F0A24A',
  'scope-1-surface': '#383625',
  'scope-2': '#66A8F2',
  'scope-2-surface': '#223740',
  'scope-3': '#D987C6',
  'scope-3-surface': '#343139',
  success: '#6BD9A0',
  'success-surface': '#12301F',
  warning: '#F5C070',
  'warning-surface': '#35270F',
  danger: '#FF8F85',
  'danger-surface': '#3A1815',
  'on-danger': '#2B0B08',
}

export const FONT_FAMILIES = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  semibold: 'IBMPlexSans_600SemiBold',
}

export const SHADOWS = {
  card: { boxShadow: '0 1px 3px rgba(16, 32, 28, 0.07)' },
  floating: { boxShadow: '0 6px 16px rgba(16, 32, 28, 0.28)' },
}

export const MOTION_DURATION_MS = 200
