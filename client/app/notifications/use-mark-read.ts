import { useEffect, useState } from 'react';
import { useOnline } from '@/hooks/use-online';
import { useAppDispatch } from '@/store';
import { notificationsApi } from '@/store/api/notifications';

const { markNotificationsRead } = notificationsApi.endpoints;

/** Marks the list on screen as read, and gives the ids of those that were new. */
export function useMarkRead(items: { id: string; unread: boolean }[]) {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const [newIds, setNewIds] = useState<string[]>([]);
  const unreadIds = items.filter(({ unread }) => unread).map(({ id }) => id);
  if (unreadIds.some((id) => !newIds.includes(id)))
    setNewIds([...newIds, ...unreadIds]);

  const [newestId] = unreadIds;
  useEffect(() => {
    if (!newestId || !online) return;
    void dispatch(
      markNotificationsRead.initiate({ body: { newestId } }, { track: false }),
    );
  }, [dispatch, newestId, online]);
  return newIds;
}
