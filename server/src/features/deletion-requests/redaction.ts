import { EMPTY_DISCLOSURES } from '@scopebook/emissions'

const REDACTION_MARK = '[erased]'
const EXCERPT_MARGIN = 30

/** The JSON keys whose values users type. Other strings are ids and enum values, and must stay. */
const FREE_TEXT_KEYS = new Set([
  ...['note', 'name', 'city', 'source', 'fileName', 'reviewComment', 'voidReason'],
  ...Object.entries(EMPTY_DISCLOSURES).flatMap(([key, value]) => (value === '' ? [key] : [])),
])

const WORD = /[\p{L}\p{M}\p{N}]+/gu
const CAMEL_CASE_BOUNDARY = /(?<=\p{Ll})(?=\p{Lu})/gu
/** Only scripts with letter case put spaces between words, so only their letters extend a match. */
const WORD_CONTINUATION = '[\\p{Cased_Letter}\\p{M}]'
/** Not a full stop and a space, which end a sentence. */
const NAME_SEPARATOR = "(?:,?\\s+|[,._'’-])?"

export interface Redaction {
  redactText: (text: string) => string
  /** A PostgreSQL regular expression that matches at least every text that `redactText` changes. */
  sqlPrefilter: string
}

function escapePattern(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
}

function listWords(text: string): string[] {
  return text.match(WORD) ?? []
}

// PostgreSQL folds case by the database's locale, which may cover ASCII only.
function toCaseInsensitivePattern(word: string): string {
  return [...word]
    .map((letter) => `[${letter}${letter.toLowerCase()}${letter.toUpperCase()}]`)
    .join('')
}

/** Matches the address in any case, but not as the start or the end of a longer one. */
export function createEmailRedaction(email: string): Redaction {
  const localPartStart = `(?<!${WORD_CONTINUATION}|\\d|\\w[.+_-])`
  const domainEnd = `(?!${WORD_CONTINUATION}|\\d|[.-]\\w)`
  const pattern = new RegExp(`${localPartStart}${escapePattern(email)}${domainEnd}`, 'giu')
  return {
    redactText: (text) => text.replace(pattern, REDACTION_MARK),
    sqlPrefilter: listWords(email).map(toCaseInsensitivePattern).join('.*'),
  }
}

function listNamePatterns(fullName: string): string[] {
  const words = listWords(fullName)
  if (words.length < 2) return [escapePattern(fullName)]
  const surnameFirst = [...words.slice(-1), ...words.slice(0, -1)]
  return [escapePattern(fullName), words.join(NAME_SEPARATOR), surnameFirst.join(NAME_SEPARATOR)]
}

function getNamePrefilter(fullName: string): string {
  const [longestWord = ''] = listWords(fullName).sort(
    (first, second) => second.length - first.length,
  )
  return toCaseInsensitivePattern(longestWord)
}

/** One word ("May") or lower case ("gas bill May" for Bill May) may be ordinary text. */
function isAmbiguousMention(mention: string, nameWords: string[]): boolean {
  const words = listWords(mention.replace(CAMEL_CASE_BOUNDARY, ' '))
  return (
    words.length < 2 || words.some((word) => /^\p{Ll}/u.test(word) && !nameWords.includes(word))
  )
}

/**
 * Matches the whole name in any case, also as "Lindqvist, Anna" or "anna_lindqvist". A match that
 * may be ordinary text is erased only if `shouldEraseAmbiguous` returns true for its excerpt.
 */
export function createNameRedaction(
  fullName: string,
  shouldEraseAmbiguous: (excerpt: string) => boolean,
): Redaction {
  // File names from Apple devices have their accents decomposed.
  const spellings = [fullName.normalize('NFC'), fullName.normalize('NFD')]
  const nameWords = spellings.flatMap(listWords)
  const source = spellings.flatMap(listNamePatterns).join('|')
  const pattern = new RegExp(
    `(?<!${WORD_CONTINUATION})(?:${source})(?!${WORD_CONTINUATION})`,
    'giu',
  )

  function replaceMention(mention: string, offset: number, text: string): string {
    if (!isAmbiguousMention(mention, nameWords)) return REDACTION_MARK
    const start = Math.max(offset - EXCERPT_MARGIN, 0)
    const excerpt = text.slice(start, offset + mention.length + EXCERPT_MARGIN)
    return shouldEraseAmbiguous(excerpt) ? REDACTION_MARK : mention
  }

  return {
    redactText: (text) => text.replace(pattern, replaceMention),
    sqlPrefilter: spellings.map(getNamePrefilter).join('|'),
  }
}

/** A report snapshot copies the company's name and library factors, which no member wrote. */
function isProviderText(key: string, value: object): boolean {
  return key === 'company' || ('sourceId' in value && value.sourceId !== null)
}

/** Redacts a text, or the free-text properties at any depth of a JSON value. */
export function redactValue(value: unknown, redaction: Redaction): unknown {
  function redactProperty(key: string, property: unknown): unknown {
    if (typeof property === 'string') {
      return FREE_TEXT_KEYS.has(key) ? redaction.redactText(property) : property
    }
    if (typeof property !== 'object' || property === null) return property
    if (isProviderText(key, property)) return property
    if (Array.isArray(property)) return property.map((item) => redactProperty(key, item))
    return Object.fromEntries(
      Object.entries(property).map(([itemKey, item]) => [itemKey, redactProperty(itemKey, item)]),
    )
  }

  return typeof value === 'string' ? redaction.redactText(value) : redactProperty('', value)
}
