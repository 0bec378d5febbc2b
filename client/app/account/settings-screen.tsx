import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { ExportButton } from '@/components/export-button';
import { Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useUser } from '@/hooks/use-account';
import { shownPhone } from '@/i18n/shown-phone';
import { useAppDispatch } from '@/store';
import { accountsApi } from '@/store/api/accounts';
import { signOut } from '@/store/session-actions';
import { PushBanner } from '../notifications/push-banner';
import { TrialNotice } from '../trial-mode';
import { DeleteAccountSheet } from './delete-account-sheet';
import { LanguageChoice, NotificationToggles } from './preferences';
import { ProfileSheet } from './profile-sheet';
import { styles } from './settings-styles';

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Stack gap="sm" style={styles.section}>
      <Text variant="section">{title}</Text>
      {children}
    </Stack>
  );
}

/** A tab for staff and clients. It is `pushed` for staff who have no salon, and so no tabs. */
export function SettingsScreen({ pushed }: { pushed?: boolean }) {
  const { t } = useTranslation(['account', 'common']);
  const dispatch = useAppDispatch();
  const navigation =
    useNavigation<NativeStackNavigationProp<{ Notifications: undefined }>>();
  const { displayName, email, phone } = useUser();
  const [sheet, setSheet] = useState<'profile' | 'delete'>();
  const closeSheet = () => setSheet(undefined);

  return (
    <Screen title={t('common:tabs.settings')} pushed={pushed}>
      <TrialNotice />
      <ListRow
        leading={<Avatar name={displayName} />}
        title={displayName}
        subtitle={phone ? `${email}\n${shownPhone(phone)}` : email}
        onPress={() => setSheet('profile')}
      />
      <LanguageChoice />
      <Section title={t('notifications')}>
        <PushBanner />
        {!pushed && (
          <ListRow
            icon="bell"
            title={t('inbox')}
            onPress={() => navigation.navigate('Notifications')}
          />
        )}
        <NotificationToggles />
      </Section>
      <Section title={t('account')}>
        <ExportButton
          label={t('export')}
          fileName="my-data.json"
          load={({ send }) => send(accountsApi.endpoints.exportMe, {})}
        />
        <Button
          label={t('signOut')}
          icon="log-out"
          kind="outlined"
          onPress={() => dispatch(signOut())}
        />
        <Button
          label={t('delete.title')}
          kind="plain"
          tone="danger"
          onPress={() => setSheet('delete')}
        />
      </Section>
      {sheet === 'profile' && <ProfileSheet onClose={closeSheet} />}
      {sheet === 'delete' && <DeleteAccountSheet onClose={closeSheet} />}
    </Screen>
  );
}
