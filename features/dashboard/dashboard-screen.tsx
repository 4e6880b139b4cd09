import type { ReactElement } from 'react'
import { TabScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { ChipRow } from '@/components/ui/chip'
import { PeriodChip } from '@/features/periods/period-chip'
import { useMember } from '@/lib/session/member-context'

export function DashboardScreen(): ReactElement {
  return (
    <TabScreen title={useMember().user.companyName ?? ''}>
      <ScrollContent isRefreshable>
        <ChipRow>
          <PeriodChip showsStandard />
        </ChipRow>
      </ScrollContent>
    </TabScreen>
  )
}
