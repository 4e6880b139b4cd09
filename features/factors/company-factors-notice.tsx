import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Notice } from '@/components/ui/notice'
import { useCompanyFactors } from './factor-catalogue'

/** Says so if a list holds the bundled library only, since company factors would rank first. */
export function CompanyFactorsNotice(): ReactElement | null {
  const { data, isError, refetch } = useCompanyFactors()
  if (data || !isError) return null
  return (
    <View className="pb-4">
      <Notice
        tone="warning"
        message="Your company’s own factors couldn’t be loaded."
        action={{ label: 'Try again', onPress: refetch }}
      />
    </View>
  )
}
