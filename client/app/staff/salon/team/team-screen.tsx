import type { Service, StaffMember } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/avatar';
import { Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { QueryState } from '@/components/query-state';
import { RoundButton } from '@/components/round-button';
import { Screen } from '@/components/screen';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { useCan } from '@/hooks/use-can';
import { useLocale } from '@/i18n';
import { describeWeek } from '../hours/week';
import { takesClients, useCatalogue } from '../use-catalogue';
import { useStrandedNotice } from '../use-stranded-notice';
import { MemberSheet } from './member-sheet';

function useStatusTag(member: StaffMember) {
  const { t } = useTranslation(['salon', 'contact']);
  if (!member.active) return <Tag tone="neutral" label={t('team.inactive')} />;
  if (member.role === 'owner') return <Tag label={t('team.owner')} />;
  if (member.userId || !member.email) return null;
  if (member.invitation === 'refused')
    return (
      <Tag
        tone="danger"
        icon="alert-circle"
        label={t('contact:invitation.refusedTag')}
      />
    );
  if (member.invitation === 'queued')
    return (
      <Tag
        tone="warning"
        icon="clock"
        label={t('contact:invitation.queuedTag')}
      />
    );
  return <Tag tone="warning" icon="mail" label={t('team.waiting')} />;
}

interface RowProps {
  member: StaffMember;
  services: Service[];
  onPress?: () => void;
}

function MemberRow({ member, services, onPress }: RowProps) {
  const { t } = useTranslation('salon');
  const locale = useLocale();
  const tag = useStatusTag(member);
  const desk = member.frontDesk ? `${t('team.frontDesk')}\n` : '';
  const work = takesClients(member, services)
    ? [
        t('team.services', { count: member.serviceIds.length }),
        describeWeek(member.workingHours, locale) || t('team.noHours'),
      ].join('\n')
    : t('team.noColumn');
  return (
    <ListRow
      leading={<Avatar name={member.name} />}
      title={member.name}
      subtitle={member.active ? desk + work : undefined}
      tag={tag}
      onPress={onPress}
    />
  );
}

export function TeamScreen() {
  const { t } = useTranslation('salon');
  const canEdit = useCan('manageTeam');
  const query = useCatalogue();
  const strandedNotice = useStrandedNotice();
  const [editing, setEditing] = useState<{ member?: StaffMember }>();

  return (
    <Screen
      title={t('pages.Team')}
      pushed
      footer={strandedNotice}
      actions={
        canEdit &&
        query.currentData && (
          <RoundButton
            icon="plus"
            kind="filled"
            label={t('team.add')}
            onPress={() => setEditing({})}
          />
        )
      }
    >
      <QueryState query={query}>
        {({ staff, services }) => (
          <Stack gap="sm">
            {[
              ...staff.filter(({ active }) => active),
              ...staff.filter(({ active }) => !active),
            ].map((member) => (
              <MemberRow
                key={member.id}
                member={member}
                services={services}
                onPress={canEdit ? () => setEditing({ member }) : undefined}
              />
            ))}
            {canEdit && staff.length === 1 && (
              <Text variant="caption">{t('team.alone')}</Text>
            )}
            {editing && (
              <MemberSheet
                {...editing}
                services={services}
                onClose={() => setEditing(undefined)}
              />
            )}
          </Stack>
        )}
      </QueryState>
    </Screen>
  );
}
