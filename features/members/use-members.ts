import { applyPermissionChanges } from '@scopebook/emissions'
import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useTRPC } from '@/lib/api/trpc'
import type { Inputs, Schemas } from '@/lib/api/types'

export type CompanyMember = Schemas['Member']
type MemberUpdate = Inputs['member']['update']

function applyUpdate(member: CompanyMember, { userId, ...changes }: MemberUpdate): CompanyMember {
  return member.userId === userId
    ? { ...member, ...applyPermissionChanges(member, changes) }
    : member
}

/** Shows the updates that are still being saved, so that a switch moves at once. */
export function useMembers(): UseQueryResult<CompanyMember[], unknown> {
  const trpc = useTRPC()
  const pendingUpdates = useMutationState({
    filters: { mutationKey: trpc.member.update.mutationKey(), status: 'pending' },
    select: ({ state }) => state.variables as MemberUpdate,
  })
  return useQuery(
    trpc.member.list.queryOptions(undefined, {
      select: ({ items }) => items.map((member) => pendingUpdates.reduce(applyUpdate, member)),
    }),
  )
}

export function useUpdateMember(): (update: MemberUpdate) => Promise<CompanyMember> {
  const trpc = useTRPC()
  const queryClient = useQueryClient()

  function cacheMember(updated: CompanyMember): void {
    queryClient.setQueryData(
      trpc.member.list.queryKey(),
      (list) =>
        list && {
          items: list.items.map((item) => (item.userId === updated.userId ? updated : item)),
        },
    )
  }

  return useMutation(trpc.member.update.mutationOptions({ onSuccess: cacheMember })).mutateAsync
}
