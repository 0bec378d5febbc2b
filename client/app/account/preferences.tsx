import { LOCALES } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { Chip, ChipGroup } from '@/components/chip';
import { Toggle } from '@/components/toggle';
import { useUser } from '@/hooks/use-account';
import { useAttempt } from '@/hooks/use-attempt';
import { useOnline } from '@/hooks/use-online';
import { LANGUAGE_NAMES } from '@/i18n/language-names';
import { useAppDispatch } from '@/store';
import { changePreferences, type PreferenceChange } from '@/store/api/accounts';

function useChangePreferences() {
  const dispatch = useAppDispatch();
  const [change] = useAttempt((body: PreferenceChange) =>
    dispatch(changePreferences(body)),
  );
  return change;
}

const CLIENT_TOGGLES = [
  'bookingUpdates',
  'reminders',
  'memberships',
  'email',
] as const;
// Reminders and membership notices go to clients only.
const STAFF_TOGGLES = ['bookingUpdates', 'email'] as const;

export function NotificationToggles() {
  const { t } = useTranslation('account');
  const { role, notifications } = useUser();
  const online = useOnline();
  const change = useChangePreferences();
  const isClient = role === 'client';
  return (
    <Card>
      {(isClient ? CLIENT_TOGGLES : STAFF_TOGGLES).map((name) => (
        <Toggle
          key={name}
          label={t(`toggles.${name}`)}
          hint={t(
            `toggleHints.${name === 'bookingUpdates' && !isClient ? 'requests' : name}`,
          )}
          value={notifications[name]}
          disabled={!online}
          onChange={(on) => change({ notifications: { [name]: on } })}
        />
      ))}
    </Card>
  );
}

export function LanguageChoice() {
  const { t } = useTranslation('account');
  const user = useUser();
  const online = useOnline();
  const change = useChangePreferences();
  return (
    <Card>
      <ChipGroup label={t('language')}>
        {LOCALES.map((locale) => (
          <Chip
            key={locale}
            label={LANGUAGE_NAMES[locale]}
            selected={locale === user.locale}
            disabled={!online}
            onPress={() => change({ locale })}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}
