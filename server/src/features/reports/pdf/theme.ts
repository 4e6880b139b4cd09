import type { Scope } from '@scopebook/emissions'
import type { StyleDictionary } from 'pdfmake/interfaces'

/** The app's light tokens. */
export const COLORS = {
  background: '#F4F7F6',
  card: '#FFFFFF',
  text: '#10201C',
  mutedText: '#566762',
  border: '#DCE4E1',
  brand: '#0B3B33',
  onBrandMuted: '#B4D3CA',
  mint: '#5FD3B0',
  primary: '#0B6B57',
  mutedPrimary: '#E2F2EC',
  warning: '#9A4D06',
  warningBackground: '#FFF4E0',
  // Mid tones, which show on both the cover and a white page.
  watermark: '#9AADA7',
  dangerWatermark: '#FF8F85',
} as const

export const SCOPE_COLORS: Record<Scope, string> = { 1: '#D97F14', 2: '#2B7BD6', 3: '#B5589F' }

/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89, margin: 50 } as const
export const CONTENT_WIDTH = 495
export const FONT_FAMILY = 'IBMPlexSans'
export const TABLE_FONT_SIZE = 8.5

export const STYLES: StyleDictionary = {
  heading: { fontSize: 18, bold: true, color: COLORS.brand },
  subheading: { fontSize: 11.5, bold: true },
  paragraph: { lineHeight: 1.15 },
  caption: { fontSize: 7.5, color: COLORS.mutedText },
  table: { fontSize: TABLE_FONT_SIZE },
  tableHeader: { fontSize: 7.5, bold: true, color: COLORS.mutedText },
}
