import {
  CONSOLIDATION_APPROACH_DETAILS,
  DEFAULT_VERIFICATION_STATEMENT,
  DISCLOSURE_DETAILS,
  EMPTY_DISCLOSURES,
  type DisclosureKey,
} from '@scopebook/emissions'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StackScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Section } from '@/components/layout/section'
import { RowGroup } from '@/components/ui/card'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { LockNotice } from '@/features/periods/lock-notice'
import { useFormat } from '@/lib/format/use-format'
import { DISCLOSURE_GROUPS, findBasePeriod } from './disclosure-values'
import type { DisclosuresProps } from './disclosures-form'

/** For a locked period, and for members who are not admins. */
export function DisclosuresView({
  title,
  period,
  periods,
  disclosures,
}: DisclosuresProps): ReactElement {
  const { formatTonnes } = useFormat()
  const { missingDisclosures, responsibleName, carriedOverFromYear } = disclosures
  // Carried-over text is only a proposal until an admin saves it.
  const values = carriedOverFromYear === null ? disclosures.values : EMPTY_DISCLOSURES
  const { baseYear, consolidationApproach } = values
  const baseCo2eKg = findBasePeriod(periods, baseYear)?.totalCo2eKg ?? values.baseYearCo2eKg
  const texts: Record<DisclosureKey, string | null> = {
    ...values,
    responsibleUserId: values.responsibleUserId && responsibleName,
    consolidationApproach:
      consolidationApproach && CONSOLIDATION_APPROACH_DETAILS[consolidationApproach].label,
    baseYear: baseYear === null ? null : String(baseYear),
    baseYearCo2eKg: baseCo2eKg === null ? null : `${formatTonnes(baseCo2eKg)} tCO₂e`,
    verification: values.verification || DEFAULT_VERIFICATION_STATEMENT,
  }
  const groups = DISCLOSURE_GROUPS.map((group) => ({
    ...group,
    keys: group.keys.filter((key) => texts[key] || missingDisclosures.includes(key)),
  })).filter(({ keys }) => keys.length > 0)

  return (
    <StackScreen title={title}>
      <ScrollContent isRefreshable>
        {period.status === 'locked' ? (
          <LockNotice period={period} />
        ) : (
          <Notice message="Only an admin can change these details." />
        )}
        {groups.map((group) => (
          <Section key={group.title} title={group.title}>
            <RowGroup>
              {group.keys.map((key) => (
                <View key={key} accessible className="gap-0.5 px-4 py-3">
                  <Text variant="caption" color="muted">
                    {DISCLOSURE_DETAILS[key].label}
                  </Text>
                  <Text color={texts[key] ? 'foreground' : 'warning'}>
                    {texts[key] || 'Required, not filled in'}
                  </Text>
                </View>
              ))}
            </RowGroup>
          </Section>
        ))}
      </ScrollContent>
    </StackScreen>
  )
}
