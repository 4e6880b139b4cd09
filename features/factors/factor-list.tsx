import type { FactorMatch } from '@scopebook/emissions'
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react'
import { SectionList, View, type SectionListProps } from 'react-native'
import { PAGE_STYLE } from '@/components/layout/scroll-content'
import { SectionLabel } from '@/components/layout/section'
import { RowGroupItem } from '@/components/ui/card'

/** In screens. A short window keeps each keystroke of a search cheap to render. */
const RENDER_WINDOW_SIZE = 5

export interface FactorSection {
  title: string
  data: FactorMatch[]
  /** Shown above the title, even if the section is empty. */
  introduction?: ReactNode
}

interface FactorListProps extends Pick<
  SectionListProps<FactorMatch>,
  'ListFooterComponent' | 'contentContainerStyle' | 'refreshControl'
> {
  sections: FactorSection[]
  /** The list returns to its top, where the best match is, whenever this value changes. */
  searchKey: unknown
  renderMatch: (match: FactorMatch) => ReactElement
}

export function FactorList({
  searchKey,
  renderMatch,
  ...listProps
}: FactorListProps): ReactElement {
  const listRef = useRef<SectionList<FactorMatch, FactorSection>>(null)
  useEffect(() => {
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false })
  }, [searchKey])

  return (
    <SectionList<FactorMatch, FactorSection>
      ref={listRef}
      keyExtractor={({ factor }) => factor.id}
      contentContainerStyle={PAGE_STYLE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      windowSize={RENDER_WINDOW_SIZE}
      renderSectionHeader={({ section }) => (
        <>
          {section.introduction}
          {section.data.length > 0 && <SectionLabel title={section.title} />}
        </>
      )}
      renderSectionFooter={({ section }) =>
        section.data.length > 0 ? <View className="h-4" /> : null
      }
      renderItem={({ item, index, section }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === section.data.length - 1}>
          {renderMatch(item)}
        </RowGroupItem>
      )}
      {...listProps}
    />
  )
}
