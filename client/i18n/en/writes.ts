export const writes = {
  unknown:
    'No answer yet, so this may have gone through. The app is checking, and will tell you.',
  notSaved: 'Not saved: {{reason}}',
  stillSaving:
    'Your last try has no answer yet. Wait for its result before you send another.',
  clash: 'Someone else has just changed this too. Save again to use yours.',
  changedTo: 'Just changed to: {{value}}',
  cleared: 'Just cleared by someone else',
} as const;
