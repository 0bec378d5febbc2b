import { LOCALES } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { Chip, ChipGroup } from '@/components/chip';
import { Toggle } from '@/components/toggle';
import { useUser } from '@/hooks/use-account';
import { useOnline } from '@/hooks/use-online';
import { useWrite } from '@/hooks/use-write';
import { LANGUAGE_NAMES } from '@/i18n/language-names';
import { useAppDispatch } from '@/store';
import {
  accountsApi,
  showPreferences,
  type PreferenceChange,
} from '@/store/api/accounts';

/** Shows a change at once, and takes it back if the server does not accept it. */
function useChangePreferences() {
  const dispatch = useAppDispatch();
  const { run } = useWrite();
  return (body: PreferenceChange) =>
    run(
      ({ send }) => {
        const shown = dispatch(showPreferences(body));
        // It names one value and no version, since a switch has nothing to overwrite.
        return send(accountsApi.endpoints.updateMe, { body }).catch(
          (failure: unknown) => {
            shown.undo();
            throw failure;
          },
        );
      },
      { id: JSON.stringify(body) },
    );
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
