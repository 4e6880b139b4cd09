import { createNumberFormatter } from '@scopebook/emissions'

/** Returns "1 entry" or "12 entries". Screens use `useFormat().formatCount`, which follows the locale. */
export function formatCount(
  count: number,
  singular: string,
  plural: string,
  formatNumber: (value: number) => string = createNumberFormatter('.').formatExact,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`
}

export function getInitials(fullName: string): string {
  const initials = fullName
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '')
  return [initials[0], initials.length > 1 ? initials.at(-1) : ''].join('').toUpperCase()
}
