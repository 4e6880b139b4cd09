import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { createContext, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react'
import { useTRPC } from '@/lib/api/trpc'
import type { Period } from '@/lib/api/types'
import { useRequiredContext } from '@/lib/use-required-context'

interface Selection {
  selectedId: string | undefined
  selectPeriod: (periodId: string) => void
}

const SelectionContext = createContext<Selection | null>(null)

/** The tabs share one selected period. */
export function SelectedPeriodProvider({ children }: PropsWithChildren): ReactElement {
  const [selectedId, selectPeriod] = useState<string>()
  const selection = useMemo(() => ({ selectedId, selectPeriod }), [selectedId])
  return <SelectionContext value={selection}>{children}</SelectionContext>
}

/** The company's periods, latest first. */
export function usePeriods(): UseQueryResult<Period[], unknown> {
  return useQuery(useTRPC().period.list.queryOptions(undefined, { select: ({ items }) => items }))
}

interface SelectedPeriod {
  periodsQuery: UseQueryResult<Period[], unknown>
  /** The user's choice, else the latest open period, else the latest. Undefined if there is none. */
  period: Period | undefined
  selectPeriod: (periodId: string) => void
}

export function useSelectedPeriod(): SelectedPeriod {
  const { selectedId, selectPeriod } = useRequiredContext(
    SelectionContext,
    'SelectedPeriodProvider',
  )
  const periodsQuery = usePeriods()
  const periods = periodsQuery.data ?? []
  const period =
    periods.find(({ id }) => id === selectedId) ??
    periods.find(({ status }) => status === 'open') ??
    periods[0]
  return { periodsQuery, period, selectPeriod }
}
