import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react'
import { Keyboard, ScrollView, View } from 'react-native'
import { useBackButton } from '@/lib/device/use-back-button'
import { useRequiredContext } from '@/lib/use-required-context'
import { Button } from './button'
import { SlideIn } from './slide-in'
import { Text } from './text'

interface Question {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

type Confirm = (question: Question) => Promise<boolean>

const ConfirmContext = createContext<Confirm | null>(null)

/** Returns a function that asks the user and resolves to true if they confirm. */
export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext, 'ConfirmProvider')
}

function Dialog({
  question,
  onAnswer,
}: {
  question: Question
  onAnswer: (answer: boolean) => void
}) {
  useBackButton(true, () => onAnswer(false))
  return (
    <View className="absolute inset-0 justify-center bg-overlay px-6 py-16">
      <SlideIn>
        <View
          role="alertdialog"
          aria-modal
          aria-label={question.title}
          className="shrink gap-2 rounded-3xl bg-card p-5"
        >
          <ScrollView contentContainerClassName="gap-2 pb-3">
            <Text variant="title" role="heading">
              {question.title}
            </Text>
            <Text color="muted">{question.message}</Text>
          </ScrollView>
          <Button
            variant={question.isDestructive ? 'danger' : 'primary'}
            label={question.confirmLabel}
            onPress={() => onAnswer(true)}
          />
          <Button
            variant="secondary"
            label={question.cancelLabel ?? 'Cancel'}
            onPress={() => onAnswer(false)}
          />
        </View>
      </SlideIn>
    </View>
  )
}

/** Draws over the app rather than in a modal, since iOS cannot present one while a sheet closes. */
export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [pending, setPending] = useState<{
    question: Question
    resolve: (answer: boolean) => void
  }>()
  const confirm = useCallback<Confirm>((question) => {
    Keyboard.dismiss()
    return new Promise((resolve) => setPending({ question, resolve }))
  }, [])

  function handleAnswer(answer: boolean): void {
    pending?.resolve(answer)
    setPending(undefined)
  }

  return (
    <ConfirmContext value={confirm}>
      <View className="flex-1" collapsable={false} aria-hidden={pending !== undefined}>
        {children}
      </View>
      {pending && <Dialog question={pending.question} onAnswer={handleAnswer} />}
    </ConfirmContext>
  )
}
