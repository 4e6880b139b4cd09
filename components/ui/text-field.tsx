import { clsx } from 'clsx'
import {
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'
import { useColors } from '@/lib/theme/theme'
import { IconButton } from './button'
import { Icon } from './icon'
import { Text } from './text'

export interface FieldFrameProps {
  label: string
  error?: string
  hint?: string
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  error,
  hint,
  children,
}: PropsWithChildren<FieldFrameProps>): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="caption" weight="semibold" color="muted">
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  )
}

export function getControlClassName(state: { isInvalid: boolean; isFocused?: boolean }): string {
  const restingBorder = state.isFocused ? 'border-primary' : 'border-border'
  return clsx(
    'min-h-12 flex-row items-center gap-2 rounded-xl border bg-card px-3.5',
    state.isInvalid ? 'border-danger' : restingBorder,
  )
}

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>
  isInvalid?: boolean
  leading?: ReactNode
  trailing?: ReactNode
}

function Input({ isInvalid = false, leading, trailing, onFocus, onBlur, ...props }: InputProps) {
  const colors = useColors()
  const [isFocused, setIsFocused] = useState(false)
  return (
    <View className={getControlClassName({ isInvalid, isFocused })}>
      {leading}
      <TextInput
        placeholderTextColor={colors.muted}
        selectionColor={colors.primary}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={clsx(
          'min-w-0 flex-1 px-0 py-3 font-regular text-[15px] text-foreground outline-none',
          props.multiline && 'min-h-28',
        )}
        onFocus={(event) => {
          setIsFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setIsFocused(false)
          onBlur?.(event)
        }}
        {...props}
      />
      {trailing ? <View className="-mr-3">{trailing}</View> : null}
    </View>
  )
}

export type TextFieldProps = FieldFrameProps & InputProps

/** With `secureTextEntry` the field gains a button that reveals the text. */
export function TextField({
  label,
  error,
  hint,
  secureTextEntry,
  ...props
}: TextFieldProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false)
  const revealButton = (
    <IconButton
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      label={isRevealed ? 'Hide what you typed' : 'Show what you typed'}
      color="muted"
      onPress={() => setIsRevealed(!isRevealed)}
    />
  )
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Input
        aria-label={label}
        isInvalid={Boolean(error)}
        secureTextEntry={secureTextEntry && !isRevealed}
        trailing={secureTextEntry ? revealButton : null}
        {...props}
      />
    </FieldFrame>
  )
}

interface SearchFieldProps {
  label: string
  value: string
  onChangeText: (value: string) => void
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  return (
    <Input
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search-outline" color="muted" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="muted"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  )
}
