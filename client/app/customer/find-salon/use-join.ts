import type { JoinInput } from '@barbershop/core';
import { useAppDispatch } from '@/store';
import { customerApi } from '@/store/api/customer';
import { salonsApi } from '@/store/api/salons';
import { preferencesChanged } from '@/store/preferences';
import { useOpenTab } from '../routes';

/** Joins a salon and shows its home. Joining again only switches to it. */
export function useJoin() {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const [join] = customerApi.useJoinSalonMutation();
  return async (body: JoinInput) => {
    const { salon } = await join({ body }).unwrap();
    // Ahead of the reload, which would show the old salon for a moment.
    dispatch(
      salonsApi.util.updateQueryData('listMySalons', undefined, ({ items }) => {
        if (!items.some(({ id }) => id === salon.id)) items.push(salon);
      }),
    );
    dispatch(preferencesChanged({ salonId: salon.id }));
    openTab({ screen: 'Home' });
  };
}
