import { Tabs } from 'expo-router/js-tabs'
import type { ReactElement } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon, type IconName } from '@/components/ui/icon'
import { useAwaitingReviewCount } from '@/features/reports/use-reports'
import { useColors } from '@/lib/theme/theme'
import { FONT_FAMILIES } from '@/lib/theme/tokens'

const TAB_BAR_HEIGHT = 58

function createTabOptions(title: string, icon: IconName, selectedIcon: IconName) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }: { focused: boolean }) => (
      <Icon name={focused ? selectedIcon : icon} size={23} color={focused ? 'primary' : 'muted'} />
    ),
  }
}

export function TabsLayout(): ReactElement {
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const reviewCount = useAwaitingReviewCount()
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: FONT_FAMILIES.semibold,
          fontWeight: 'normal',
          fontSize: 10.5,
          lineHeight: 15,
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.card,
          borderTopColor: colors.border,
        },
      }}
    >
      <Tabs.Screen
        name="index"
        options={createTabOptions('Dashboard', 'stats-chart-outline', 'stats-chart')}
      />
      <Tabs.Screen name="entries" options={createTabOptions('Entries', 'list-outline', 'list')} />
      <Tabs.Screen
        name="facilities"
        options={createTabOptions('Facilities', 'business-outline', 'business')}
      />
      <Tabs.Screen
        name="reports"
        options={{
          ...createTabOptions('Reports', 'document-text-outline', 'document-text'),
          ...(reviewCount > 0 && {
            tabBarBadge: reviewCount,
            tabBarAccessibilityLabel: `Reports, ${reviewCount} awaiting your review`,
          }),
          tabBarBadgeStyle: {
            backgroundColor: colors.warning,
            color: colors.card,
            fontFamily: FONT_FAMILIES.semibold,
            fontSize: 11,
          },
        }}
      />
      <Tabs.Screen name="more" options={createTabOptions('More', 'grid-outline', 'grid')} />
    </Tabs>
  )
}
