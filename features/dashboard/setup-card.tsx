import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { EmptyState } from '@/components/data/empty-state'
import { IconTile } from '@/components/data/icon-tile'
import { Badge } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import type { IconName } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { usePermissions } from '@/lib/session/member-context'

interface StepProps {
  icon: IconName
  title: string
  description: string
  isDone?: boolean
}

function Step({ icon, title, description, isDone = false }: StepProps) {
  return (
    <View accessible className="flex-row items-center gap-3 py-1">
      <IconTile icon={isDone ? 'checkmark' : icon} tone={isDone ? 'success' : 'neutral'} />
      <View className="flex-1">
        <Text weight="medium">{title}</Text>
        <Text variant="caption" color="muted">
          {isDone ? 'Done' : description}
        </Text>
      </View>
    </View>
  )
}

interface SetupCardProps {
  hasFacility: boolean
  hasPeriod: boolean
}

/** For a company that still lacks a facility or a period. The empty dashboard is the last step. */
export function SetupCard({ hasFacility, hasPeriod }: SetupCardProps): ReactElement {
  const { isAdmin } = usePermissions()
  if (!isAdmin) {
    return (
      <EmptyState
        icon="leaf-outline"
        title="Your company isn’t set up yet"
        message={`Ask your company admin to add ${hasFacility ? 'a reporting period' : 'a facility'}. Your emissions will show here after that.`}
      />
    )
  }

  const stepLabel = `Step ${hasFacility || hasPeriod ? 2 : 1} of 3`
  return (
    <Card title="Set up your company" accessory={<Badge tone="primary" label={stepLabel} />}>
      <Step
        icon="business-outline"
        title="Your first facility"
        description="An office, plant, warehouse or store"
        isDone={hasFacility}
      />
      <Step
        icon="calendar-outline"
        title="A reporting period"
        description="Its year and its standard"
        isDone={hasPeriod}
      />
      <Step
        icon="flash-outline"
        title="Your first entry"
        description="An electricity bill or a fuel receipt"
      />
      <Button
        icon="add"
        label={hasFacility ? 'Add a period' : 'Add a facility'}
        className="mt-1"
        onPress={() => router.push(hasFacility ? '/periods/new' : '/facilities/new')}
      />
    </Card>
  )
}
