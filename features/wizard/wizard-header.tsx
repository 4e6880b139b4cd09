import { clsx } from 'clsx'
import type { ReactElement, ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { BrandStatusBar, navigateBack } from '@/components/layout/screen'
import { IconButton } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import type { Wizard } from './use-wizard'
import { STEP_LABELS, STEPS, type Step } from './wizard-values'

function Connector({ isVisible }: { isVisible: boolean }) {
  return <View className={clsx('h-px flex-1', isVisible ? 'bg-brand-surface' : 'bg-transparent')} />
}

function StepButton({ step, wizard }: { step: Step; wizard: Wizard }) {
  const index = STEPS.indexOf(step)
  const lastReachableIndex = STEPS.indexOf(wizard.lastReachableStep)
  const isCurrent = step === wizard.step
  const isComplete = !isCurrent && index < lastReachableIndex

  return (
    <Pressable
      role="button"
      aria-label={`Step ${index + 1} of ${STEPS.length}: ${STEP_LABELS[step]}${isCurrent ? ', current' : ''}`}
      disabled={index > lastReachableIndex}
      onPress={() => wizard.goToStep(step)}
      className="min-h-11 flex-1 items-center gap-1 pb-3 active:opacity-60"
    >
      <View className="flex-row items-center self-stretch">
        <Connector isVisible={index > 0} />
        <View
          className={clsx(
            'h-6 w-6 items-center justify-center rounded-full border',
            isCurrent && 'border-on-brand bg-on-brand',
            isComplete && 'border-brand-surface bg-brand-surface',
            !isCurrent && !isComplete && 'border-on-brand-muted bg-transparent',
          )}
        >
          {isComplete ? (
            <Icon name="checkmark" size={15} color="mint" />
          ) : (
            <Text
              variant="caption"
              weight="semibold"
              color={isCurrent ? 'brand' : 'on-brand-muted'}
              maxFontSizeMultiplier={1.2}
            >
              {index + 1}
            </Text>
          )}
        </View>
        <Connector isVisible={index < STEPS.length - 1} />
      </View>
      <Text
        variant="caption"
        weight={isCurrent ? 'semibold' : 'regular'}
        color={isCurrent ? 'on-brand' : 'on-brand-muted'}
        maxFontSizeMultiplier={1.2}
      >
        {STEP_LABELS[step]}
      </Text>
    </Pressable>
  )
}

interface WizardHeaderProps {
  title: string
  wizard: Wizard
  actions?: ReactNode
}

export function WizardHeader({ title, wizard, actions }: WizardHeaderProps): ReactElement {
  return (
    <View className="bg-brand" style={{ paddingTop: useSafeAreaInsets().top }}>
      <BrandStatusBar />
      <View className="min-h-14 flex-row items-center gap-1 px-1">
        <IconButton icon="close" label="Close" color="on-brand" onPress={navigateBack} />
        <Text variant="title" color="on-brand" role="heading" className="flex-1">
          {title}
        </Text>
        {actions}
      </View>
      <View className="flex-row px-1">
        {STEPS.map((step) => (
          <StepButton key={step} step={step} wizard={wizard} />
        ))}
      </View>
    </View>
  )
}
