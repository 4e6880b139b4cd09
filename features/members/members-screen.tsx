import type { Permission } from '@scopebook/emissions'
import { useState, type PropsWithChildren, type ReactElement } from 'react'
import { OfflineBanner } from '@/components/data/offline-banner'
import { QueryContent } from '@/components/data/query-content'
import { PermissionGate } from '@/components/layout/permission-gate'
import { navigateBack, StackScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { useConfirm } from '@/components/ui/confirm'
import { Notice } from '@/components/ui/notice'
import { useToast } from '@/components/ui/toast'
import { getErrorCodeMessage, getErrorMessage } from '@/lib/api/error-messages'
import { useAdapters } from '@/lib/device/adapters'
import { useMember } from '@/lib/session/member-context'
import { useSessionStore } from '@/lib/session/session-context'
import { MemberList } from './member-list'
import { PermissionsSheet } from './permissions-sheet'
import { useMembers, useUpdateMember, type CompanyMember } from './use-members'

const TITLE = 'Members'

function isLastAdmin({ userId }: CompanyMember, members: CompanyMember[]): boolean {
  return !members.some(
    (other) => other.userId !== userId && other.isAdmin && other.status === 'active',
  )
}

/** `children` are notices, shown above the list. */
function MemberEditor({
  members,
  children,
}: PropsWithChildren<{ members: CompanyMember[] }>): ReactElement {
  const { user } = useMember()
  const { playSuccessHaptic } = useAdapters()
  const session = useSessionStore()
  const confirm = useConfirm()
  const toast = useToast()
  const updateMember = useUpdateMember()
  const [selectedId, setSelectedId] = useState<string>()
  const [failure, setFailure] = useState<{ member: CompanyMember; message: string }>()
  const selected = members.find(({ userId }) => userId === selectedId)

  async function stepDown(): Promise<void> {
    setSelectedId(undefined)
    const isConfirmed = await confirm({
      title: 'Give up your admin role?',
      message: 'You keep View, Edit, Delete and Export. Only another admin can make you one again.',
      confirmLabel: 'Give up the role',
      isDestructive: true,
    })
    if (!isConfirmed) return
    await updateMember({ userId: user.id, isAdmin: false })
    navigateBack()
    toast.showSuccess('You’re no longer an admin')
    await session.reloadUser()
  }

  async function changePermission(
    member: CompanyMember,
    permission: Permission,
    isGranted: boolean,
  ): Promise<void> {
    setFailure(undefined)
    const isSteppingDown = member.userId === user.id && permission === 'isAdmin' && !isGranted
    if (isSteppingDown && isLastAdmin(member, members)) {
      return setFailure({ member, message: getErrorCodeMessage('LAST_ADMIN') })
    }
    try {
      if (isSteppingDown) return await stepDown()
      await updateMember({ userId: member.userId, [permission]: isGranted })
      playSuccessHaptic()
    } catch (error) {
      setFailure({ member, message: getErrorMessage(error) })
    }
  }

  const isFailureInSheet = failure !== undefined && failure.member.userId === selected?.userId

  function closeSheet(): void {
    if (isFailureInSheet) setFailure(undefined)
    setSelectedId(undefined)
  }

  return (
    <>
      <MemberList members={members} onSelect={setSelectedId}>
        {children}
        {failure && !isFailureInSheet && (
          <Notice
            tone="danger"
            title={`Nothing changed for ${failure.member.fullName}.`}
            message={failure.message}
          />
        )}
      </MemberList>
      {selected && (
        <PermissionsSheet
          member={selected}
          errorMessage={isFailureInSheet ? failure.message : undefined}
          onChange={(permission, isGranted) => changePermission(selected, permission, isGranted)}
          onClose={closeSheet}
        />
      )}
    </>
  )
}

function Members(): ReactElement {
  const query = useMembers()
  return (
    <StackScreen title={TITLE}>
      {query.data ? (
        <MemberEditor members={query.data}>
          <OfflineBanner query={query} />
        </MemberEditor>
      ) : (
        <ScrollContent>
          <QueryContent query={query}>{() => null}</QueryContent>
        </ScrollContent>
      )}
    </StackScreen>
  )
}

export function MembersScreen(): ReactElement {
  return (
    <PermissionGate permission="isAdmin" title={TITLE}>
      <Members />
    </PermissionGate>
  )
}
