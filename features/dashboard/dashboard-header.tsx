import { getShortMonthName, roundHalfUp } from '@scopebook/emissions'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Pressable, useWindowDimensions, View } from 'react-native'
import { Figure } from '@/components/data/figure'
import { Icon, type IconName } from '@/components/ui/icon'
import { PickerChip } from '@/components/ui/picker-chip'
import { Text } from '@/components/ui/text'
import { toFacilityOption } from '@/features/facilities/facility-format'
import { PeriodChip } from '@/features/periods/period-chip'
import type { Facility, Schemas } from '@/lib/api/types'
import { getInitials } from '@/lib/format/text'
import { useFormat } from '@/lib/format/use-format'
import { useMember } from '@/lib/session/member-context'
import type { ColorName } from '@/lib/theme/tokens'

export const COMPACT_HEADER_HEIGHT = 56
/** A narrower window has no room for the standard beside the facility chip. */
const MIN_WIDTH_FOR_STANDARD = 360

interface HeaderProps {
  /** Undefined until there are entries to show. */
  dashboard: Schemas['Dashboard'] | undefined
  facilities: Facility[] | undefined
  facilityId: string | undefined
  onFacilityChange: (facilityId: string | undefined) => void
}

function FacilityChip({ facilities, facilityId, onFacilityChange }: HeaderProps) {
  if (!facilities?.length) return null
  return (
    <PickerChip<string | undefined>
      title="Facility"
      appearance="brand"
      options={[{ value: undefined, label: 'All facilities' }, ...facilities.map(toFacilityOption)]}
      value={facilityId}
      onChange={onFacilityChange}
    />
  )
}

function getChangeStyle(percent: number): { label: string; icon: IconName; color: ColorName } {
  if (percent < 0) return { label: 'Down', icon: 'arrow-down', color: 'mint' }
  if (percent > 0) return { label: 'Up', icon: 'arrow-up', color: 'on-brand' }
  return { label: 'Unchanged,', icon: 'remove', color: 'on-brand' }
}

function Comparison({ dashboard }: { dashboard: Schemas['Dashboard'] }) {
  const { formatFixed } = useFormat()
  const { comparison, previousPeriod } = dashboard
  if (!comparison || !previousPeriod) return null

  const percent = roundHalfUp(comparison.changePercent, 1)
  const { label, icon, color } = getChangeStyle(percent)
  const percentText = `${formatFixed(Math.abs(percent), 1)}%`
  const months = [...new Set([comparison.firstMonth, comparison.lastMonth])]
  const baselineText = `vs ${months.map(getShortMonthName).join('–')} ${previousPeriod.label}`
  return (
    <View
      accessible
      aria-label={`${label} ${percentText} ${baselineText}`}
      className="mt-1 flex-row flex-wrap items-center gap-2"
    >
      <View className="flex-row items-center gap-1 rounded-full bg-brand-surface px-2.5 py-0.5">
        <Icon name={icon} size={13} color={color} />
        <Text variant="caption" weight="semibold" color={color}>
          {percentText}
        </Text>
      </View>
      <Text variant="caption" color="on-brand-muted">
        {baselineText}
      </Text>
    </View>
  )
}

export function DashboardHeader({
  onOpenEntries,
  ...props
}: HeaderProps & { onOpenEntries: () => void }): ReactElement {
  const { user } = useMember()
  const { formatTonnes } = useFormat()
  const { width, fontScale } = useWindowDimensions()
  const { dashboard } = props
  return (
    <View className="rounded-b-3xl bg-brand px-4 pb-5 pt-2">
      <View className="flex-row items-center gap-3">
        <Text
          variant="section"
          color="on-brand"
          role="heading"
          numberOfLines={2}
          className="flex-1"
        >
          {user.companyName}
        </Text>
        <Pressable
          role="button"
          aria-label="Your profile"
          onPress={() => router.push('/profile')}
          className="-mr-1 p-1 active:opacity-70"
        >
          <View className="h-9 w-9 items-center justify-center rounded-full bg-brand-surface">
            <Text variant="caption" weight="semibold" color="on-brand" maxFontSizeMultiplier={1.2}>
              {getInitials(user.fullName)}
            </Text>
          </View>
        </Pressable>
      </View>
      <View className="flex-row gap-2">
        <View>
          <PeriodChip
            appearance="brand"
            showsStandard={width / fontScale >= MIN_WIDTH_FOR_STANDARD}
          />
        </View>
        <FacilityChip {...props} />
      </View>
      <Pressable
        role="button"
        disabled={!dashboard}
        onPress={onOpenEntries}
        className="mt-2 active:opacity-70"
      >
        <Text variant="small" color="on-brand-muted">
          Total emissions
        </Text>
        <Figure isHero value={dashboard ? formatTonnes(dashboard.totalCo2eKg) : '—'} unit="tCO₂e" />
      </Pressable>
      {dashboard && <Comparison dashboard={dashboard} />}
    </View>
  )
}

/** Keeps the total and both pickers in view once the header has scrolled away. */
export function CompactHeader(props: HeaderProps): ReactElement {
  const { formatTonnes } = useFormat()
  return (
    <View
      className="absolute inset-x-0 top-0 flex-row items-center gap-2 bg-brand px-4 py-1.5"
      style={{ minHeight: COMPACT_HEADER_HEIGHT }}
    >
      <View accessible>
        <Text variant="section" color="on-brand" maxFontSizeMultiplier={1.2}>
          {props.dashboard ? formatTonnes(props.dashboard.totalCo2eKg) : '—'}
        </Text>
        <Text variant="caption" color="on-brand-muted" maxFontSizeMultiplier={1.2}>
          tCO₂e
        </Text>
      </View>
      <View className="flex-1 flex-row justify-end gap-2">
        <View>
          <PeriodChip appearance="brand" />
        </View>
        <FacilityChip {...props} />
      </View>
    </View>
  )
}
