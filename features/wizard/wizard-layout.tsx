import { Stack, useIsFocused } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { Footer } from '@/components/layout/screen'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { getErrorMessage } from '@/lib/api/error-messages'
import { useBackButton } from '@/lib/device/use-back-button'
import { ActivityStep } from './steps/activity-step'
import { AmountStep } from './steps/amount-step'
import { FacilityStep } from './steps/facility-step'
import { FactorStep } from './steps/factor-step'
import { ReviewStep } from './steps/review-step'
import type { Wizard } from './use-wizard'
import { findStepError } from './validation'
import { WizardHeader } from './wizard-header'

interface WizardLayoutProps {
  wizard: Wizard
  /** A stored entry keeps its period, and only a new entry can repeat a recent one. */
  mode: 'new' | 'queued' | 'stored'
  entryId: string
  headerActions?: ReactNode
  /** Shown above every step. */
  notice?: ReactNode
  isSaveDisabled?: boolean
}

function StepContent({ wizard, mode, entryId }: WizardLayoutProps) {
  const { facility, period, factor } = wizard.selection
  const { step, completedEntry } = wizard
  if (step === 'facility' || !facility || !period) {
    return (
      <FacilityStep
        wizard={wizard}
        isPeriodFixed={mode === 'stored'}
        offersRepeat={mode === 'new'}
      />
    )
  }
  if (step === 'activity')
    return <ActivityStep wizard={wizard} facility={facility} offersRepeat={mode === 'new'} />

  const props = { wizard, facility, period }
  if (step === 'factor' || !factor) return <FactorStep {...props} />
  if (step === 'amount' || !completedEntry) return <AmountStep {...props} factor={factor} />
  return <ReviewStep {...props} factor={factor} entry={completedEntry} entryId={entryId} />
}

function getFooterMessage({ step, visibleErrors, saveError }: Wizard): string | undefined {
  if (saveError) return getErrorMessage(saveError)
  const stepError = findStepError(step, visibleErrors)
  // The amount step shows each error under its field, which may be scrolled out of view.
  return stepError && step === 'amount' ? 'Check the fields marked in red.' : stepError
}

/** The header, the current step and the footer. */
export function WizardLayout(props: WizardLayoutProps): ReactElement {
  const { wizard, mode, headerActions, notice, isSaveDisabled } = props
  const { isAddingPhotos } = wizard
  const canGoBack = wizard.step !== 'facility'
  const footerMessage = getFooterMessage(wizard)
  useBackButton(useIsFocused() && canGoBack, wizard.goBack)

  return (
    <View className="flex-1 bg-background">
      <Stack.Screen options={{ gestureEnabled: false }} />
      <WizardHeader
        title={mode === 'new' ? 'Add data' : 'Edit entry'}
        wizard={wizard}
        actions={headerActions}
      />
      <View className="flex-1 pt-2">
        {notice ? <View className="gap-2 px-4 py-2">{notice}</View> : null}
        <StepContent {...props} />
      </View>
      <Footer>
        <View className="flex-1 gap-3">
          {footerMessage !== undefined && <Notice tone="danger" message={footerMessage} />}
          <View className="flex-row gap-3">
            {canGoBack && (
              <Button
                variant="secondary"
                label="Back"
                isDisabled={isAddingPhotos}
                onPress={wizard.goBack}
              />
            )}
            {wizard.step === 'review' ? (
              <Button
                label={mode === 'new' ? 'Save entry' : 'Save changes'}
                className="flex-1"
                isDisabled={isSaveDisabled}
                isLoading={wizard.isSaving}
                onPress={wizard.save}
              />
            ) : (
              <Button
                label={isAddingPhotos ? 'Adding photo…' : 'Next'}
                className="flex-1"
                isLoading={isAddingPhotos}
                onPress={wizard.goForward}
              />
            )}
          </View>
        </View>
      </Footer>
    </View>
  )
}
