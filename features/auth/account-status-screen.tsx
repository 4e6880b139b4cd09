import { useState, type ReactElement } from 'react'
import { IconTile } from '@/components/data/icon-tile'
import { ListRow } from '@/components/data/list-row'
import { Button } from '@/components/ui/button'
import { RowGroup } from '@/components/ui/card'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { getErrorMessage } from '@/lib/api/error-messages'
import { useSessionState, useSessionStore } from '@/lib/session/session-context'
import { AuthFrame } from './auth-frame'
import { useSignOut } from './use-sign-out'

/** For a user without a company, and for a member without view permission. */
export function AccountStatusScreen(): ReactElement | null {
  const session = useSessionStore()
  const { user } = useSessionState()
  const signOut = useSignOut()
  const [isRefreshing, setIsRefreshing] = useState(false)
  const [result, setResult] = useState<{ tone: 'neutral' | 'danger'; message: string }>()
  if (!user) return null

  async function refreshStatus(): Promise<void> {
    setIsRefreshing(true)
    try {
      await session.reloadUser()
      setResult({ tone: 'neutral', message: 'Checked just now. Nothing has changed yet.' })
    } catch (error) {
      setResult({ tone: 'danger', message: getErrorMessage(error) })
    }
    setIsRefreshing(false)
  }

  return (
    <AuthFrame footnote="Your company admin can sort this out for you.">
      <Text variant="title" role="heading">
        Account status
      </Text>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="mail-outline" />}
          title={user.email}
          subtitle={user.fullName}
        />
        <ListRow
          leading={
            <IconTile
              icon={user.companyId ? 'lock-closed-outline' : 'unlink-outline'}
              tone="warning"
            />
          }
          title={
            user.companyId
              ? `You don’t have access to ${user.companyName} yet`
              : 'Your account is not linked to a company'
          }
          subtitle={`Refresh once ${user.companyId ? 'an admin has given you permission' : 'it has been linked'}.`}
        />
      </RowGroup>
      {result && <Notice {...result} />}
      <Button label="Refresh" icon="refresh" isLoading={isRefreshing} onPress={refreshStatus} />
      <Button label="Sign out" variant="secondary" onPress={signOut} />
    </AuthFrame>
  )
}
