import { formatPeriodLabel } from '@scopebook/emissions'
import type { PropsWithChildren, ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { OfflineWriteNotice } from '@/components/data/offline-banner'
import { StackScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Badge } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useIsOnline } from '@/lib/api/connectivity'
import { useBackButton } from '@/lib/device/use-back-button'
import type { ImportFlow, ImportStep } from './use-import-flow'

export interface StepProps {
  flow: ImportFlow
  step: ImportStep
}

interface StepFrameProps extends StepProps, PropsWithChildren {
  title: string
  /** The main button. */
  action: ReactNode
  /** A failure of `action`. */
  errorMessage?: string
}

export function StepFrame({
  flow,
  step,
  title,
  action,
  errorMessage = flow.errorMessage,
  children,
}: StepFrameProps): ReactElement {
  const isOnline = useIsOnline()
  useBackButton(true, flow.goBack)

  return (
    <StackScreen
      title={title}
      onBack={flow.goBack}
      footer={
        <View className="flex-1 gap-3">
          <OfflineWriteNotice action="continue this import" />
          {isOnline && errorMessage !== undefined && (
            <Notice tone="danger" message={errorMessage} />
          )}
          <View className="flex-row gap-3">
            <Button variant="secondary" label="Back" onPress={flow.goBack} />
            <View className="flex-1">{action}</View>
          </View>
        </View>
      }
    >
      <ScrollContent>
        <View className="flex-row items-center gap-2">
          <Icon name="document-text-outline" size={18} color="muted" />
          <Text variant="small" color="muted" numberOfLines={2} className="flex-1">
            {step.file.name}
          </Text>
          <Badge label={formatPeriodLabel(step.period)} tone="primary" />
        </View>
        {children}
      </ScrollContent>
    </StackScreen>
  )
}
