import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Avatar, IconTile } from '@/components/data/icon-tile'
import { ListRow } from '@/components/data/list-row'
import { TabScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Section } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { RowGroup } from '@/components/ui/card'
import { useSignOut } from '@/features/auth/use-sign-out'
import { useMember } from '@/lib/session/member-context'
import { MENU_SECTIONS } from './menu-sections'

export function MoreScreen(): ReactElement {
  const { user } = useMember()
  const signOut = useSignOut()
  const sections = MENU_SECTIONS.map(({ title, items }) => ({
    title,
    items: items.filter(({ permission }) => user.permissions[permission]),
  })).filter(({ items }) => items.length > 0)

  return (
    <TabScreen title="More">
      <ScrollContent>
        <RowGroup>
          <ListRow
            leading={<Avatar fullName={user.fullName} />}
            title={user.fullName}
            subtitle={`Profile · ${user.companyName}`}
            hasChevron
            onPress={() => router.push('/profile')}
          />
        </RowGroup>
        {sections.map(({ title, items }) => (
          <Section key={title} title={title}>
            <RowGroup>
              {items.map(({ title, subtitle, icon, path }) => (
                <ListRow
                  key={path}
                  leading={<IconTile icon={icon} />}
                  title={title}
                  subtitle={subtitle}
                  hasChevron
                  onPress={() => router.push(path)}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
        <Button variant="secondary" icon="log-out-outline" label="Sign out" onPress={signOut} />
      </ScrollContent>
    </TabScreen>
  )
}
