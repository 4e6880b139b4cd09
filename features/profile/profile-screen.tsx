import { useQuery } from '@tanstack/react-query'
import Constants from 'expo-constants'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Avatar, IconTile } from '@/components/data/icon-tile'
import { DetailRow, ListRow } from '@/components/data/list-row'
import { StackScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Section } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { RowGroup } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { useSignOut } from '@/features/auth/use-sign-out'
import { describePermissions } from '@/features/members/permission-text'
import { useTRPC } from '@/lib/api/trpc'
import { useMember } from '@/lib/session/member-context'

function AccountCard(): ReactElement {
  const { fullName, email, companyName, permissions } = useMember().user
  return (
    <RowGroup>
      <View className="items-center px-4 pb-4 pt-5">
        <Avatar fullName={fullName} isLarge />
        <Text variant="title" className="mt-3 max-w-full text-center">
          {fullName}
        </Text>
        <Text variant="small" color="muted" className="max-w-full text-center">
          {email}
        </Text>
      </View>
      <DetailRow label="Company" value={companyName ?? ''} />
      <DetailRow
        label="Access"
        value={permissions.isAdmin ? 'Admin' : describePermissions(permissions)}
      />
    </RowGroup>
  )
}

export function ProfileScreen(): ReactElement {
  const signOut = useSignOut()
  const deletionRequest = useQuery(useTRPC().deletionRequest.getCurrent.queryOptions()).data
  const version = Constants.expoConfig?.version

  return (
    <StackScreen title="Profile">
      <ScrollContent>
        <AccountCard />
        <Section title="Security and privacy">
          <RowGroup>
            <ListRow
              leading={<IconTile icon="key-outline" />}
              title="Change password"
              subtitle="Signs you out on other devices"
              hasChevron
              onPress={() => router.push('/profile/password')}
            />
            <ListRow
              leading={<IconTile icon="shield-checkmark-outline" />}
              title={deletionRequest ? 'Data deletion' : 'Request data deletion'}
              subtitle={deletionRequest ? 'Request received' : 'What is erased and what is kept'}
              subtitleColor={deletionRequest ? 'warning' : 'muted'}
              hasChevron
              onPress={() => router.push('/profile/data-deletion')}
            />
          </RowGroup>
        </Section>
        <Section title="About">
          <RowGroup>
            <ListRow
              leading={<IconTile icon="book-outline" />}
              title="Data sources"
              subtitle="Who publishes the emission factors"
              hasChevron
              onPress={() => router.push('/profile/data-sources')}
            />
          </RowGroup>
        </Section>
        <Button variant="secondary" icon="log-out-outline" label="Sign out" onPress={signOut} />
        {version ? (
          <Text variant="caption" color="muted" className="text-center">
            {`Scopebook ${version}`}
          </Text>
        ) : null}
      </ScrollContent>
    </StackScreen>
  )
}
