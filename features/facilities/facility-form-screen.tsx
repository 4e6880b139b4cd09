import { useQuery } from '@tanstack/react-query'
import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { QueryContent } from '@/components/data/query-content'
import { PermissionGate } from '@/components/layout/permission-gate'
import { StackScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { useTRPC } from '@/lib/api/trpc'
import { FacilityForm } from './facility-form'

const NEW_TITLE = 'New facility'
const EDIT_TITLE = 'Edit facility'

export function NewFacilityScreen(): ReactElement {
  return (
    <PermissionGate permission="isAdmin" title={NEW_TITLE}>
      <FacilityForm title={NEW_TITLE} />
    </PermissionGate>
  )
}

export function EditFacilityScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = useQuery(useTRPC().facility.get.queryOptions({ id }, { refetchOnMount: 'always' }))
  // The form keeps its first values, so it waits for the refetch instead of using a cached copy.
  const facility = query.isFetchedAfterMount ? query.data : undefined
  return (
    <PermissionGate permission="isAdmin" title={EDIT_TITLE}>
      {facility ? (
        <FacilityForm title={EDIT_TITLE} facility={facility} />
      ) : (
        <StackScreen title={EDIT_TITLE}>
          <ScrollContent>
            <QueryContent query={{ ...query, data: facility }}>{() => null}</QueryContent>
          </ScrollContent>
        </StackScreen>
      )}
    </PermissionGate>
  )
}
