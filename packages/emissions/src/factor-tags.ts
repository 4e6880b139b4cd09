import type { EmissionFactor } from './factors'

/** Every tag that a library factor can carry. `label` is shown to users; null means internal. */
export const FACTOR_TAGS = {
  /** The first choice of its category in its region. */
  primary: { label: null },
  /** Commonly reported: ranked after `primary` and before untagged factors. */
  everyday: { label: null },
  /** Rarely reported: ranked after untagged factors. */
  specialist: { label: null },
  /** Never suggested as a proxy for a facility in another country. */
  domestic_only: { label: null },
  /** `region` is where the activity takes place (a hotel's country), not where the facility is. */
  destination: { label: null },
  /** Covers a plug-in vehicle's fuel only; its electricity is a separate entry. */
  plug_in: { label: null },
  named_network: { label: 'Named network' },
  /** Includes upstream emissions, which a direct factor leaves to Scope 3. */
  lifecycle: { label: 'Lifecycle' },
  spend_based: { label: 'Spend-based' },
} as const satisfies Record<string, { label: string | null }>

export type FactorTag = keyof typeof FACTOR_TAGS

export function hasTag(factor: Pick<EmissionFactor, 'tags'>, tag: FactorTag): boolean {
  return factor.tags.includes(tag)
}

export function listTagLabels(factor: Pick<EmissionFactor, 'tags'>): string[] {
  return Object.entries(FACTOR_TAGS).flatMap(([tag, { label }]) =>
    label !== null && factor.tags.includes(tag) ? [label] : [],
  )
}
