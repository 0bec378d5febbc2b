import { useOpenCalendar } from '../staff/routes';
import { NotificationList } from './notification-list';

/** Staff are told only about bookings. */
export function StaffNotificationsScreen() {
  const openCalendar = useOpenCalendar();
  return (
    <NotificationList
      onOpen={({ refId }) => openCalendar({ booking: refId })}
    />
  );
}
