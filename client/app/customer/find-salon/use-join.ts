import type { JoinInput } from '@barbershop/core';
import type { Steps } from '@/hooks/use-write';
import { useAppDispatch } from '@/store';
import { customerApi } from '@/store/api/customer';
import { addToMySalons } from '@/store/api/salons';
import { preferencesChanged } from '@/store/preferences';
import { useOpenTab } from '../routes';

/** A write and its sequel: joins a salon and shows its home. Joining again only switches to it. */
export function useJoin() {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  async function join(body: JoinInput, { send }: Steps) {
    const { salon } = await send(customerApi.endpoints.joinSalon, { body });
    // Waiting for the reload would show the old salon for a moment.
    dispatch(addToMySalons(salon));
    return salon.id;
  }
  function onDone(salonId: string) {
    dispatch(preferencesChanged({ salonId }));
    openTab({ screen: 'Home' });
  }
  return [join, { onDone }] as const;
}
