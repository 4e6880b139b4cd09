import { clsx } from 'clsx'
import type { ReactElement, ReactNode } from 'react'
import { PixelRatio, Pressable, View } from 'react-native'
import type { ColorName } from '@/lib/theme/tokens'
import { Icon } from '../ui/icon'
import { Text } from '../ui/text'

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 bg-card px-4 py-3'
/** At the default text size, and only where a press leads to the whole title. */
const MAX_TITLE_LINE_COUNT = 3

interface ListRowProps {
  title: string
  subtitle?: string
  titleColor?: ColorName
  subtitleColor?: ColorName
  leading?: ReactNode
  trailing?: ReactNode
  hasChevron?: boolean
  /** Makes the row one option of a radio group. */
  isChecked?: boolean
  onPress?: () => void
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  subtitleColor = 'muted',
  leading,
  trailing,
  hasChevron = false,
  isChecked,
  onPress,
}: ListRowProps): ReactElement {
  const opensDetails = onPress !== undefined && isChecked === undefined
  const maxTitleLineCount = Math.ceil(MAX_TITLE_LINE_COUNT * PixelRatio.getFontScale())
  const content = (
    <>
      {leading}
      {/* A wide `trailing` moves below the text instead of squeezing it. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1">
        <View className={clsx('shrink grow', hasChevron ? 'basis-20' : 'basis-28')}>
          <Text
            weight="medium"
            color={titleColor}
            numberOfLines={opensDetails ? maxTitleLineCount : undefined}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color={subtitleColor}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
      {isChecked === true && <Icon name="checkmark-circle" size={24} color="primary" />}
      {isChecked === false && <View className="m-0.5 h-5 w-5 rounded-full border border-muted" />}
      {hasChevron && <Icon name="chevron-forward" size={18} color="muted" />}
    </>
  )
  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>

  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      onPress={() => onPress()}
      className={`${ROW_CLASS_NAME} active:bg-surface`}
    >
      {content}
    </Pressable>
  )
}

interface DetailRowProps {
  label: string
  value: string
  onPress?: () => void
}

/** A label and its value on one line. */
export function DetailRow({ label, value, onPress }: DetailRowProps): ReactElement {
  const className = 'min-h-12 flex-row items-center gap-3 px-4 py-3'
  const content = (
    <>
      <Text variant="small" color="muted" className="max-w-[50%]">
        {label}
      </Text>
      <Text variant="small" className="flex-1 text-right">
        {value}
      </Text>
    </>
  )
  if (!onPress) return <View className={className}>{content}</View>

  return (
    <Pressable role="button" onPress={() => onPress()} className={`${className} active:bg-surface`}>
      {content}
      <Icon name="chevron-forward" size={18} color="muted" />
    </Pressable>
  )
}
