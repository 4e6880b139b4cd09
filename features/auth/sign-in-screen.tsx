import { LIMITS } from '@scopebook/emissions'
import { revalidateLogic } from '@tanstack/react-form'
import { useRef, useState, type ReactElement } from 'react'
import type { TextInput } from 'react-native'
import { useAppForm } from '@/components/form/use-app-form'
import { Notice } from '@/components/ui/notice'
import { getErrorCodeMessage, getErrorMessage } from '@/lib/api/error-messages'
import { useSessionState, useSessionStore } from '@/lib/session/session-context'
import { AuthFrame } from './auth-frame'

const EMAIL_PATTERN = /^\S+@\S+\.\S+$/

export function SignInScreen(): ReactElement {
  const session = useSessionStore()
  const { endReason } = useSessionState()
  const passwordRef = useRef<TextInput>(null)
  const [errorMessage, setErrorMessage] = useState(endReason && getErrorCodeMessage(endReason))

  const form = useAppForm({
    defaultValues: { email: '', password: '' },
    validationLogic: revalidateLogic(),
    async onSubmit({ value }) {
      setErrorMessage(null)
      await session
        .signIn(value.email.trim(), value.password)
        .catch((error: unknown) => setErrorMessage(getErrorMessage(error)))
    },
  })

  return (
    <AuthFrame
      footnote={'Accounts come from your employer.\nAsk your company admin if you need one.'}
    >
      <form.AppField
        name="email"
        validators={{
          onDynamic: ({ value }) =>
            EMAIL_PATTERN.test(value.trim()) ? undefined : 'Enter your work e-mail address.',
        }}
      >
        {(field) => (
          <field.TextField
            label="Work e-mail"
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordRef.current?.focus()}
          />
        )}
      </form.AppField>
      <form.AppField
        name="password"
        validators={{ onDynamic: ({ value }) => (value ? undefined : 'Enter your password.') }}
      >
        {(field) => (
          <field.TextField
            ref={passwordRef}
            label="Password"
            secureTextEntry
            maxLength={LIMITS.maxPasswordLength}
            autoComplete="current-password"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <form.AppForm>
        <form.SubmitButton label="Sign in" />
      </form.AppForm>
    </AuthFrame>
  )
}
