import { DEFAULT_GWP_SET_ID, getMajorityYear, type GwpSetId } from '@scopebook/emissions'
import { useSelectedPeriod } from '@/features/periods/selected-period'

/** The year and GWP set in which the library screens show factors: the selected period's. */
export function useLibraryBasis(): { periodYear: number; gwpSetId: GwpSetId } {
  const { period } = useSelectedPeriod()
  return period
    ? { periodYear: getMajorityYear(period), gwpSetId: period.gwpSetId }
    : { periodYear: new Date().getFullYear(), gwpSetId: DEFAULT_GWP_SET_ID }
}
