import { LIMITS } from '@scopebook/emissions'
import { revalidateLogic, useStore } from '@tanstack/react-form'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { OfflineWriteNotice } from '@/components/data/offline-banner'
import { useAppForm } from '@/components/form/use-app-form'
import { useDiscardGuard } from '@/components/form/use-discard-guard'
import { PermissionGate } from '@/components/layout/permission-gate'
import { navigateBack, StackScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useToast } from '@/components/ui/toast'
import { useIsOnline } from '@/lib/api/connectivity'
import { getErrorMessage } from '@/lib/api/error-messages'
import { useTRPCClient } from '@/lib/api/trpc'
import { ReportFrame } from './report-frame'
import { ReportHeadlineCard } from './report-totals-card'
import { useCacheReport, type Report } from './use-reports'

/** An admin's decision on a report, which takes a comment. */
interface Decision {
  title: string
  consequence: string
  commentLabel: string
  /** Absent if the comment is optional. */
  missingCommentError?: string
  buttonVariant: 'primary' | 'danger'
  successMessage: string
  send: (
    client: ReturnType<typeof useTRPCClient>,
    report: Report,
    comment: string,
  ) => Promise<Report>
}

const APPROVAL: Decision = {
  title: 'Approve report',
  consequence:
    'The PDF will name you as the approver, and the period stays locked. Approval is your company’s own sign-off, not an external verification.',
  commentLabel: 'Comment (optional)',
  buttonVariant: 'primary',
  successMessage: 'Report approved',
  send: (client, { id }, comment) => client.report.approve.mutate({ id, comment }),
}

const REJECTION: Decision = {
  title: 'Reject report',
  consequence:
    'Rejecting unlocks the period, so its entries can be corrected. This version stays on file with your comment.',
  commentLabel: 'What needs to change?',
  missingCommentError: 'Add a comment, so the team knows what to correct.',
  buttonVariant: 'danger',
  successMessage: 'Report rejected',
  send: (client, { id }, comment) => client.report.reject.mutate({ id, comment }),
}

const REOPENING: Decision = {
  title: 'Reopen period',
  consequence:
    'Reopening voids this approved report, and that can’t be undone. It stays on file, marked as voided. A new version needs approval again.',
  commentLabel: 'Reason for reopening',
  missingCommentError: 'Give a reason. A verifier will ask for it.',
  buttonVariant: 'danger',
  successMessage: 'Period reopened',
  async send(client, report, reason) {
    await client.period.reopen.mutate({ id: report.periodId, reason })
    return { ...report, status: 'voided' }
  },
}

function DecisionForm({ decision, report }: { decision: Decision; report: Report }) {
  const client = useTRPCClient()
  const toast = useToast()
  const isOnline = useIsOnline()
  const cacheReport = useCacheReport()
  const mutation = useMutation({
    mutationFn: (comment: string) => decision.send(client, report, comment),
    onSuccess(decided) {
      cacheReport(decided)
      toast.showSuccess(decision.successMessage)
      allowLeaving()
      navigateBack()
    },
  })
  const form = useAppForm({
    defaultValues: { comment: '' },
    validationLogic: revalidateLogic(),
    onSubmit: ({ value }) => Promise.allSettled([mutation.mutateAsync(value.comment.trim())]),
  })
  const allowLeaving = useDiscardGuard(!useStore(form.store, (state) => state.isDefaultValue))

  return (
    <form.AppForm>
      <StackScreen
        title={decision.title}
        footer={
          <form.SubmitButton
            label={decision.title}
            variant={decision.buttonVariant}
            isDisabled={!isOnline}
            className="flex-1"
          />
        }
      >
        <ScrollContent>
          <OfflineWriteNotice action="continue" />
          <ReportHeadlineCard report={report} />
          <Text>{decision.consequence}</Text>
          <form.AppField
            name="comment"
            validators={{
              onDynamic: ({ value }) => (value.trim() ? undefined : decision.missingCommentError),
            }}
          >
            {(field) => (
              <field.TextField
                label={decision.commentLabel}
                hint="Every member can read this, and it is printed in the PDF."
                multiline
                maxLength={LIMITS.commentLength}
              />
            )}
          </form.AppField>
          {mutation.error && <Notice tone="danger" message={getErrorMessage(mutation.error)} />}
        </ScrollContent>
      </StackScreen>
    </form.AppForm>
  )
}

function DecisionScreen({ decision }: { decision: Decision }) {
  return (
    <PermissionGate permission="isAdmin" title={decision.title}>
      <ReportFrame title={decision.title}>
        {(report) => <DecisionForm decision={decision} report={report} />}
      </ReportFrame>
    </PermissionGate>
  )
}

export function ApproveScreen(): ReactElement {
  return <DecisionScreen decision={APPROVAL} />
}

export function RejectScreen(): ReactElement {
  return <DecisionScreen decision={REJECTION} />
}

export function ReopenScreen(): ReactElement {
  return <DecisionScreen decision={REOPENING} />
}
