import type { FactorMatch } from '@scopebook/emissions'
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef, type ReactElement } from 'react'
import { View } from 'react-native'
import { PAGE_STYLE } from '@/components/layout/scroll-content'
import { SectionLabel } from '@/components/layout/section'
import { RowGroupItem } from '@/components/ui/card'

export interface FactorSection {
  title: string
  matches: FactorMatch[]
}

type Item =
  | { type: 'label'; key: string; title: string; isFirst: boolean }
  | { type: 'factor'; key: string; match: FactorMatch; isFirst: boolean; isLast: boolean }

function toItems(sections: FactorSection[]): Item[] {
  return sections
    .filter(({ matches }) => matches.length > 0)
    .flatMap(({ title, matches }, sectionIndex): Item[] => [
      { type: 'label', key: `label-${sectionIndex}`, title, isFirst: sectionIndex === 0 },
      ...matches.map((match, index): Item => ({
        type: 'factor',
        key: match.factor.id,
        match,
        isFirst: index === 0,
        isLast: index === matches.length - 1,
      })),
    ])
}

interface FactorListProps extends Pick<
  FlashListProps<Item>,
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
  | 'contentContainerStyle'
  | 'refreshControl'
> {
  sections: FactorSection[]
  /** The list returns to its top, where the best match is, whenever this value changes. */
  searchKey: unknown
  renderMatch: (match: FactorMatch) => ReactElement
}

/** A virtualised list of search results. Empty sections are omitted. */
export function FactorList({
  sections,
  searchKey,
  renderMatch,
  ...listProps
}: FactorListProps): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null)
  useEffect(() => listRef.current?.scrollToTop(), [searchKey])

  return (
    <FlashList
      ref={listRef}
      data={toItems(sections)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      contentContainerStyle={PAGE_STYLE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) =>
        item.type === 'label' ? (
          <View className={item.isFirst ? 'pt-0' : 'pt-4'}>
            <SectionLabel title={item.title} />
          </View>
        ) : (
          <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
            {renderMatch(item.match)}
          </RowGroupItem>
        )
      }
      {...listProps}
    />
  )
}
