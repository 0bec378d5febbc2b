import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { RoundButton } from '@/components/round-button';
import { SalonsSheet } from '@/components/salons-sheet';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useSalon } from '@/hooks/use-account';
import { useCan } from '@/hooks/use-can';
import { useMySalons } from '@/hooks/use-salon-of';
import { useLocale } from '@/i18n';
import { useStaffNavigation } from '../routes';
import { ExportSheet } from '../tables/export-sheet';
import { ImportSheet } from '../tables/import-sheet';
import {
  DetailsSheet,
  OpeningHoursSheet,
  RulesSheet,
} from './details/salon-sheets';
import { zoneName } from './details/time-zone-picker';
import { describeWeek } from './hours/week';
import { InviteCard } from './invite-card';
import { styles } from './salon-styles';
import { useStrandedNotice } from './use-stranded-notice';

const PAGES = [
  { route: 'Services', icon: 'scissors' },
  { route: 'Team', icon: 'users' },
  { route: 'Plans', icon: 'award' },
] as const;

const SHEETS = {
  details: DetailsSheet,
  hours: OpeningHoursSheet,
  rules: RulesSheet,
  salons: SalonsSheet,
  import: ImportSheet,
  export: ExportSheet,
};
type SheetName = keyof typeof SHEETS;

export function SalonScreen() {
  const { t } = useTranslation(['salon', 'memberships', 'tables', 'common']);
  const salon = useSalon();
  const hasOtherSalons = useMySalons().length > 1;
  const locale = useLocale();
  const navigation = useStaffNavigation();
  const strandedNotice = useStrandedNotice();
  const [sheet, setSheet] = useState<SheetName>();
  const canEdit = useCan('manageSalon');
  const edit = (name: SheetName) =>
    canEdit ? () => setSheet(name) : undefined;
  const managesData = useCan('manageClientData');
  const OpenSheet = sheet && SHEETS[sheet];

  return (
    <Screen
      title={salon.name}
      actions={
        hasOtherSalons && (
          <RoundButton
            icon="repeat"
            label={t('common:salons.switch')}
            onPress={() => setSheet('salons')}
          />
        )
      }
      footer={strandedNotice}
    >
      {salon.closedAt ? (
        <Notice
          permanent
          tone="warning"
          message={t('closed.title')}
          detail={t('closed.detail')}
        />
      ) : (
        <InviteCard />
      )}
      <Stack gap="sm">
        {PAGES.map(({ route, icon }) => (
          <ListRow
            key={route}
            icon={icon}
            title={t(`pages.${route}`)}
            subtitle={t(`pageHints.${route}`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
        {canEdit && (
          <ListRow
            icon="credit-card"
            title={t('pages.Payouts')}
            subtitle={t(`memberships:payouts.status.${salon.payoutStatus}`)}
            onPress={() => navigation.navigate('Payouts')}
          />
        )}
      </Stack>
      <Text variant="section" style={styles.heading}>
        {t('about')}
      </Text>
      <Stack gap="sm">
        <ListRow
          icon="map-pin"
          title={t('details.title')}
          subtitle={`${salon.city} · ${zoneName(salon.timeZone)}`}
          onPress={edit('details')}
        />
        <ListRow
          icon="clock"
          title={t('hours.title')}
          subtitle={
            describeWeek(salon.openingHours, locale) || t('hours.closed')
          }
          onPress={edit('hours')}
        />
        <ListRow
          icon="sliders"
          title={t('rules.title')}
          subtitle={t('rules.summary', {
            currency: salon.currency,
            cutoff: salon.cancelCutoffHours,
            reminder: salon.reminderHoursBefore,
          })}
          onPress={edit('rules')}
        />
      </Stack>
      {!canEdit && <Text variant="caption">{t('readOnly')}</Text>}
      {managesData && (
        <>
          <Text variant="section" style={styles.heading}>
            {t('tables:section')}
          </Text>
          <Stack gap="sm">
            <ListRow
              icon="upload"
              title={t('tables:source.title')}
              subtitle={t('tables:source.hint')}
              onPress={() => setSheet('import')}
            />
            <ListRow
              icon="download"
              title={t('tables:export.title')}
              subtitle={t('tables:export.hint')}
              onPress={() => setSheet('export')}
            />
          </Stack>
        </>
      )}
      {OpenSheet && <OpenSheet onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
