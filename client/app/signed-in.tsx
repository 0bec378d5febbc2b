import { useEffect } from 'react';
import { NoData } from '@/components/query-state';
import { SalonContext, UserContext } from '@/hooks/use-account';
import { i18n } from '@/i18n';
import { onWake } from '@/services/wake-events';
import { useAppDispatch, useAppSelector } from '@/store';
import { accountsApi } from '@/store/api/accounts';
import { api } from '@/store/api/base';
import { salonsApi } from '@/store/api/salons';
import { AccentContext } from '@/theme/accent';
import { tones } from '@/theme/tokens';
import { CustomerNavigator } from './customer/customer-navigator';
import { StaffNavigator } from './staff/staff-navigator';

/** Loads the account and its salon, and opens the part of the app that is for its role. */
export function SignedIn() {
  const dispatch = useAppDispatch();
  const me = accountsApi.useGetMeQuery();
  const salons = salonsApi.useListMySalonsQuery();
  const chosenId = useAppSelector((state) => state.preferences.salonId);
  const user = me.currentData;
  const locale = user?.locale;

  useEffect(() => {
    if (locale) void i18n.changeLanguage(locale);
  }, [locale]);

  useEffect(
    () => onWake(() => dispatch(api.internalActions.onOnline())),
    [dispatch],
  );

  if (!user) return <NoData query={me} />;
  if (!salons.currentData) return <NoData query={salons} />;
  const { items } = salons.currentData;
  const salon = items.find(({ id }) => id === chosenId) ?? items[0] ?? null;
  const isClient = user.role === 'client';

  return (
    <UserContext value={user}>
      <SalonContext value={salon}>
        <AccentContext value={isClient ? tones.client : tones.staff}>
          {isClient ? <CustomerNavigator /> : <StaffNavigator />}
        </AccentContext>
      </SalonContext>
    </UserContext>
  );
}
