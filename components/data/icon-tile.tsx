import { CATEGORY_DETAILS, type Category, type FacilityType } from '@scopebook/emissions'
import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { getInitials } from '@/lib/format/text'
import { getScopeColorName, useColors } from '@/lib/theme/theme'
import { Icon, type IconName } from '../ui/icon'
import { Text } from '../ui/text'
import { TONE_COLORS, type Tone } from '../ui/tones'

const FACILITY_ICONS: Record<FacilityType, IconName> = {
  office: 'business-outline',
  plant: 'construct-outline',
  warehouse: 'cube-outline',
  store: 'storefront-outline',
  other: 'location-outline',
}

export function IconTile({
  icon,
  tone = 'neutral',
}: {
  icon: IconName
  tone?: Tone
}): ReactElement {
  const { color, surface } = TONE_COLORS[tone]
  return (
    <View
      className="h-10 w-10 items-center justify-center rounded-xl"
      style={{ backgroundColor: useColors()[surface] }}
    >
      <Icon name={icon} color={color} />
    </View>
  )
}

export function CategoryTile({ category }: { category: Category }): ReactElement {
  const { icon, scope } = CATEGORY_DETAILS[category]
  return <IconTile icon={icon} tone={getScopeColorName(scope)} />
}

export function FacilityTile({ type }: { type: FacilityType }): ReactElement {
  return <IconTile icon={FACILITY_ICONS[type]} />
}

export function Avatar({
  fullName,
  isLarge = false,
}: {
  fullName: string
  isLarge?: boolean
}): ReactElement {
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center rounded-full bg-primary-surface',
        isLarge ? 'h-[72px] w-[72px]' : 'h-10 w-10',
      )}
    >
      <Text
        variant={isLarge ? 'tabTitle' : 'small'}
        weight="semibold"
        color="primary"
        maxFontSizeMultiplier={1.2}
      >
        {getInitials(fullName)}
      </Text>
    </View>
  )
}
