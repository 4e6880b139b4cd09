import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Text } from '@/components/ui/text'
import { useFormat } from '@/lib/format/use-format'
import { listChanges, type AuditEvent } from './change-text'
import { describeAction, describeAuthor, describeSubject } from './event-text'

/** What happened, what changed, and who did it when. */
export function EventDetails({
  event,
  showsSubject,
}: {
  event: AuditEvent
  showsSubject: boolean
}): ReactElement {
  const format = useFormat()
  const changes = listChanges(event, format)
  return (
    <View accessible className="flex-1 gap-0.5">
      <Text weight="medium">{describeAction(event)}</Text>
      {showsSubject && <Text variant="small">{describeSubject(event, format)}</Text>}
      {changes.length > 0 && (
        <View className="my-1 gap-0.5 rounded-lg bg-surface px-2.5 py-2">
          {changes.map((change) => (
            <Text key={change} variant="caption">
              {change}
            </Text>
          ))}
        </View>
      )}
      <Text variant="caption" color="muted">
        {describeAuthor(event)}
      </Text>
    </View>
  )
}
