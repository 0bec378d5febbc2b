import { NOTIFICATION_KINDS } from '@barbershop/core';
import { STAFF_TOPICS, type NotificationTopic } from '../../models';

export const kindOf = (topic: NotificationTopic) =>
  NOTIFICATION_KINDS.find((kind) => kind === topic) ?? 'booking_update';

export const isForStaff = (topic: NotificationTopic) =>
  STAFF_TOPICS.some((staffTopic) => staffTopic === topic);
