import { CATEGORY_DETAILS, getMonthName, type Category } from '@scopebook/emissions'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { CategoryTile, IconTile } from '@/components/data/icon-tile'
import { ListRow } from '@/components/data/list-row'
import { Button } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { useToast } from '@/components/ui/toast'
import { useEntryPermissions } from '@/features/entries/use-entry-permissions'
import { useIsOnline } from '@/lib/api/connectivity'
import { useTRPC } from '@/lib/api/trpc'
import type { Period } from '@/lib/api/types'
import { useFormat } from '@/lib/format/use-format'
import { FindingEntries } from './finding-entries'
import { describeFinding, type Finding } from './finding-text'

interface Cell {
  facilityId: string
  category: Category
  month: number
}

function describeCell({ category, month }: Cell): string {
  return `${CATEGORY_DETAILS[category].label} in ${getMonthName(month)}`
}

function MissingMonthActions({ finding, period }: { finding: Finding; period: Period }) {
  const { facilityId, category, month, factorId } = finding
  const cell = { periodId: period.id, facilityId, category, month }
  const toast = useToast()
  const isOnline = useIsOnline()
  const mark = useMutation(
    useTRPC().check.markNoActivity.mutationOptions({
      onSuccess: () => toast.showSuccess(`${getMonthName(month)} marked as no activity`),
      onError: toast.showError,
    }),
  )

  return (
    <View className="-mt-3 flex-row flex-wrap gap-x-2 pl-[60px] pr-2">
      <Button
        variant="link"
        label="Add"
        accessibilityLabel={`Add ${describeCell(cell)}`}
        onPress={() => router.push({ pathname: '/entries/new', params: { ...cell, factorId } })}
      />
      <Button
        variant="link"
        label="No activity"
        accessibilityLabel={`No activity for ${describeCell(cell)}`}
        isLoading={mark.isPending}
        isDisabled={!isOnline}
        onPress={() => mark.mutate(cell)}
      />
    </View>
  )
}

interface FindingRowProps {
  finding: Finding
  period: Period
  showsFacility?: boolean
}

export function FindingRow({ finding, period, showsFacility }: FindingRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false)
  const { canEdit } = useEntryPermissions(period)
  const { title, detail } = describeFinding(finding, useFormat())
  const row = {
    title,
    subtitle: showsFacility ? `${finding.facilityName} · ${detail}` : detail,
    leading: <CategoryTile category={finding.category} />,
  }

  if (finding.details.kind === 'missing_month') {
    return (
      <View>
        <ListRow {...row} />
        {canEdit && <MissingMonthActions finding={finding} period={period} />}
      </View>
    )
  }
  return (
    <View>
      <ListRow
        {...row}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <FindingEntries finding={finding} period={period} />}
    </View>
  )
}

export function NoActivityRow({ period, ...cell }: Cell & { period: Period }): ReactElement {
  const { canEdit } = useEntryPermissions(period)
  const toast = useToast()
  const isOnline = useIsOnline()
  const unmark = useMutation(
    useTRPC().check.unmarkNoActivity.mutationOptions({ onError: toast.showError }),
  )

  return (
    <ListRow
      leading={<IconTile icon="remove-outline" />}
      title={describeCell(cell)}
      subtitle="Marked as no activity"
      trailing={
        canEdit && (
          <Button
            variant="link"
            label="Undo"
            accessibilityLabel={`Undo no activity for ${describeCell(cell)}`}
            isLoading={unmark.isPending}
            isDisabled={!isOnline}
            onPress={() => unmark.mutate({ ...cell, periodId: period.id })}
          />
        )
      }
    />
  )
}
