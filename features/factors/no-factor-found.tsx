import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { EmptyState } from '@/components/data/empty-state'
import { Button } from '@/components/ui/button'
import { usePermissions } from '@/lib/session/member-context'
import type { SearchCriteria } from './factor-search-bar'

/** Opens the company factor form, pre-filled from a search. */
export function openFactorForm({ query, category, region }: SearchCriteria): void {
  router.push({ pathname: '/factors/new', params: { name: query.trim(), category, region } })
}

interface NoFactorFoundProps {
  onAddFactor: () => void
  /** Absent when no filter is set. */
  onClearFilters?: () => void
}

export function NoFactorFound({ onAddFactor, onClearFilters }: NoFactorFoundProps): ReactElement {
  const { isAdmin } = usePermissions()
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title="No factor found"
      message={
        isAdmin
          ? 'Try other words, or add a company factor from a supplier’s figure or a published source.'
          : 'Try other words, or ask an admin to add a company factor from your supplier’s figure.'
      }
    >
      {isAdmin && <Button icon="add" label="Add a company factor" onPress={onAddFactor} />}
      {onClearFilters && (
        <Button variant="secondary" label="Clear filters" onPress={onClearFilters} />
      )}
    </EmptyState>
  )
}
