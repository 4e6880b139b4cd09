import type { FactorSource } from '@scopebook/emissions'
import type { ReactElement } from 'react'
import { Linking, View } from 'react-native'
import { ListRow } from '@/components/data/list-row'
import { StackScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Section } from '@/components/layout/section'
import { RowGroup } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useToast } from '@/components/ui/toast'
import { listGwpSets, useFactorCatalogue } from '@/features/factors/factor-catalogue'
import { useFormat } from '@/lib/format/use-format'

function listDistinct(sources: FactorSource[], key: keyof FactorSource): string[] {
  return [...new Set(sources.map((source) => source[key]))]
}

function PublisherSources({ sources }: { sources: FactorSource[] }): ReactElement {
  const toast = useToast()
  return (
    <RowGroup>
      {sources.map(({ id, title, url }) => (
        <ListRow
          key={id}
          title={title}
          trailing={<Icon name="open-outline" size={18} color="primary" />}
          onPress={() => Linking.openURL(url).catch(toast.showError)}
        />
      ))}
      <View className="gap-1 px-4 py-3">
        {listDistinct(sources, 'attribution').map((attribution) => (
          <Text key={attribution} variant="caption" color="muted">
            {attribution}
          </Text>
        ))}
      </View>
    </RowGroup>
  )
}

export function DataSourcesScreen(): ReactElement {
  const format = useFormat()
  const sources = [...useFactorCatalogue().sourcesById.values()]

  return (
    <StackScreen title="Data sources">
      <ScrollContent>
        <Text variant="small" color="muted">
          The factor library is built from these publications. Their publishers don’t endorse
          Scopebook. Every entry and report names the factors it used.
        </Text>
        {listDistinct(sources, 'publisher').map((publisher) => {
          const publisherSources = sources.filter((source) => source.publisher === publisher)
          const licences = listDistinct(publisherSources, 'licence').join(', ')
          return (
            <Section key={publisher} title={publisher} detail={licences}>
              <PublisherSources sources={publisherSources} />
            </Section>
          )
        })}
        <Section title="Global warming potentials" detail="100 years">
          <RowGroup>
            {listGwpSets().map(({ id, label, ch4, n2o }) => (
              <ListRow
                key={id}
                title={label}
                subtitle={`CH₄ ${format.formatExact(ch4)} · N₂O ${format.formatExact(n2o)}`}
              />
            ))}
          </RowGroup>
        </Section>
      </ScrollContent>
    </StackScreen>
  )
}
