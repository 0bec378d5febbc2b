import type { JoinInput } from '@barbershop/core';
import { useAppDispatch } from '@/store';
import { customerApi } from '@/store/api/customer';
import { addToMySalons } from '@/store/api/salons';
import { preferencesChanged } from '@/store/preferences';
import { useOpenTab } from '../routes';

/** Joins a salon and shows its home. Joining again only switches to it. */
export function useJoin() {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const [join] = customerApi.useJoinSalonMutation();
  return async (body: JoinInput) => {
    const { salon } = await join({ body }).unwrap();
    // Waiting for the reload would show the old salon for a moment.
    dispatch(addToMySalons(salon));
    dispatch(preferencesChanged({ salonId: salon.id }));
    openTab({ screen: 'Home' });
  };
}
