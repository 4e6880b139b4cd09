import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import type { ComponentProps, ReactElement } from 'react'
import { IconTile } from '@/components/data/icon-tile'
import { ListRow } from '@/components/data/list-row'
import { OfflineBanner, OfflineWriteNotice } from '@/components/data/offline-banner'
import { QueryContent, Skeleton } from '@/components/data/query-content'
import { StackScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Section } from '@/components/layout/section'
import { Badge } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { Card, RowGroup } from '@/components/ui/card'
import { useConfirm } from '@/components/ui/confirm'
import { Text } from '@/components/ui/text'
import { useToast } from '@/components/ui/toast'
import { useIsOnline } from '@/lib/api/connectivity'
import { useTRPC } from '@/lib/api/trpc'
import { formatInstant } from '@/lib/format/dates'
import { usePermissions } from '@/lib/session/member-context'

interface Consequence extends ComponentProps<typeof IconTile> {
  title: string
  subtitle: string
}

const CONSEQUENCES: Record<string, Consequence[]> = {
  'What is erased': [
    {
      icon: 'person-outline',
      tone: 'danger',
      title: 'Your name and e-mail',
      subtitle: 'Also where they’re written out in full in notes, comments and the activity log.',
    },
    {
      icon: 'key-outline',
      tone: 'danger',
      title: 'Your account',
      subtitle: 'You’re signed out everywhere and can’t sign in again.',
    },
  ],
  'What is kept': [
    {
      icon: 'list-outline',
      title: 'Your entries and their photos',
      subtitle: 'They’re your company’s records, and will show “Former member” as their author.',
    },
    {
      icon: 'document-text-outline',
      title: 'Your name in approved reports',
      subtitle: 'A report that was approved stays as it was signed.',
    },
  ],
}

function RequestStatus({ createdAt }: { createdAt: string }): ReactElement {
  return (
    <Card title="Your request" accessory={<Badge label="Received" tone="warning" />}>
      <Text variant="small" color="muted">
        {`Sent ${formatInstant(createdAt)}. You can keep using Scopebook until your provider completes it.`}
      </Text>
    </Card>
  )
}

function RequestIntroduction(): ReactElement {
  const handOverHint = usePermissions().isAdmin
    ? ' If you’re the only admin, make someone else an admin first.'
    : ''
  return (
    <>
      <OfflineWriteNotice action="send a request" />
      <Text variant="small" color="muted">
        {`You can ask your Scopebook provider to erase your personal data.${handOverHint}`}
      </Text>
    </>
  )
}

function RequestButton(): ReactElement {
  const trpc = useTRPC()
  const queryClient = useQueryClient()
  const confirm = useConfirm()
  const toast = useToast()
  const isOnline = useIsOnline()
  const creation = useMutation(
    trpc.deletionRequest.create.mutationOptions({
      onSuccess(request) {
        queryClient.setQueryData(trpc.deletionRequest.getCurrent.queryKey(), request)
        toast.showSuccess('Request sent')
      },
      onError: toast.showError,
    }),
  )

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Request deletion of your data?',
      message: 'Once your provider completes the request, your account is gone for good.',
      confirmLabel: 'Send request',
      isDestructive: true,
    })
    if (isConfirmed) creation.mutate()
  }

  return (
    <Button
      variant="danger"
      label="Request data deletion"
      className="flex-1"
      isLoading={creation.isPending}
      isDisabled={!isOnline}
      onPress={requestDeletion}
    />
  )
}

export function DataDeletionScreen(): ReactElement {
  const query = useQuery(useTRPC().deletionRequest.getCurrent.queryOptions())
  return (
    <StackScreen title="Data deletion" footer={query.data === null && <RequestButton />}>
      <ScrollContent isRefreshable>
        {query.data && <OfflineBanner query={query} />}
        <QueryContent query={query} skeleton={<Skeleton rowCount={1} />}>
          {(request) =>
            request ? <RequestStatus createdAt={request.createdAt} /> : <RequestIntroduction />
          }
        </QueryContent>
        {Object.entries(CONSEQUENCES).map(([sectionTitle, consequences]) => (
          <Section key={sectionTitle} title={sectionTitle}>
            <RowGroup>
              {consequences.map(({ icon, tone, ...text }) => (
                <ListRow
                  key={text.title}
                  leading={<IconTile icon={icon} tone={tone} />}
                  {...text}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
      </ScrollContent>
    </StackScreen>
  )
}
