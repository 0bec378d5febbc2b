import { USER_ROLES, type User } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { Row, Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { useOnline } from '@/hooks/use-online';
import { useWrite } from '@/hooks/use-write';
import { useLocale } from '@/i18n';
import { useAppDispatch } from '@/store';
import { accountsApi } from '@/store/api/accounts';
import { openSession } from '@/store/session-actions';
import { colors } from '@/theme/tokens';
import { GlassButton } from './welcome-parts';
import { styles } from './welcome-styles';

/** One tap into the sample salon, on a server that has one. */
export function SampleSalon() {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const online = useOnline();
  const features = accountsApi.useGetFeaturesQuery();
  const { run, busy } = useWrite();

  const enter = (role: User['role']) =>
    run(async ({ send }) => {
      const { signInToDemo, updateMe } = accountsApi.endpoints;
      const { user, ...tokens } = await send(signInToDemo, { body: { role } });
      // The sample's accounts take the visitor's language, and not the other way round.
      await dispatch(openSession({ ...tokens, user: { ...user, locale } }));
      if (user.locale !== locale) await send(updateMe, { body: { locale } });
    });

  if (!features.data?.demo) return null;
  return (
    <Stack gap="sm" style={styles.demo}>
      <Text variant="label" color={colors.onAccent} centered>
        {t('sample.title')}
      </Text>
      <Row wrap role="group" aria-label={t('sample.title')}>
        {USER_ROLES.map((role) => (
          <GlassButton
            key={role}
            label={t(`sample.${role}`)}
            disabled={busy || !online}
            onPress={() => enter(role)}
            style={[styles.framed, styles.shared]}
          />
        ))}
      </Row>
    </Stack>
  );
}
