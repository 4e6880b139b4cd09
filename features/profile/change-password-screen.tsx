import { LIMITS } from '@scopebook/emissions'
import { revalidateLogic, useStore } from '@tanstack/react-form'
import { useMutation } from '@tanstack/react-query'
import { useRef, type ReactElement } from 'react'
import type { TextInput } from 'react-native'
import { OfflineWriteNotice } from '@/components/data/offline-banner'
import { useAppForm } from '@/components/form/use-app-form'
import { useDiscardGuard } from '@/components/form/use-discard-guard'
import { navigateBack, StackScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useToast } from '@/components/ui/toast'
import { useIsOnline } from '@/lib/api/connectivity'
import { getErrorMessage } from '@/lib/api/error-messages'
import { getErrorData } from '@/lib/api/errors'
import { useTRPC } from '@/lib/api/trpc'

const EMPTY_VALUES = { currentPassword: '', newPassword: '', repeatedPassword: '' }
type PasswordValues = typeof EMPTY_VALUES

const PASSWORD_PROPS = {
  secureTextEntry: true,
  maxLength: LIMITS.maxPasswordLength,
  autoCapitalize: 'none',
  autoCorrect: false,
} as const
const NEXT_KEY_PROPS = { returnKeyType: 'next', submitBehavior: 'submit' } as const

function validateNewPassword({ currentPassword, newPassword }: PasswordValues): string | undefined {
  if (newPassword.length < LIMITS.minPasswordLength) {
    return `Use at least ${LIMITS.minPasswordLength} characters.`
  }
  return newPassword === currentPassword
    ? 'Choose a password that differs from your current one.'
    : undefined
}

function validatePasswords({ value }: { value: PasswordValues }) {
  const fields = {
    currentPassword: value.currentPassword ? undefined : 'Enter your current password.',
    newPassword: validateNewPassword(value),
    repeatedPassword:
      value.repeatedPassword === value.newPassword ? undefined : 'The two passwords don’t match.',
  }
  return Object.values(fields).some(Boolean) ? { fields } : undefined
}

export function ChangePasswordScreen(): ReactElement {
  const toast = useToast()
  const isOnline = useIsOnline()
  const newPasswordRef = useRef<TextInput>(null)
  const repeatedPasswordRef = useRef<TextInput>(null)
  // `gcTime: 0` keeps the passwords out of the mutation cache once the screen has closed.
  const change = useMutation(
    useTRPC().user.changePassword.mutationOptions({ gcTime: 0, onSuccess: () => closeForm() }),
  )

  const form = useAppForm({
    defaultValues: EMPTY_VALUES,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: validatePasswords },
    onSubmit: ({ value: { currentPassword, newPassword } }) =>
      Promise.allSettled([change.mutateAsync({ currentPassword, newPassword })]),
  })
  const allowLeaving = useDiscardGuard(!useStore(form.store, (state) => state.isDefaultValue))

  function closeForm(): void {
    toast.showSuccess('Password changed')
    allowLeaving()
    navigateBack()
  }

  const errorMessage = change.error ? getErrorMessage(change.error) : undefined
  const isWrongPassword = getErrorData(change.error)?.errorCode === 'WRONG_PASSWORD'

  return (
    <form.AppForm>
      <StackScreen
        title="Change password"
        footer={
          <form.SubmitButton label="Save password" isDisabled={!isOnline} className="flex-1" />
        }
      >
        <ScrollContent>
          <OfflineWriteNotice action="change your password" />
          {errorMessage && !isWrongPassword ? (
            <Notice tone="danger" message={errorMessage} />
          ) : null}
          <Text variant="small" color="muted">
            You stay signed in on this phone, and are signed out everywhere else.
          </Text>
          <form.AppField
            name="currentPassword"
            listeners={{ onChange: () => change.isError && change.reset() }}
          >
            {(field) => (
              <field.TextField
                {...PASSWORD_PROPS}
                {...NEXT_KEY_PROPS}
                label="Current password"
                autoComplete="current-password"
                hint="Forgotten it? Your Scopebook provider can reset it."
                error={isWrongPassword ? errorMessage : undefined}
                onSubmitEditing={() => newPasswordRef.current?.focus()}
              />
            )}
          </form.AppField>
          <form.AppField name="newPassword">
            {(field) => (
              <field.TextField
                {...PASSWORD_PROPS}
                {...NEXT_KEY_PROPS}
                ref={newPasswordRef}
                label="New password"
                autoComplete="new-password"
                hint={`At least ${LIMITS.minPasswordLength} characters. A few unrelated words work well.`}
                onSubmitEditing={() => repeatedPasswordRef.current?.focus()}
              />
            )}
          </form.AppField>
          <form.AppField name="repeatedPassword">
            {(field) => (
              <field.TextField
                {...PASSWORD_PROPS}
                ref={repeatedPasswordRef}
                label="Repeat new password"
                autoComplete="new-password"
                returnKeyType="done"
                onSubmitEditing={() => form.handleSubmit()}
              />
            )}
          </form.AppField>
        </ScrollContent>
      </StackScreen>
    </form.AppForm>
  )
}
