import { listRequiredDisclosures } from '@scopebook/emissions'
import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { IconTile } from '@/components/data/icon-tile'
import { ListRow } from '@/components/data/list-row'
import { useTRPC } from '@/lib/api/trpc'
import type { Report } from './use-reports'

export function openDisclosures(periodId: string): void {
  router.push({ pathname: '/reports/details', params: { periodId } })
}

export function DisclosuresRow({ report }: { report: Report }): ReactElement {
  const { periodId, standard } = report
  // The row opens the period's current details, which may have changed since the report.
  const { data: current } = useQuery(useTRPC().disclosures.get.queryOptions({ periodId }))
  const missingCount = (current ?? report).missingDisclosures.length
  const requiredCount = listRequiredDisclosures(standard).length
  const missingText = current?.carriedOverFromYear
    ? `Missing until an admin confirms the text from ${current.carriedOverFromYear}`
    : `${missingCount} of ${requiredCount} required details missing`
  return (
    <ListRow
      leading={
        <IconTile icon="clipboard-outline" tone={missingCount > 0 ? 'warning' : 'success'} />
      }
      title="Report details"
      subtitle={missingCount > 0 ? missingText : 'Every required detail is filled in'}
      hasChevron
      onPress={() => openDisclosures(periodId)}
    />
  )
}
