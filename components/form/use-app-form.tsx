import { createFormHook, createFormHookContexts, useStore } from '@tanstack/react-form'
import type { ReactElement } from 'react'
import { Button, type ButtonProps } from '../ui/button'
import { DateField, SelectField, type SelectFieldProps } from '../ui/select-field'
import { TextField, type FieldFrameProps, type TextFieldProps } from '../ui/text-field'

const { fieldContext, formContext, useFieldContext, useFormContext } = createFormHookContexts()

function useFieldBinding<Value>() {
  const field = useFieldContext<Value>()
  const value = useStore(field.store, (state) => state.value)
  const error: string | undefined = useStore(field.store, (state) => state.meta.errors[0])
  return { value, error, onChange: (next: Value) => field.handleChange(next) }
}

function BoundTextField(props: TextFieldProps): ReactElement {
  const { value, error, onChange } = useFieldBinding<string>()
  return <TextField value={value} onChangeText={onChange} {...props} error={error ?? props.error} />
}

function BoundSelectField<Value>(
  props: Omit<SelectFieldProps<Value>, 'value' | 'onChange'>,
): ReactElement {
  const binding = useFieldBinding<Value>()
  return <SelectField {...props} {...binding} error={binding.error ?? props.error} />
}

function BoundDateField(props: FieldFrameProps): ReactElement {
  const binding = useFieldBinding<string>()
  return <DateField {...props} {...binding} error={binding.error ?? props.error} />
}

function SubmitButton(props: Omit<ButtonProps, 'onPress' | 'isLoading'>): ReactElement {
  const form = useFormContext()
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting)
  return <Button {...props} isLoading={isSubmitting} onPress={() => form.handleSubmit()} />
}

/**
 * Pass `validationLogic: revalidateLogic()` and give fields `onDynamic` validators that return the
 * message: errors then appear on submit, and clear as the user corrects them.
 */
export const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: {
    TextField: BoundTextField,
    SelectField: BoundSelectField,
    DateField: BoundDateField,
  },
  formComponents: { SubmitButton },
})
