import {
  CATEGORY_DETAILS,
  getScope,
  listCategories,
  SCOPE_DETAILS,
  SCOPES,
  type Scope,
} from '@scopebook/emissions'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { CategoryTile } from '@/components/data/icon-tile'
import { ListRow } from '@/components/data/list-row'
import { ScopeDot } from '@/components/data/scope-bar'
import { ScrollContent } from '@/components/layout/scroll-content'
import { RowGroup } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import type { Facility } from '@/lib/api/types'
import { applyCategory } from '../selection'
import type { Wizard } from '../use-wizard'
import { OptionTile } from './option-tile'
import { RecentEntryCards } from './recent-entry-cards'

interface ActivityStepProps {
  wizard: Wizard
  facility: Facility
  offersRepeat: boolean
}

export function ActivityStep({ wizard, facility, offersRepeat }: ActivityStepProps): ReactElement {
  const { values } = wizard
  const [shownScope, setShownScope] = useState<Scope>(
    values.category ? getScope(values.category) : 1,
  )

  return (
    <ScrollContent>
      <View className="gap-3">
        <Text variant="section" role="heading">
          What kind of activity?
        </Text>
        <View role="radiogroup" aria-label="Scope" className="flex-row gap-2">
          {SCOPES.map((scope) => {
            const { label, summary } = SCOPE_DETAILS[scope]
            return (
              <OptionTile
                key={scope}
                label={`${label}, ${summary}`}
                isChecked={scope === shownScope}
                className="p-2.5"
                onPress={() => setShownScope(scope)}
              >
                <View className="flex-row items-center gap-1.5">
                  <ScopeDot scope={scope} />
                  <Text variant="small" weight="semibold" className="shrink">
                    {label}
                  </Text>
                </View>
                <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
                  {summary}
                </Text>
              </OptionTile>
            )
          })}
        </View>
        <Text variant="small" color="muted">
          {SCOPE_DETAILS[shownScope].description}
        </Text>
        <RowGroup>
          {listCategories(shownScope).map((category) => (
            <ListRow
              key={category}
              title={CATEGORY_DETAILS[category].label}
              subtitle={CATEGORY_DETAILS[category].examples}
              leading={<CategoryTile category={category} />}
              isChecked={category === values.category}
              onPress={() => wizard.choose(applyCategory(values, category), 'factor')}
            />
          ))}
        </RowGroup>
      </View>
      {offersRepeat && <RecentEntryCards wizard={wizard} facilityId={facility.id} />}
    </ScrollContent>
  )
}
