import { memo, use, useEffect, useState } from 'react';
import { NoData } from '@/components/query-state';
import { SalonContext, UserContext, useUser } from '@/hooks/use-account';
import { onWake } from '@/services/wake-events';
import { useAppDispatch, useAppSelector } from '@/store';
import { accountsApi } from '@/store/api/accounts';
import { api } from '@/store/api/base';
import { salonsApi } from '@/store/api/salons';
import { preferencesChanged } from '@/store/preferences';
import { AccentContext } from '@/theme/accent';
import { tones } from '@/theme/tokens';
import { InviteIsNotForStaff } from './invite/not-for-staff';
import {
  CustomerNavigator,
  SetupNavigator,
  StaffNavigator,
} from './lazy-screens';
import { TrialMark } from './trial-mode';

// Every change in the salon reloads it, which must not redraw the whole app.
const StaffApp = memo(function StaffApp() {
  const salon = use(SalonContext);
  const { role } = useUser();
  // Set-up goes on for two steps after the salon exists.
  const [settingUp, setSettingUp] = useState(role === 'owner' && !salon);
  if (!salon || settingUp)
    return <SetupNavigator onDone={() => setSettingUp(false)} />;
  return <StaffNavigator key={salon.id} />;
});

/** Loads the account and its salon, and opens the part of the app that is for its role. */
export function SignedIn() {
  const dispatch = useAppDispatch();
  const me = accountsApi.useGetMeQuery();
  const salons = salonsApi.useListMySalonsQuery();
  const chosenId = useAppSelector((state) => state.preferences.salonId);
  const user = me.currentData;
  const items = salons.currentData?.items ?? [];
  const salon = items.find(({ id }) => id === chosenId) ?? items[0] ?? null;

  // Otherwise an invitation from a second salon could swap the one on screen.
  useEffect(() => {
    if (salon && !chosenId) dispatch(preferencesChanged({ salonId: salon.id }));
  }, [dispatch, salon, chosenId]);

  useEffect(
    () => onWake(() => dispatch(api.internalActions.onOnline())),
    [dispatch],
  );

  if (!user) return <NoData query={me} />;
  if (!salons.currentData) return <NoData query={salons} />;
  const isClient = user.role === 'client';

  return (
    <UserContext value={user}>
      <SalonContext value={salon}>
        <AccentContext value={isClient ? tones.client : tones.staff}>
          {isClient ? <CustomerNavigator /> : <StaffApp />}
          {!isClient && <InviteIsNotForStaff />}
          <TrialMark />
        </AccentContext>
      </SalonContext>
    </UserContext>
  );
}
