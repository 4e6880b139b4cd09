import {
  calculateCo2ePerUnit,
  getRegionName,
  UNIT_DETAILS,
  type EmissionFactor,
  type FactorSource,
} from '@scopebook/emissions'
import { useMutation } from '@tanstack/react-query'
import { router, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Figure } from '@/components/data/figure'
import { DetailRow } from '@/components/data/list-row'
import { OfflineWriteNotice } from '@/components/data/offline-banner'
import { StackScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Section } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { Card, RowGroup } from '@/components/ui/card'
import { useConfirm } from '@/components/ui/confirm'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useToast } from '@/components/ui/toast'
import { useIsOnline } from '@/lib/api/connectivity'
import { useTRPC } from '@/lib/api/trpc'
import { useFormat } from '@/lib/format/use-format'
import { usePermissions } from '@/lib/session/member-context'
import { getGwpSet, type FactorCatalogue } from './factor-catalogue'
import { FactorHeading } from './factor-heading'
import { FactorLookup } from './factor-lookup'
import { FactorRow } from './factor-row'
import { describeGwpBasis, findSource, formatRateUnit, toPlainMatch } from './factor-text'
import { FactorValuesCard } from './factor-values-card'
import { useLibraryBasis } from './use-library-basis'

const RATE_DIGIT_COUNT = 6

function SourceRows({ factor, source }: { factor: EmissionFactor; source?: FactorSource }) {
  return (
    <RowGroup>
      <View className="gap-1 px-4 py-3">
        <Text weight="medium">{source?.title ?? factor.source}</Text>
        <Text variant="caption" color="muted" selectable>
          {source ? `${source.attribution}\n${source.url}` : 'Private to your company'}
        </Text>
      </View>
      {source && <DetailRow label="Publisher" value={source.publisher} />}
      {source && <DetailRow label="Licence" value={source.licence} />}
      <DetailRow label="Region" value={getRegionName(factor.region)} />
      <DetailRow label="Year" value={String(factor.year)} />
    </RowGroup>
  )
}

function AdminActions({ id }: { id: string }) {
  const isOnline = useIsOnline()
  const confirm = useConfirm()
  const toast = useToast()
  const archival = useMutation(
    useTRPC().factor.archive.mutationOptions({
      onSuccess: () => toast.showSuccess('Factor archived'),
      onError: toast.showError,
    }),
  )

  async function archiveFactor(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Archive this factor?',
      message: 'It will no longer appear in search. Entries that use it keep their figures.',
      confirmLabel: 'Archive factor',
      isDestructive: true,
    })
    if (isConfirmed) archival.mutate({ id })
  }

  return (
    <>
      <Button
        variant="dangerOutline"
        label="Archive"
        isDisabled={!isOnline}
        isLoading={archival.isPending}
        onPress={archiveFactor}
      />
      <Button
        label="Correct values"
        accessibilityLabel="Correct as a new version"
        className="flex-1"
        isDisabled={!isOnline}
        onPress={() => router.push({ pathname: '/factors/new', params: { replacesId: id } })}
      />
    </>
  )
}

function FactorDetail({
  factor,
  catalogue,
}: {
  factor: EmissionFactor
  catalogue: FactorCatalogue
}) {
  const { formatSignificant } = useFormat()
  const gwpSet = getGwpSet(useLibraryBasis().gwpSetId)
  const isCompanyFactor = factor.companyId !== null
  const isEditable = usePermissions().isAdmin && isCompanyFactor && !factor.archived
  const otherEditions = [...catalogue.factorsById.values()]
    .filter(({ id, seriesId }) => seriesId === factor.seriesId && id !== factor.id)
    .sort(
      (first, second) =>
        Number(first.archived) - Number(second.archived) || second.year - first.year,
    )

  return (
    <StackScreen
      title={isCompanyFactor ? 'Company factor' : 'Library factor'}
      footer={isEditable && <AdminActions id={factor.id} />}
    >
      <ScrollContent isRefreshable>
        {isEditable && <OfflineWriteNotice action="correct or archive this factor" />}
        {factor.archived && (
          <Notice
            icon="archive-outline"
            title="Archived."
            message="It’s hidden from search. Entries that use it keep their figures."
          />
        )}
        <Card>
          <FactorHeading factor={factor} />
          <Figure
            value={formatSignificant(calculateCo2ePerUnit(factor, gwpSet), RATE_DIGIT_COUNT)}
            unit={formatRateUnit(factor.activityUnit)}
          />
          <Text variant="caption" color="muted">
            {describeGwpBasis(factor, gwpSet)}
          </Text>
        </Card>
        <Section title={`Gases per ${UNIT_DETAILS[factor.activityUnit].symbol}`}>
          <FactorValuesCard factor={factor} gwpSet={gwpSet} />
        </Section>
        <Section title="Source">
          <SourceRows factor={factor} source={findSource(factor, catalogue.sourcesById)} />
        </Section>
        {otherEditions.length > 0 && (
          <Section title={isCompanyFactor ? 'Other versions' : 'Other editions'}>
            <RowGroup>
              {otherEditions.map((edition) => (
                <FactorRow
                  key={edition.id}
                  match={toPlainMatch(edition)}
                  sourcesById={catalogue.sourcesById}
                  gwpSetId={gwpSet.id}
                  onPress={() => router.setParams({ id: edition.id })}
                />
              ))}
            </RowGroup>
          </Section>
        )}
      </ScrollContent>
    </StackScreen>
  )
}

export function FactorDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  return (
    <FactorLookup id={id} title="Factor">
      {(factor, catalogue) => <FactorDetail key={id} factor={factor} catalogue={catalogue} />}
    </FactorLookup>
  )
}
