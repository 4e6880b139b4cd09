const RELIABLE_DIGIT_COUNT = 15

/** Drops binary floating-point noise by keeping 15 significant digits. */
export function toReliablePrecision(value: number): number {
  return Number(value.toPrecision(RELIABLE_DIGIT_COUNT))
}

export function sumValues(values: number[]): number {
  return toReliablePrecision(values.reduce((sum, value) => sum + value, 0))
}

/** Rounds on the decimal value, so 1.005 becomes 1.01 although its nearest double is lower. */
export function roundHalfUp(value: number, fractionDigits: number): number {
  const multiplier = 10 ** fractionDigits
  const roundedMagnitude = Math.round(toReliablePrecision(Math.abs(value) * multiplier))
  return roundedMagnitude === 0 ? 0 : (Math.sign(value) * roundedMagnitude) / multiplier
}

/** Returns whole percentages that sum to `totalPercent` (largest remainder); null for a zero total. */
export function calculatePercentages(values: number[], totalPercent = 100): number[] | null {
  const total = sumValues(values)
  if (total === 0) return null

  const shares = values.map((value) => toReliablePrecision((value / total) * totalPercent))
  const missingPointCount = totalPercent - sumValues(shares.map(Math.floor))
  const roundedUpIndexes = shares
    .map((share, index) => ({ index, remainder: share % 1 }))
    .sort((first, second) => second.remainder - first.remainder || first.index - second.index)
    .slice(0, missingPointCount)
    .map(({ index }) => index)
  return shares.map(
    (share, index) => Math.floor(share) + (roundedUpIndexes.includes(index) ? 1 : 0),
  )
}
