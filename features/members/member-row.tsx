import type { ReactElement } from 'react'
import { Avatar } from '@/components/data/icon-tile'
import { ListRow } from '@/components/data/list-row'
import { Badge } from '@/components/ui/badge'
import { useMember } from '@/lib/session/member-context'
import { describePermissions } from './permission-text'
import type { CompanyMember } from './use-members'

function MemberBadge({ member }: { member: CompanyMember }): ReactElement | null {
  if (member.status === 'disabled') return <Badge label="Disabled" />
  return member.isAdmin ? <Badge label="Admin" tone="primary" /> : null
}

export function MemberRow({
  member,
  onPress,
}: {
  member: CompanyMember
  onPress: () => void
}): ReactElement {
  const isCurrentUser = useMember().user.id === member.userId
  return (
    <ListRow
      leading={<Avatar fullName={member.fullName} />}
      title={isCurrentUser ? `${member.fullName} (you)` : member.fullName}
      subtitle={describePermissions(member)}
      trailing={<MemberBadge member={member} />}
      hasChevron
      onPress={onPress}
    />
  )
}
