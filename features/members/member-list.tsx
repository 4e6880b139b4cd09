import { toSearchText } from '@scopebook/emissions'
import { useState, type PropsWithChildren, type ReactElement } from 'react'
import { FlatList, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { EmptyState } from '@/components/data/empty-state'
import { IconTile } from '@/components/data/icon-tile'
import { ListRow } from '@/components/data/list-row'
import { PAGE_STYLE, QueryRefreshControl } from '@/components/layout/scroll-content'
import { SectionLabel } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { RowGroup, RowGroupItem } from '@/components/ui/card'
import { SearchField } from '@/components/ui/text-field'
import { formatCount } from '@/lib/format/text'
import { MemberRow } from './member-row'
import type { CompanyMember } from './use-members'

const MIN_MEMBER_COUNT_FOR_SEARCH = 10

interface MemberListProps extends PropsWithChildren {
  members: CompanyMember[]
  onSelect: (userId: string) => void
}

function NewAccountHint(): ReactElement {
  return (
    <View className="pt-4">
      <RowGroup>
        <ListRow
          leading={<IconTile icon="person-add-outline" />}
          title="Need to add someone?"
          subtitle="Send their name and work e-mail to your Scopebook provider, who creates and closes accounts. New members start with View."
        />
      </RowGroup>
    </View>
  )
}

/** `children` are notices, shown above the list. */
export function MemberList({ members, onSelect, children }: MemberListProps): ReactElement {
  const [search, setSearch] = useState('')
  const matches = members.filter(({ fullName, email }) =>
    toSearchText(`${fullName} ${email}`).includes(toSearchText(search)),
  )

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
      <FlatList
        data={matches}
        keyExtractor={({ userId }) => userId}
        contentContainerStyle={PAGE_STYLE}
        keyboardShouldPersistTaps="handled"
        refreshControl={<QueryRefreshControl />}
        ListHeaderComponent={
          <View className="gap-4">
            {children}
            {members.length >= MIN_MEMBER_COUNT_FOR_SEARCH && (
              <SearchField
                label="Search by name or e-mail"
                value={search}
                onChangeText={setSearch}
              />
            )}
            <SectionLabel title={formatCount(matches.length, 'member', 'members')} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            tone="neutral"
            title="No member matches"
            message="Check the spelling, or try part of the name."
          >
            <Button variant="secondary" label="Show all members" onPress={() => setSearch('')} />
          </EmptyState>
        }
        ListFooterComponent={NewAccountHint}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
            <MemberRow member={item} onPress={() => onSelect(item.userId)} />
          </RowGroupItem>
        )}
      />
    </KeyboardAvoidingView>
  )
}
