import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Card } from '@/components/ui/card'
import { Icon, type IconName } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { formatInstant } from '@/lib/format/dates'
import { useMember } from '@/lib/session/member-context'
import type { ColorName } from '@/lib/theme/tokens'
import type { ReportEvent } from './report-text'
import type { Report } from './use-reports'

interface Step {
  title: string
  detail: string
  icon: IconName
  color: ColorName
  comment?: string | null
}

const DONE = { icon: 'checkmark-circle', color: 'primary' } as const
const CURRENT = { icon: 'radio-button-on', color: 'warning' } as const

const EVENT_STEPS: Record<ReportEvent['action'], Pick<Step, 'title' | 'icon' | 'color'>> = {
  generated: { title: 'Generated', ...DONE },
  submitted: { title: 'Submitted, period locked', ...DONE },
  approved: { title: 'Approved', ...DONE },
  rejected: { title: 'Rejected, period unlocked', icon: 'close-circle', color: 'danger' },
  voided: { title: 'Voided, period reopened', icon: 'remove-circle', color: 'muted' },
}

function toStep(event: ReportEvent, isSelfApproved: boolean): Step {
  const { action, userName, occurredAt, comment } = event
  const step = {
    ...EVENT_STEPS[action],
    detail: `${userName} · ${formatInstant(occurredAt)}`,
    comment,
  }
  return action === 'approved' && isSelfApproved ? { ...step, title: 'Self-approved' } : step
}

function listRemainingSteps(report: Report, isSubmitter: boolean): Step[] {
  if (report.status === 'draft') {
    return [
      { title: 'Not submitted yet', detail: 'Submitting locks the period', ...CURRENT },
      {
        title: 'Review',
        detail: 'An admin approves or rejects',
        icon: 'ellipse-outline',
        color: 'muted',
      },
    ]
  }
  if (report.status !== 'submitted') return []
  if (report.canReview) {
    return [
      { title: 'Waiting for your review', detail: 'Rejecting unlocks the period', ...CURRENT },
    ]
  }
  const detail = isSubmitter
    ? 'You submitted it, so someone else reviews it'
    : 'The period stays locked until then'
  return [{ title: 'Waiting for an admin’s review', detail, ...CURRENT }]
}

function TimelineStep({ step, isLast }: { step: Step; isLast: boolean }) {
  return (
    <View accessible className="flex-row gap-3">
      <View className="items-center">
        <Icon name={step.icon} size={22} color={step.color} />
        {!isLast && <View className="w-0.5 flex-1 bg-border" />}
      </View>
      <View className="flex-1" style={{ paddingBottom: isLast ? 0 : 16 }}>
        <Text weight="medium">{step.title}</Text>
        <Text variant="caption" color="muted">
          {step.detail}
        </Text>
        {step.comment ? (
          <View className="mt-2 rounded-xl bg-surface px-3 py-2">
            <Text variant="small">{step.comment}</Text>
          </View>
        ) : null}
      </View>
    </View>
  )
}

export function ApprovalTimeline({ report }: { report: Report }): ReactElement {
  const { user } = useMember()
  const steps = [
    ...report.timeline.map((event) => toStep(event, report.isSelfApproved)),
    ...listRemainingSteps(report, report.submittedBy === user.id),
  ]
  return (
    <Card title="Approval">
      <View>
        {steps.map((step, index) => (
          <TimelineStep key={step.title} step={step} isLast={index === steps.length - 1} />
        ))}
      </View>
    </Card>
  )
}
