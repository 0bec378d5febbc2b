export const notifications = {
  title: 'Notifications',
  view: 'View',
  titleWithUnread: 'Notifications, some unread',
  new: 'New',
  empty: 'No notifications yet',
  emptyHint: 'Booking updates and reminders will be listed here.',
  denied: {
    title: 'Notifications are blocked on this device',
    detail:
      'Allow them in the settings of your phone or browser. The list in the app still works.',
    action: 'Open settings',
  },
  undetermined: {
    title: 'Notifications are off on this device',
    detail: 'Turn them on to see booking updates as they happen.',
    action: 'Turn on notifications',
  },
} as const;
