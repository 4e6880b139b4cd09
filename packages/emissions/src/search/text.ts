const NON_ASCII = /[^ -~]/
const COMBINING_MARKS = /[\u0300-\u036f]/g
const SEPARATORS = /[\s!-/:-@[-`{-~\u00a0-\u00bf\u2000-\u206f]+/

/** Letters that Unicode normalisation does not reduce to ASCII. */
const LETTER_EQUIVALENTS: Record<string, string> = { ß: 'ss', œ: 'oe', æ: 'ae', ø: 'o', ł: 'l' }

/** Lower case without accents, so that "gdansk" finds "Gdańsk". Subscripts become digits. */
export function toSearchText(text: string): string {
  const lowerCaseText = text.trim().toLowerCase()
  // Hermes delegates `normalize` to the platform, so ASCII text skips the call.
  if (!NON_ASCII.test(lowerCaseText)) return lowerCaseText
  return lowerCaseText
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .replace(/[ßœæøł]/g, (letter) => LETTER_EQUIVALENTS[letter] ?? letter)
}

function toSingular(word: string): string {
  return word.length > 3 && word.endsWith('s') ? word.slice(0, -1) : word
}

/** Splits at punctuation and around digits, so that "R410A" and "R-410A" give the same tokens. */
function tokenize(text: string): string[] {
  return toSearchText(text)
    .replace(/\d+/g, ' $& ')
    .split(SEPARATORS)
    .filter(Boolean)
    .map(toSingular)
}

/** Returns the tokens with a space before and after each, ready for `hasWord` and `hasPrefix`. */
export function toTokenText(text: string): string {
  return ` ${tokenize(text).join(' ')} `
}

export function hasWord(tokenText: string, token: string): boolean {
  return tokenText.includes(` ${token} `)
}

export function hasPrefix(tokenText: string, token: string): boolean {
  return tokenText.includes(` ${token}`)
}
