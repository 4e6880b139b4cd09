import { getReportFileName } from '@scopebook/emissions'
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useLocalSearchParams } from 'expo-router'
import { useToast } from '@/components/ui/toast'
import { assertResponseOk } from '@/lib/api/errors'
import { FILE_TIMEOUT_MS } from '@/lib/api/transport'
import { useTRPC } from '@/lib/api/trpc'
import type { Schemas } from '@/lib/api/types'
import { useAdapters } from '@/lib/device/adapters'
import { useMember } from '@/lib/session/member-context'

export type Report = Schemas['Report']

/** Every version of every period's report, latest first. */
export function useReports(): UseQueryResult<Report[], unknown> {
  return useQuery(useTRPC().report.list.queryOptions({}, { select: ({ items }) => items }))
}

export function useAwaitingReviewCount(): number {
  return useReports().data?.filter(({ canReview }) => canReview).length ?? 0
}

/** The report that the route's `id` names. It starts from the list, so it opens offline too. */
export function useRouteReport(): UseQueryResult<Report, unknown> {
  const { id } = useLocalSearchParams<{ id: string }>()
  const listQuery = useReports()
  return useQuery(
    useTRPC().report.get.queryOptions(
      { id },
      {
        initialData: listQuery.data?.find((report) => report.id === id),
        initialDataUpdatedAt: listQuery.dataUpdatedAt,
        refetchOnMount: 'always',
      },
    ),
  )
}

/** Returns a function that caches a write's result, so that the old status is not shown again. */
export function useCacheReport(): (report: Report) => void {
  const trpc = useTRPC()
  const queryClient = useQueryClient()
  return (report) => queryClient.setQueryData(trpc.report.get.queryKey({ id: report.id }), report)
}

export function useGenerateReport(
  onGenerated: (report: Report) => void,
): UseMutationResult<Report, unknown, { periodId: string }> {
  const toast = useToast()
  const cacheReport = useCacheReport()
  return useMutation(
    useTRPC().report.generate.mutationOptions({
      onSuccess(report) {
        cacheReport(report)
        toast.showSuccess('Draft generated')
        onGenerated(report)
      },
      onError: toast.showError,
    }),
  )
}

/** Downloads the PDF and opens the share sheet, which also offers to save it. */
export function useSharePdf(): UseMutationResult<void, unknown, Report> {
  const { send } = useMember()
  const { files } = useAdapters()
  return useMutation({
    async mutationFn(report) {
      const response = await send(`/reports/${report.id}/pdf`, { timeoutMs: FILE_TIMEOUT_MS })
      const file = { name: getReportFileName(report), mimeType: 'application/pdf' }
      await files.shareDownload(await assertResponseOk(response), file)
    },
    onError: useToast().showError,
  })
}
