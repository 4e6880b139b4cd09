import { parseNumber, type DecimalSeparator } from '@scopebook/emissions'
import type { Cell } from './cells'

export const DECIMAL_SEPARATORS: [DecimalSeparator, DecimalSeparator] = ['.', ',']

const SCIENTIFIC_NOTATION = /^([\d.,-]+)e([+-]?\d{1,3})$/i

export function parseNumberCell(cell: Cell, separator: DecimalSeparator): number | null {
  if (typeof cell === 'number') return cell
  const text = cell.replace(/^\+/, '').replace(/^−/, '-')
  const [, mantissa, exponent] = SCIENTIFIC_NOTATION.exec(text) ?? []
  if (!mantissa) return parseNumber(text, separator)

  const value = Number(`${mantissa.replace(separator, '.')}e${exponent}`)
  return Number.isFinite(value) ? value : null
}

export function isNumberCell(cell: Cell): boolean {
  return DECIMAL_SEPARATORS.some((separator) => parseNumberCell(cell, separator) !== null)
}
