import { formatPeriodLabel, LIMITS } from '@scopebook/emissions'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { EmptyState } from '@/components/data/empty-state'
import { OfflineWriteNotice } from '@/components/data/offline-banner'
import { QueryContent } from '@/components/data/query-content'
import { StackScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useToast } from '@/components/ui/toast'
import { useSpreadsheetDownload } from '@/features/export/use-spreadsheet-download'
import { useSelectedPeriod } from '@/features/periods/selected-period'
import { SelectedPeriodField } from '@/features/periods/selected-period-field'
import { useIsOnline } from '@/lib/api/connectivity'
import type { Period } from '@/lib/api/types'
import { useFormat } from '@/lib/format/use-format'
import { ImportHistory } from './import-history'
import { MAX_FILE_MEGABYTES, type ImportFlow } from './use-import-flow'

export const IMPORT_TITLE = 'Import a spreadsheet'

const TEMPLATE = {
  path: '/imports/template',
  baseName: 'scopebook-template',
  format: 'xlsx',
} as const

function FileCard({ flow, period }: { flow: ImportFlow; period: Period }) {
  const { formatCount } = useFormat()
  const toast = useToast()
  const isOnline = useIsOnline()
  const download = useSpreadsheetDownload()
  return (
    <EmptyState
      icon="cloud-upload-outline"
      title="Add many entries at once"
      message="Use a supplier’s meter or fuel file, a Scopebook export or the template. You see the total before anything is saved."
    >
      {isOnline && flow.errorMessage !== undefined && (
        <Notice tone="danger" message={flow.errorMessage} />
      )}
      <Button
        label={flow.isReading ? 'Reading the file…' : 'Choose a file'}
        icon="folder-open-outline"
        isLoading={flow.isReading}
        isDisabled={!isOnline}
        onPress={() => flow.chooseFile(period)}
      />
      <Button
        variant="secondary"
        label="Get the template"
        icon="download-outline"
        isLoading={download.isPending}
        isDisabled={!isOnline}
        onPress={() => download.mutate(TEMPLATE, { onError: toast.showError })}
      />
      <View className="-mb-3 mt-1">
        <Text variant="caption" color="muted" className="text-center">
          {`CSV or XLSX, up to ${MAX_FILE_MEGABYTES} MB and ${formatCount(LIMITS.importRowCount, 'row', 'rows')}`}
        </Text>
      </View>
    </EmptyState>
  )
}

export function StartStep({ flow }: { flow: ImportFlow }): ReactElement {
  const { periodsQuery, period } = useSelectedPeriod()
  return (
    <StackScreen title={IMPORT_TITLE}>
      <ScrollContent isRefreshable>
        <OfflineWriteNotice action="import a file" />
        <QueryContent query={periodsQuery}>{() => <SelectedPeriodField />}</QueryContent>
        {period?.status === 'open' && <FileCard flow={flow} period={period} />}
        {period?.status === 'locked' && (
          <EmptyState
            icon="lock-closed-outline"
            tone="neutral"
            title={`${formatPeriodLabel(period)} is locked`}
            message="Its report has been submitted, so it takes no new entries. Choose an open period."
          />
        )}
        {period && <ImportHistory periodId={period.id} />}
      </ScrollContent>
    </StackScreen>
  )
}
