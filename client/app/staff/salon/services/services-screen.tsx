import type { Service, StaffMember } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { QueryState } from '@/components/query-state';
import { RoundButton } from '@/components/round-button';
import { Screen } from '@/components/screen';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { useSalon } from '@/hooks/use-account';
import { useCan } from '@/hooks/use-can';
import { useFormat } from '@/hooks/use-format';
import { useTone } from '@/theme/accent';
import { useCatalogue } from '../use-catalogue';
import { useStrandedNotice } from '../use-stranded-notice';
import { ServiceSheet } from './service-sheet';

interface RowProps {
  service: Service;
  staff: StaffMember[];
  onPress?: () => void;
}

function ServiceRow({ service, staff, onPress }: RowProps) {
  const { t } = useTranslation(['salon', 'common']);
  const format = useFormat(useSalon());
  const { strong } = useTone();
  const performers = staff
    .filter(
      ({ active, serviceIds }) => active && serviceIds.includes(service.id),
    )
    .map(({ name }) => name);
  const duration = t('common:minutes', { count: service.durationMin });
  return (
    <ListRow
      title={service.name}
      subtitle={`${duration} · ${performers.join(', ') || t('services.nobody')}`}
      trailing={
        service.active ? (
          <Text variant="label" color={strong}>
            {format.price(service.priceMinor)}
          </Text>
        ) : (
          <Tag tone="neutral" label={t('services.inactive')} />
        )
      }
      onPress={onPress}
    />
  );
}

export function ServicesScreen() {
  const { t } = useTranslation('salon');
  const canEdit = useCan('manageSalon');
  const query = useCatalogue();
  const strandedNotice = useStrandedNotice();
  const [editing, setEditing] = useState<{ service?: Service }>();
  const add = { label: t('services.add'), onPress: () => setEditing({}) };

  return (
    <Screen
      title={t('pages.Services')}
      pushed
      footer={strandedNotice}
      actions={
        canEdit &&
        query.currentData && <RoundButton icon="plus" kind="filled" {...add} />
      }
    >
      <QueryState query={query}>
        {(catalogue) => (
          <>
            {catalogue.services.length === 0 && (
              <EmptyState
                icon="scissors"
                title={t('services.empty')}
                message={t('services.emptyHint')}
              >
                {canEdit && <Button {...add} label={t('services.addFirst')} />}
              </EmptyState>
            )}
            <Stack gap="sm">
              {catalogue.services.map((service) => (
                <ServiceRow
                  key={service.id}
                  service={service}
                  staff={catalogue.staff}
                  onPress={canEdit ? () => setEditing({ service }) : undefined}
                />
              ))}
            </Stack>
            {editing && (
              <ServiceSheet
                {...editing}
                catalogue={catalogue}
                onClose={() => setEditing(undefined)}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
