import {
  DISCLOSURE_DETAILS,
  listRequiredDisclosures,
  STANDARD_LABELS,
  type DisclosureKey,
  type Standard,
} from '@scopebook/emissions'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Badge } from '@/components/ui/badge'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'

interface DisclosureChecklistProps {
  standard: Standard
  missingKeys: DisclosureKey[]
}

export function DisclosureChecklist({
  standard,
  missingKeys,
}: DisclosureChecklistProps): ReactElement {
  const requiredKeys = listRequiredDisclosures(standard)
  const filledCount = requiredKeys.length - missingKeys.length
  const tone = missingKeys.length > 0 ? 'warning' : 'success'
  return (
    <Card
      title={`Required by ${STANDARD_LABELS[standard]}`}
      accessory={<Badge label={`${filledCount} of ${requiredKeys.length}`} tone={tone} />}
    >
      <View className="gap-1.5">
        {requiredKeys.map((key) => {
          const { label } = DISCLOSURE_DETAILS[key]
          const isMissing = missingKeys.includes(key)
          return (
            <View
              key={key}
              accessible
              aria-label={`${label}: ${isMissing ? 'missing' : 'filled in'}`}
              className="flex-row items-center gap-2"
            >
              <Icon
                name={isMissing ? 'ellipse-outline' : 'checkmark-circle'}
                size={18}
                color={isMissing ? 'warning' : 'primary'}
              />
              <Text variant="small" color={isMissing ? 'foreground' : 'muted'} className="flex-1">
                {label}
              </Text>
            </View>
          )
        })}
      </View>
      <Text variant="caption" color="muted">
        The PDF says “prepared in accordance with” only when all of these are filled in.
      </Text>
    </Card>
  )
}
