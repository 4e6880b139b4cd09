import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { getErrorMessage } from '@/lib/api/error-messages'
import { getErrorData, isNetworkError } from '@/lib/api/errors'
import { Button } from '../ui/button'
import { RowGroup } from '../ui/card'
import { EmptyState } from './empty-state'

export function Skeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 px-4 py-3">
            <View className="h-10 w-10 rounded-xl bg-surface" />
            <View className="flex-1 gap-2">
              <View className="h-3 w-3/5 rounded-full bg-surface" />
              <View className="h-2.5 w-2/5 rounded-full bg-surface" />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  )
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown
  onRetry: () => void
}): ReactElement {
  const retryButton = <Button variant="secondary" label="Try again" onPress={onRetry} />
  return isNetworkError(error) ? (
    <EmptyState
      icon="cloud-offline-outline"
      tone="neutral"
      title="Not on this phone yet"
      message="Connect to the internet once to load this."
    >
      {retryButton}
    </EmptyState>
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="Couldn’t load this"
      message={getErrorMessage(error)}
    >
      {retryButton}
    </EmptyState>
  )
}

interface QueryContentProps<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown }
  skeleton?: ReactNode
  children: (data: Data) => ReactNode
}

/** Shows the data if there is any, cached data included; otherwise the error or a skeleton. */
export function QueryContent<Data>({
  query,
  skeleton = <Skeleton />,
  children,
}: QueryContentProps<Data>): ReactNode {
  const isGone = getErrorData(query.error)?.errorCode === 'NOT_FOUND'
  if (query.data !== undefined && !isGone) return children(query.data)
  if (!query.error || query.isFetching) return skeleton
  return <ErrorState error={query.error} onRetry={query.refetch} />
}
