export const crash = {
  title: 'This screen stopped working',
  message: 'Everything that was saved is safe.',
  restart: 'Back to the start',
  signOut: 'Sign out',
} as const;
