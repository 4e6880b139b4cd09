import { getMajorityYear } from '@scopebook/emissions'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { ListRow } from '@/components/data/list-row'
import { Button } from '@/components/ui/button'
import { RowGroup } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { useFactorCatalogue } from '@/features/factors/factor-catalogue'
import { FactorRow } from '@/features/factors/factor-row'
import { useIsOnline } from '@/lib/api/connectivity'
import { useFormat } from '@/lib/format/use-format'
import type { ChoiceQuestion, Mapping } from './import-types'
import { toPrompt, type AnswerOption } from './question-options'
import { StepFrame, type StepProps } from './step-frame'

export function QuestionsStep({
  flow,
  step,
  questions,
}: StepProps & { questions: ChoiceQuestion[] }): ReactElement {
  const format = useFormat()
  const { sourcesById } = useFactorCatalogue()
  const isOnline = useIsOnline()
  const [answers, setAnswers] = useState<Mapping>(step.answers ?? {})
  const prompts = questions.map((question) =>
    toPrompt(question, getMajorityYear(step.period), format),
  )
  const openCount = prompts.filter(
    ({ options }) => !options.some(({ isChosen }) => isChosen(answers)),
  ).length

  function renderOption(option: AnswerOption, index: number): ReactElement {
    const choice = { isChecked: option.isChosen(answers), onPress: () => setAnswers(option.choose) }
    return 'match' in option ? (
      <FactorRow
        key={index}
        {...choice}
        match={option.match}
        sourcesById={sourcesById}
        gwpSetId={step.period.gwpSetId}
        showsCategory
      />
    ) : (
      <ListRow key={index} {...choice} title={option.title} subtitle={option.subtitle} />
    )
  }

  return (
    <StepFrame
      flow={flow}
      step={step}
      title={prompts.length === 1 ? 'One question' : 'A few questions'}
      action={
        <Button
          label={prompts.length > 1 && openCount > 0 ? `${openCount} to answer` : 'Next'}
          isLoading={flow.isReading}
          isDisabled={openCount > 0 || !isOnline}
          onPress={() => flow.submitAnswers(answers)}
        />
      }
    >
      {prompts.map(({ key, title, detail, options }) => (
        <View key={key} role="radiogroup" aria-label={title} className="gap-3 pb-2">
          <View className="gap-0.5">
            <Text variant="section" role="heading">
              {title}
            </Text>
            <Text variant="small" color="muted">
              {detail}
            </Text>
          </View>
          <RowGroup>{options.map(renderOption)}</RowGroup>
        </View>
      ))}
    </StepFrame>
  )
}
