import { formatScopes } from '@scopebook/emissions'
import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { IconTile } from '@/components/data/icon-tile'
import { ListRow } from '@/components/data/list-row'
import { Card, RowGroup } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useTRPC } from '@/lib/api/trpc'
import { useFormat } from '@/lib/format/use-format'
import { usePermissions } from '@/lib/session/member-context'
import { TargetChart } from './target-chart'
import { TargetStatusBadge } from './target-status-badge'
import { describeProgress, describeTarget } from './target-text'

/** The whole company's progress. Without a target it invites an admin to set one. */
export function TargetCard(): ReactElement | null {
  const format = useFormat()
  const { isAdmin } = usePermissions()
  const { data } = useQuery(useTRPC().target.get.queryOptions())
  if (!data || (!data.progress && !isAdmin)) return null

  if (!data.progress) {
    return (
      <RowGroup>
        <ListRow
          leading={<IconTile icon="trending-down-outline" tone="primary" />}
          title="Set a reduction target"
          subtitle="Track each year against your goal"
          hasChevron
          onPress={() => router.push('/target/edit')}
        />
      </RowGroup>
    )
  }

  const { target, status, years, baseCo2eKg } = data.progress
  return (
    <Pressable role="button" onPress={() => router.push('/target')} className="active:opacity-70">
      <Card title="Reduction target" accessory={<TargetStatusBadge status={status} />}>
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text weight="medium">{describeTarget(target, format)}</Text>
            <Text variant="caption" color="muted">
              {`${formatScopes(target.scopes)} · all facilities · from ${target.baseYear}`}
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} color="muted" />
        </View>
        {baseCo2eKg !== null && <TargetChart years={years} targetYear={target.targetYear} />}
        <Text variant="small" color="muted">
          {describeProgress(data.progress, format)}
        </Text>
      </Card>
    </Pressable>
  )
}
