import { describe, expect, it } from 'vitest'
import { createEmailRedaction, createNameRedaction, redactValue } from './redaction'

const redactName = (value, fullName, erasesAmbiguous) =>
  redactValue(
    value,
    createNameRedaction(fullName, () => erasesAmbiguous),
  )

describe('a name redaction', () => {
  it.each([
    ['Łucja Wójcik', 'Read by ŁUCJA WÓJCIK.', 'Read by [erased].'],
    ['Łucja Wójcik', 'Łucja Wójcik.csv'.normalize('NFD'), '[erased].csv'],
    ['Anna Berg', 'Anna\nBerg and Berg, Anna', '[erased] and [erased]'],
    ['Anna Berg', 'Fuel_AnnaBerg.xlsx', 'Fuel_[erased].xlsx'],
    ['Jan van Dijk', 'Ask Jan van Dijk', 'Ask [erased]'],
    ["Seán O'Neill (Jr.)", "Ask Seán O'Neill (Jr.) or Seán O’Neill Jr", 'Ask [erased] or [erased]'],
  ])('of %j always turns %j into %j', (fullName, text, expectedText) => {
    expect(redactName(text, fullName, false)).toBe(expectedText)
  })

  describe.each([
    ['May', 'Invoice for May', 'Invoice for [erased]'],
    ['Diesel', 'Diesel for the van', '[erased] for the van'],
    ['Bill May', 'Gas bill May', 'Gas [erased]'],
    ['Li Ne', 'Line 2', '[erased] 2'],
    ['Anna Berg', 'fuel_anna_berg2025.xlsx', 'fuel_[erased]2025.xlsx'],
    ['王伟', '由王伟读取', '由[erased]读取'],
    ['*', 'a * b', 'a [erased] b'],
  ])('of %j in the ambiguous text %j', (fullName, text, erasedText) => {
    it('keeps the text when told to', () => {
      expect(redactName(text, fullName, false)).toBe(text)
    })

    it('erases the name when told to', () => {
      expect(redactName(text, fullName, true)).toBe(erasedText)
    })
  })

  it.each([
    ['Anna Berg', 'Hanna Bergman'],
    ['Mark May', 'Paid in May. Mark it as estimated.'],
  ])('of %j never changes %j', (fullName, text) => {
    expect(redactName(text, fullName, true)).toBe(text)
  })

  it('leaves keys and enum values that equal the name', () => {
    const state = { facilities: [{ type: 'office', office: 1, name: 'Main office' }] }

    expect(redactName(state, 'Office', true)).toEqual({
      facilities: [{ type: 'office', office: 1, name: 'Main [erased]' }],
    })
  })

  it("leaves a snapshot's company name and library factors", () => {
    const snapshot = {
      company: { name: 'Diesel GmbH' },
      factors: [{ factor: { name: 'Diesel, average biofuel blend', sourceId: 'desnz-2025' } }],
    }

    expect(redactName(snapshot, 'Diesel', true)).toEqual(snapshot)
  })
})

describe('an e-mail redaction', () => {
  it.each([
    ['Write to <Anna+co2@Example.test>.', 'Write to <[erased]>.'],
    ['Write to anna+co2@example.test.', 'Write to [erased].'],
    ['hanna+co2@example.test', 'hanna+co2@example.test'],
    ['maria.anna+co2@example.test', 'maria.anna+co2@example.test'],
    ['anna+co2@example.test.uk', 'anna+co2@example.test.uk'],
  ])('turns %j into %j', (text, expectedText) => {
    expect(redactValue(text, createEmailRedaction('anna+co2@example.test'))).toBe(expectedText)
  })
})
