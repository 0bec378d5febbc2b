import { execFileSync } from 'node:child_process';

export const chromiumPath = () =>
  process.env.CHROMIUM_PATH ??
  execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

// A zone far from the salon's, so that no test passes by the two agreeing.
const device = {
  locale: 'en-GB',
  timezoneId: 'Pacific/Honolulu',
  serviceWorkers: 'block',
} as const;

export const PHONE = {
  ...device,
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
};
export const DESK = {
  ...device,
  viewport: { width: 1280, height: 800 },
  hasTouch: false,
  isMobile: false,
};

/** Signs the page in as the account, unless it has been signed in or out before. */
export const seedSession = (page, { token, user }) =>
  page.addInitScript(
    (session) => {
      if (localStorage.getItem('seeded')) return;
      localStorage.setItem('seeded', 'yes');
      localStorage.setItem('session', JSON.stringify(session));
    },
    { token, userId: user.id },
  );
