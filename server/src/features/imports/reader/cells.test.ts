import { expect, test } from 'vitest'
import { parseMonthCell } from './dates'
import { parseNumberCell } from './numbers'
import { findHeaderUnit, parseUnitCell } from './units'

test.each([
  '2025-03',
  '2025/3',
  '03/2025',
  '3.2025',
  '202503',
  'March 2025',
  'MAR-25',
  'Mrz 25',
  'März 2025',
  '2025-03-31',
  '20250331',
  '31/03/2025',
  '31.3.25',
  '31-Mar-25',
  'March 31st, 2025',
  'Monday, 31 March 2025',
  '1er mars 2025',
  '2025-03-31T23:30:00-05:00',
  '31/03/2025 11:30 PM',
  '2025-03-31 23:30 CET',
  '01/03/2025 - 31/03/2025',
  'marzec 2025',
  45747,
])('%j is March 2025', (cell) => {
  expect(parseMonthCell(cell, 'day_first')).toMatchObject({ year: 2025, month: 3 })
})

test.each([3, '03', 'Mar', 'march', 'maart'])('%j is March of no year', (cell) => {
  expect(parseMonthCell(cell, 'day_first')).toMatchObject({ year: null, month: 3 })
})

test.each([
  '',
  0,
  13,
  -3,
  3.5,
  '2025',
  '2025-02-29',
  '25-Mar',
  'Q1 2025',
  'Jan-Mar 2025',
  '15/02/2025 - 14/03/2025',
  '06:00',
])('%j is no month', (cell) => {
  expect(parseMonthCell(cell, 'day_first')).toBeNull()
})

test.each([
  ['1,234.5', '.'],
  ['1.234,5', ','],
  ['1 234,5', ','],
  ['1\u202f234,5', ','],
  ["1'234.5", '.'],
  ['+1234.50', '.'],
  ['1,2345E+03', ','],
])('%j with the separator %j is 1234.5', (cell, separator) => {
  expect(parseNumberCell(cell, separator)).toBe(1234.5)
})

test.each(['', 'Infinity', '1e999', '0x10', '12 L', '1,23,4'])('%j is no number', (cell) => {
  expect(parseNumberCell(cell, '.')).toBeNull()
})

test.each([
  ['litres', 'L'],
  ['Liters', 'L'],
  ['l', 'L'],
  ['m3', 'm3'],
  ['m³', 'm3'],
  ['M^3', 'm3'],
  ['KWH', 'kWh'],
  ['tonnes', 't'],
  ['passenger km', 'passenger_km'],
  ['tons', undefined],
])('the unit %j is %s', (cell, unit) => {
  expect(parseUnitCell(cell)).toBe(unit)
})

test.each([
  ['Volume (m³)', 'm3'],
  ['usage_kwh', 'kWh'],
  ['Distance passenger km', 'passenger_km'],
  ['MWh consumed', 'MWh'],
  ['Usage/MWh', 'MWh'],
  ['ConsumptionMWh', 'MWh'],
  ['kWh per hour', 'kWh'],
  ['Usage night', undefined],
  ['Column L', undefined],
])('the header %j names the unit %s', (header, unit) => {
  expect(findHeaderUnit(header)).toBe(unit)
})
