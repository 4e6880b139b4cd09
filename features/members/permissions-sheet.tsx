import type { Permission } from '@scopebook/emissions'
import { Fragment, type ReactElement } from 'react'
import { ScrollView, View } from 'react-native'
import { Avatar } from '@/components/data/icon-tile'
import { OfflineWriteNotice } from '@/components/data/offline-banner'
import { Divider } from '@/components/ui/card'
import { Notice } from '@/components/ui/notice'
import { Sheet } from '@/components/ui/sheet'
import { SwitchRow } from '@/components/ui/switch-row'
import { Text } from '@/components/ui/text'
import { useIsOnline } from '@/lib/api/connectivity'
import { PERMISSION_DETAILS } from './permission-text'
import type { CompanyMember } from './use-members'

interface PermissionsSheetProps {
  member: CompanyMember
  errorMessage: string | undefined
  onChange: (permission: Permission, isGranted: boolean) => void
  onClose: () => void
}

function MemberHeader({ member }: { member: CompanyMember }): ReactElement {
  return (
    <View className="flex-row items-center gap-3 py-1">
      <Avatar fullName={member.fullName} />
      <View className="flex-1">
        <Text variant="section" role="heading" numberOfLines={2}>
          {member.fullName}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {member.email}
        </Text>
      </View>
    </View>
  )
}

function describeRule({ status, isAdmin, canView }: CompanyMember): string {
  if (status === 'disabled') {
    return 'This account is disabled and can’t sign in. Your Scopebook provider can enable it.'
  }
  if (isAdmin) return 'An admin has every permission. Turn off Admin to choose them one by one.'
  if (!canView) return 'Without View, they can sign in but see none of your company’s data.'
  return 'Changes apply at once. Turning off View also turns off Edit, Delete and Export.'
}

export function PermissionsSheet({
  member,
  errorMessage,
  onChange,
  onClose,
}: PermissionsSheetProps): ReactElement {
  const isOnline = useIsOnline()
  return (
    <Sheet
      title={`Permissions of ${member.fullName}`}
      header={<MemberHeader member={member} />}
      closeLabel="Done"
      onClose={onClose}
    >
      {errorMessage || !isOnline ? (
        <View className="px-4 pb-2 pt-1">
          {errorMessage ? (
            <Notice tone="danger" title="Not changed." message={errorMessage} />
          ) : (
            <OfflineWriteNotice action="change permissions" />
          )}
        </View>
      ) : null}
      <ScrollView className="mt-1">
        {PERMISSION_DETAILS.map(({ permission, label, description }) => (
          <Fragment key={permission}>
            <Divider />
            <SwitchRow
              title={label}
              subtitle={description}
              value={member[permission]}
              isDisabled={!isOnline || (member.isAdmin && permission !== 'isAdmin')}
              onChange={(isGranted) => onChange(permission, isGranted)}
            />
          </Fragment>
        ))}
        <Divider />
        <Text variant="caption" color="muted" className="min-h-16 px-4 py-3">
          {describeRule(member)}
        </Text>
      </ScrollView>
    </Sheet>
  )
}
