import type { ReactElement } from 'react'
import { Button } from '../ui/button'
import { EmptyState } from './empty-state'

interface NoMatchStateProps {
  title: string
  message: string
  onClear: () => void
}

export function NoMatchState({ onClear, ...text }: NoMatchStateProps): ReactElement {
  return (
    <EmptyState icon="search-outline" tone="neutral" {...text}>
      <Button variant="secondary" label="Clear filters" onPress={onClear} />
    </EmptyState>
  )
}
