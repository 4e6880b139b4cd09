import { formatScopes, type TargetProgress, type TargetYear } from '@scopebook/emissions'
import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { EmptyState } from '@/components/data/empty-state'
import { Figure } from '@/components/data/figure'
import { ListRow } from '@/components/data/list-row'
import { OfflineBanner } from '@/components/data/offline-banner'
import { QueryContent } from '@/components/data/query-content'
import { StackScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Section } from '@/components/layout/section'
import { Badge } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { Card, RowGroup } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { useTRPC } from '@/lib/api/trpc'
import { useFormat } from '@/lib/format/use-format'
import { usePermissions } from '@/lib/session/member-context'
import { TargetChart } from './target-chart'
import { TargetStatusBadge } from './target-status-badge'
import { describeProgress, formatPercent } from './target-text'

function openForm(): void {
  router.push('/target/edit')
}

function YearRow({
  year,
  actualCo2eKg,
  pathCo2eKg,
  isPartial,
  isBaseYear,
}: TargetYear & { isBaseYear: boolean }) {
  const { formatTonnes } = useFormat()
  const pathText = pathCo2eKg === null ? undefined : `Path: ${formatTonnes(pathCo2eKg)} t`
  return (
    <ListRow
      title={String(year)}
      subtitle={isBaseYear ? 'Base year' : pathText}
      trailing={
        <>
          {isPartial && <Badge label="Partial" />}
          <Text weight="semibold">{`${formatTonnes(actualCo2eKg ?? 0)} t`}</Text>
        </>
      }
    />
  )
}

function ProgressCards({ progress }: { progress: TargetProgress }) {
  const format = useFormat()
  const { target, baseCo2eKg, targetCo2eKg, years, status } = progress
  const recordedYears = years.filter(({ actualCo2eKg }) => actualCo2eKg !== null).reverse()

  return (
    <>
      <Card>
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="small" color="muted" className="shrink">
            {`${formatScopes(target.scopes)} · base year ${target.baseYear}`}
          </Text>
          <TargetStatusBadge status={status} />
        </View>
        <Figure
          value={formatPercent(target.reductionPercent, format)}
          unit={`less by ${target.targetYear}`}
        />
        {baseCo2eKg !== null && targetCo2eKg !== null && (
          <Text variant="small" color="muted">
            {`From ${format.formatTonnes(baseCo2eKg)} to ${format.formatTonnes(targetCo2eKg)} tCO₂e a year`}
          </Text>
        )}
      </Card>
      <Card title="Progress">
        {baseCo2eKg !== null && <TargetChart years={years} targetYear={target.targetYear} />}
        <Text variant="small">{describeProgress(progress, format)}</Text>
      </Card>
      {recordedYears.length > 0 && (
        <Section title="Year by year">
          <RowGroup>
            {recordedYears.map((year) => (
              <YearRow key={year.year} {...year} isBaseYear={year.year === target.baseYear} />
            ))}
          </RowGroup>
        </Section>
      )}
      <Text variant="caption" color="muted">
        The path falls by the same amount each year. Scope 2 is location-based.
      </Text>
    </>
  )
}

function NoTarget({ isAdmin }: { isAdmin: boolean }) {
  return (
    <EmptyState
      icon="trending-down-outline"
      title="No reduction target yet"
      message={
        isAdmin
          ? 'Choose a base year and how much to cut, and see each year against the path.'
          : 'Ask your company admin to set one.'
      }
    >
      {isAdmin && <Button label="Set a target" onPress={openForm} />}
    </EmptyState>
  )
}

export function TargetScreen(): ReactElement {
  const { isAdmin } = usePermissions()
  const query = useQuery(useTRPC().target.get.queryOptions())
  const editButton = isAdmin && query.data?.progress && (
    <Button variant="link" label="Edit" onPress={openForm} />
  )

  return (
    <StackScreen title="Reduction target" actions={editButton}>
      <ScrollContent isRefreshable>
        <OfflineBanner query={query} />
        <QueryContent query={query}>
          {({ progress }) =>
            progress ? <ProgressCards progress={progress} /> : <NoTarget isAdmin={isAdmin} />
          }
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  )
}
