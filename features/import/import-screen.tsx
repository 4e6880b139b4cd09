import type { ReactElement } from 'react'
import { useDiscardGuard } from '@/components/form/use-discard-guard'
import { PermissionGate } from '@/components/layout/permission-gate'
import { ColumnsStep } from './columns-step'
import { QuestionsStep } from './questions-step'
import { ReviewStep } from './review-step'
import { IMPORT_TITLE, StartStep } from './start-step'
import { useImportFlow } from './use-import-flow'

function CurrentStep() {
  const flow = useImportFlow()
  const { step } = flow
  useDiscardGuard(step !== undefined)
  if (!step) return <StartStep flow={flow} />

  // The key gives each preview its own answers and scroll position.
  const { id, questions } = step.preview
  const columnsQuestion = questions.find((question) => question.type === 'columns')
  const choiceQuestions = questions.filter((question) => question.type !== 'columns')
  if (columnsQuestion) {
    return <ColumnsStep key={id} flow={flow} step={step} sheets={columnsQuestion.sheets} />
  }
  if (choiceQuestions.length > 0) {
    return <QuestionsStep key={id} flow={flow} step={step} questions={choiceQuestions} />
  }
  return <ReviewStep key={id} flow={flow} step={step} />
}

export function ImportScreen(): ReactElement {
  return (
    <PermissionGate permission="canEdit" title={IMPORT_TITLE}>
      <CurrentStep />
    </PermissionGate>
  )
}
