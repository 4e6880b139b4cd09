import { CATEGORY_DETAILS } from '../categories'
import { getRegionName } from '../countries'
import type { EmissionFactor } from '../factors'
import { UNIT_DETAILS } from '../units'
import { addSynonyms } from './synonyms'
import { hasPrefix, hasWord, toTokenText } from './text'

/** Lower is better. `details` needs the category, unit, region or publisher to match. */
export const MATCH_QUALITY = { wholeWords: 0, prefixes: 1, details: 2 } as const
export type MatchQuality = (typeof MATCH_QUALITY)[keyof typeof MATCH_QUALITY]

const NUMBER = /^\d+$/

export interface IndexedFactor {
  factor: EmissionFactor
  nameText: string
  nameAndSynonymText: string
  detailText: string
}

/** Returns a function that indexes a factor on first use, so a search pays only for its category. */
export function createIndexer(): (factor: EmissionFactor) => IndexedFactor {
  const entries = new Map<EmissionFactor, IndexedFactor>()
  const detailTexts = new Map<string, string>()

  function createEntry(factor: EmissionFactor): IndexedFactor {
    const { symbol, name: unitName } = UNIT_DETAILS[factor.activityUnit]
    const [publisher] = factor.source.split(',')
    const details = [
      CATEGORY_DETAILS[factor.category].label,
      symbol,
      unitName,
      getRegionName(factor.region),
      publisher,
    ].join(' ')
    const detailText = detailTexts.get(details) ?? toTokenText(details)
    detailTexts.set(details, detailText)

    const nameText = toTokenText(factor.name)
    return { factor, nameText, nameAndSynonymText: addSynonyms(nameText), detailText }
  }

  return (factor) => {
    const entry = entries.get(factor) ?? createEntry(factor)
    entries.set(factor, entry)
    return entry
  }
}

/** Returns null unless every token starts a word of the factor's name, synonyms or details. */
export function getMatchQuality(
  { nameAndSynonymText, detailText }: IndexedFactor,
  tokens: string[],
): MatchQuality | null {
  // A first keystroke is never meant as a whole word, such as the "C" of "R-407C".
  const isSingleCharacter = tokens.length === 1 && tokens[0]?.length === 1
  let quality: MatchQuality = MATCH_QUALITY.wholeWords
  for (const [index, token] of tokens.entries()) {
    // A number that something follows is complete: "410A" does not match "4103C".
    const isCompleteNumber = index < tokens.length - 1 && NUMBER.test(token)
    if (isCompleteNumber && !hasWord(nameAndSynonymText, token) && !hasWord(detailText, token))
      return null

    if (!hasPrefix(nameAndSynonymText, token)) {
      if (!hasPrefix(detailText, token)) return null
      quality = MATCH_QUALITY.details
    } else if (quality === MATCH_QUALITY.wholeWords) {
      if (isSingleCharacter || !hasWord(nameAndSynonymText, token)) quality = MATCH_QUALITY.prefixes
    }
  }
  return quality
}
