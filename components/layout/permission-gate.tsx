import type { Permission } from '@scopebook/emissions'
import type { PropsWithChildren, ReactNode } from 'react'
import { usePermissions } from '@/lib/session/member-context'
import { EmptyState } from '../data/empty-state'
import { StackScreen } from './screen'
import { ScrollContent } from './scroll-content'

/** Wraps a stack screen that a link, or a change of permissions, could show to the wrong member. */
export function PermissionGate({
  permission,
  title,
  children,
}: PropsWithChildren<{ permission: Permission; title: string }>): ReactNode {
  if (usePermissions()[permission]) return children
  return (
    <StackScreen title={title}>
      <ScrollContent>
        <EmptyState
          icon="lock-closed-outline"
          tone="neutral"
          title="You don’t have access to this"
          message="Your company admin can grant it."
        />
      </ScrollContent>
    </StackScreen>
  )
}
