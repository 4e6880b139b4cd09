import { formatPeriodLabel } from '@scopebook/emissions'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { EmptyState } from '@/components/data/empty-state'
import { Figure } from '@/components/data/figure'
import { IconTile } from '@/components/data/icon-tile'
import { ListRow } from '@/components/data/list-row'
import { OfflineWriteNotice } from '@/components/data/offline-banner'
import { QueryContent } from '@/components/data/query-content'
import { PermissionGate } from '@/components/layout/permission-gate'
import { StackScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Section } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { Card, Divider, RowGroup } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useSelectedPeriod } from '@/features/periods/selected-period'
import { SelectedPeriodField } from '@/features/periods/selected-period-field'
import { useIsOnline } from '@/lib/api/connectivity'
import { getErrorMessage } from '@/lib/api/error-messages'
import type { Period } from '@/lib/api/types'
import { formatDateRange } from '@/lib/format/dates'
import { useFormat } from '@/lib/format/use-format'
import { useSpreadsheetDownload, type SpreadsheetFormat } from './use-spreadsheet-download'

const TITLE = 'Export entries'

const FORMAT_OPTIONS = [
  {
    value: 'xlsx',
    title: 'Excel workbook',
    subtitle: 'XLSX · to read and filter',
    icon: 'grid-outline',
  },
  {
    value: 'csv',
    title: 'CSV file',
    subtitle: 'For other software',
    icon: 'document-text-outline',
  },
] as const

const ROW_CONTENTS = [
  'Facility, month, category and quantity',
  'The factor, its source and the warming potentials',
  'Each gas, and both Scope 2 figures',
  'Who entered it, and when',
]

function ExportSummary({ period }: { period: Period }) {
  const { formatCount, formatTonnes } = useFormat()
  return (
    <Card>
      <View className="gap-1">
        <Text variant="small" color="muted">
          {`${formatCount(period.entryCount, 'entry', 'entries')} · ${formatDateRange(period)}`}
        </Text>
        <Figure value={formatTonnes(period.totalCo2eKg)} unit="tCO₂e" />
      </View>
      <Divider />
      <Text variant="small" weight="semibold">
        Each row lets a verifier redo the sum
      </Text>
      <View className="gap-2">
        {ROW_CONTENTS.map((content) => (
          <View key={content} className="flex-row gap-2">
            <Icon name="checkmark" size={18} color="primary" />
            <Text variant="small" color="muted" className="flex-1">
              {content}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  )
}

function ExportForm() {
  const { periodsQuery, period } = useSelectedPeriod()
  const [format, setFormat] = useState<SpreadsheetFormat>('xlsx')
  const download = useSpreadsheetDownload()
  const isOnline = useIsOnline()
  const hasEntries = period !== undefined && period.entryCount > 0

  function shareExport({ id, ...dates }: Period): void {
    const baseName = `scopebook-entries-${formatPeriodLabel(dates).replace('/', '-')}`
    download.mutate({ path: `/periods/${id}/export`, baseName, format })
  }

  return (
    <StackScreen
      title={TITLE}
      footer={
        hasEntries && (
          <Button
            label={download.isPending ? 'Preparing the file…' : 'Export and share'}
            icon="share-outline"
            isLoading={download.isPending}
            isDisabled={!isOnline}
            onPress={() => shareExport(period)}
            className="flex-1"
          />
        )
      }
    >
      <ScrollContent isRefreshable>
        <OfflineWriteNotice action="export entries" />
        {download.isError && isOnline && (
          <Notice tone="danger" message={getErrorMessage(download.error)} />
        )}
        <QueryContent query={periodsQuery}>{() => <SelectedPeriodField />}</QueryContent>
        {period?.entryCount === 0 && (
          <EmptyState
            icon="leaf-outline"
            title="No entries in this period"
            message="There is nothing to export yet. Choose another period, or add data first."
          />
        )}
        {hasEntries && (
          <>
            <ExportSummary period={period} />
            <Section title="Format">
              <RowGroup>
                {FORMAT_OPTIONS.map(({ value, icon, ...labels }) => (
                  <ListRow
                    key={value}
                    {...labels}
                    leading={<IconTile icon={icon} />}
                    isChecked={value === format}
                    onPress={() => setFormat(value)}
                  />
                ))}
              </RowGroup>
            </Section>
          </>
        )}
      </ScrollContent>
    </StackScreen>
  )
}

export function ExportScreen(): ReactElement {
  return (
    <PermissionGate permission="canExport" title={TITLE}>
      <ExportForm />
    </PermissionGate>
  )
}
