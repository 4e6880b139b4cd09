import { EMPTY_DISCLOSURES } from '@scopebook/emissions'

const REDACTION_MARK = '[erased]'

/** The JSON keys whose values users type. Other strings are ids and enum values, and must stay. */
const FREE_TEXT_KEYS = new Set([
  ...['note', 'name', 'city', 'source', 'fileName', 'reviewComment', 'voidReason'],
  ...Object.entries(EMPTY_DISCLOSURES).flatMap(([key, value]) => (value === '' ? [key] : [])),
])

const WORD = /[\p{L}\p{M}\p{N}]+/gu
/** Only scripts with letter case put spaces between words, so only their letters extend a match. */
const CASED_LETTER = '\\p{Cased_Letter}'

export interface Redaction {
  /** Matches what is to be erased. */
  pattern: RegExp
  /** A PostgreSQL regular expression that matches at least every text that `pattern` matches. */
  sqlPrefilter: string
}

function escapePattern(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
}

// PostgreSQL folds case by the database's locale, which may cover ASCII only.
function toCaseInsensitivePattern(word: string): string {
  return [...word]
    .map((letter) => `[${letter}${letter.toLowerCase()}${letter.toUpperCase()}]`)
    .join('')
}

function createRedaction(source: string, words: string[]): Redaction {
  const [longestWord = ''] = words.toSorted((first, second) => second.length - first.length)
  return {
    pattern: new RegExp(`(?<!${CASED_LETTER})(?:${source})(?!${CASED_LETTER})`, 'giu'),
    sqlPrefilter: toCaseInsensitivePattern(longestWord),
  }
}

/** Matches the address in any case, but not as the end of a longer one. */
export function createEmailRedaction(email: string): Redaction {
  return createRedaction(`(?<!\\w[.+_-]|\\d)${escapePattern(email)}`, email.match(WORD) ?? [])
}

/** Matches the whole name in any case, also as "Lindqvist, Anna" or "anna_lindqvist". */
export function createNameRedaction(fullName: string): Redaction {
  const words = fullName.match(WORD) ?? []
  if (words.length === 0) return createRedaction(escapePattern(fullName), [])

  const surnameFirst = [...words.slice(-1), ...words.slice(0, -1)]
  const variants = [words, surnameFirst].map((variant) => variant.join("[\\s,._'’-]*"))
  return createRedaction([escapePattern(fullName), ...variants].join('|'), words)
}

/** Redacts a text, or the free-text properties at any depth of a JSON value. */
export function redactValue(value: unknown, { pattern }: Redaction): unknown {
  return JSON.parse(JSON.stringify(value), (key, property: unknown) =>
    typeof property === 'string' && (key === '' || FREE_TEXT_KEYS.has(key))
      ? property.replace(pattern, REDACTION_MARK)
      : property,
  )
}
