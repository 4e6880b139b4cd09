import { CATEGORY_DETAILS, getMonthName, type Scope } from '@scopebook/emissions'
import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Text } from '@/components/ui/text'
import type { Schemas } from '@/lib/api/types'

type Coverage = Schemas['Coverage']
type CoverageRow = Coverage['rows'][number]
type Status = CoverageRow['statuses'][number]

const SCOPE_CLASS_NAMES: Record<Scope, string> = {
  1: 'bg-scope-1',
  2: 'bg-scope-2',
  3: 'bg-scope-3',
}
const STATUS_CLASS_NAMES = {
  missing: 'border border-dashed border-warning bg-warning-surface',
  no_activity: 'bg-surface',
  empty: 'bg-surface',
}
const LEGEND = [
  { status: 'missing', label: 'Missing' },
  { status: 'no_activity', label: 'No activity' },
] as const

function Cell({ status, scope = 1 }: { status: Status; scope?: Scope }) {
  const className = status === 'recorded' ? SCOPE_CLASS_NAMES[scope] : STATUS_CLASS_NAMES[status]
  return (
    <View className={clsx('flex-1 items-center justify-center rounded', className)}>
      {status === 'no_activity' && <View className="h-0.5 w-1/2 rounded-full bg-muted" />}
    </View>
  )
}

/** The text alternative of one row: "Electricity: data for 9 of 12 months. Missing: July." */
function describeRow({ category, statuses }: CoverageRow, months: Coverage['months']): string {
  const listMonthNames = (status: Status) =>
    months.filter((_, index) => statuses[index] === status).map(({ month }) => getMonthName(month))
  const exceptions = LEGEND.filter(({ status }) => statuses.includes(status)).map(
    ({ status, label }) => ` ${label}: ${listMonthNames(status).join(', ')}.`,
  )
  const recordedCount = listMonthNames('recorded').length
  return `${CATEGORY_DETAILS[category].label}: data for ${recordedCount} of ${months.length} months.${exceptions.join('')}`
}

export function CoverageGrid({ coverage: { months, rows } }: { coverage: Coverage }): ReactElement {
  const legend = LEGEND.filter(({ status }) => rows.some((row) => row.statuses.includes(status)))
  return (
    <View className="gap-1">
      <View aria-hidden className="flex-row gap-[3px] pl-24">
        {months.map(({ month }) => (
          <Text
            key={month}
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={1}
            className="flex-1 text-center"
          >
            {getMonthName(month).charAt(0)}
          </Text>
        ))}
      </View>
      {rows.map((row) => (
        <View
          key={row.category}
          accessible
          role="img"
          aria-label={describeRow(row, months)}
          className="flex-row items-center"
        >
          <Text variant="caption" maxFontSizeMultiplier={1.2} className="w-24 pr-1">
            {CATEGORY_DETAILS[row.category].label}
          </Text>
          <View className="h-[22px] flex-1 flex-row gap-[3px]">
            {row.statuses.map((status, index) => (
              <Cell key={index} status={status} scope={CATEGORY_DETAILS[row.category].scope} />
            ))}
          </View>
        </View>
      ))}
      {legend.length > 0 && (
        <View aria-hidden className="flex-row flex-wrap justify-end gap-x-4 pt-2">
          {legend.map(({ status, label }) => (
            <View key={status} className="flex-row items-center gap-1.5">
              <View className="h-3.5 w-3.5">
                <Cell status={status} />
              </View>
              <Text variant="caption" color="muted">
                {label}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  )
}
