import type { EmissionFactor } from '@scopebook/emissions'
import type { Facility, Period } from '@/lib/api/types'
import type { Wizard } from '../use-wizard'

/** For a step that is reached only with a valid facility and period. */
export interface FactorStepProps {
  wizard: Wizard
  facility: Facility
  period: Period
}

/** For a step that is reached only with a factor too. */
export interface AmountStepProps extends FactorStepProps {
  factor: EmissionFactor
}
