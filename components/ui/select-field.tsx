import { formatIsoDate } from '@scopebook/emissions'
import { clsx } from 'clsx'
import { useState, type ReactElement } from 'react'
import { Keyboard, Pressable, ScrollView } from 'react-native'
import { useAdapters } from '@/lib/device/adapters'
import { Icon, type IconName } from './icon'
import { PickerSheet, type PickerProps } from './picker-sheet'
import { Sheet } from './sheet'
import { Text } from './text'
import { FieldFrame, getControlClassName, type FieldFrameProps } from './text-field'

interface PickerButtonProps extends FieldFrameProps {
  valueLabel: string | undefined
  icon: IconName
  renderPicker: (onClose: () => void) => ReactElement
}

/** A field that opens a sheet of the caller's own. */
export function PickerButton({
  valueLabel,
  icon,
  renderPicker,
  ...frame
}: PickerButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <FieldFrame {...frame}>
      <Pressable
        role="button"
        aria-label={`${frame.label}: ${valueLabel ?? 'not chosen'}`}
        onPress={() => {
          Keyboard.dismiss()
          setIsOpen(true)
        }}
        className={clsx(
          getControlClassName({ isInvalid: Boolean(frame.error) }),
          'active:opacity-70',
        )}
      >
        <Text color={valueLabel ? 'foreground' : 'muted'} className="flex-1 py-3">
          {valueLabel ?? 'Choose'}
        </Text>
        <Icon name={icon} size={18} />
      </Pressable>
      {isOpen && renderPicker(() => setIsOpen(false))}
    </FieldFrame>
  )
}

export type SelectFieldProps<Value> = FieldFrameProps & PickerProps<Value>

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...frame
}: SelectFieldProps<Value>): ReactElement {
  return (
    <PickerButton
      {...frame}
      icon="chevron-down"
      valueLabel={options.find((option) => option.value === value)?.label}
      renderPicker={(onClose) => (
        <PickerSheet
          title={frame.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={onClose}
        />
      )}
    />
  )
}

interface DateFieldProps extends FieldFrameProps {
  /** An ISO date. */
  value: string
  onChange: (value: string) => void
}

export function DateField({ value, onChange, ...frame }: DateFieldProps): ReactElement {
  const { DatePicker } = useAdapters()
  return (
    <PickerButton
      {...frame}
      icon="calendar-outline"
      valueLabel={formatIsoDate(value)}
      renderPicker={(onClose) => (
        <Sheet title={frame.label} closeLabel="Done" onClose={onClose}>
          <ScrollView contentContainerClassName="px-4 pb-4">
            <DatePicker value={value} onChange={onChange} />
          </ScrollView>
        </Sheet>
      )}
    />
  )
}
