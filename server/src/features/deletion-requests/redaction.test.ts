import { describe, expect, it } from 'vitest'
import { createEmailRedaction, createNameRedaction, redactValue } from './redaction'

describe('a name redaction', () => {
  it.each([
    ['Łucja Wójcik', 'Read by ŁUCJA WÓJCIK.', 'Read by [erased].'],
    ['Anna Berg', 'Anna\nBerg and Berg, Anna', '[erased] and [erased]'],
    ['Anna Berg', 'fuel_anna_berg2025.xlsx', 'fuel_[erased]2025.xlsx'],
    ["Seán O'Neill (Jr.)", "Ask Seán O'Neill (Jr.) or Seán O’Neill Jr", 'Ask [erased] or [erased]'],
    ['Anna Berg', 'Hanna Bergman', 'Hanna Bergman'],
    ['王伟', '由王伟读取', '由[erased]读取'],
    ['*', 'a * b', 'a [erased] b'],
  ])('of %j turns %j into %j', (fullName, text, expectedText) => {
    expect(redactValue(text, createNameRedaction(fullName))).toBe(expectedText)
  })

  it('leaves keys and enum values that equal the name', () => {
    const state = { facilities: [{ type: 'office', office: 1, name: 'Main office' }] }

    expect(redactValue(state, createNameRedaction('Office'))).toEqual({
      facilities: [{ type: 'office', office: 1, name: 'Main [erased]' }],
    })
  })
})

describe('an e-mail redaction', () => {
  it.each([
    ['Write to <Anna+co2@Example.test>.', 'Write to <[erased]>.'],
    ['hanna+co2@example.test', 'hanna+co2@example.test'],
    ['maria.anna+co2@example.test', 'maria.anna+co2@example.test'],
  ])('turns %j into %j', (text, expectedText) => {
    expect(redactValue(text, createEmailRedaction('anna+co2@example.test'))).toBe(expectedText)
  })
})
