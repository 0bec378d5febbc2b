import { cleanupAsync, renderAsync } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '@/app/app';
import { endAppProcess } from './app-process';
import { keychain } from './keychain';

export async function quitApp() {
  await cleanupAsync();
  endAppProcess();
}

/**
 * Starts the app from cold, on whatever the phone's storage holds. `account`
 * signs it in first, and `path` opens it by a link, such as `/settings`.
 */
export async function renderApp({ account, path } = {}) {
  await quitApp();
  if (account) {
    const { token, user } = account;
    keychain.set('session', JSON.stringify({ token, userId: user.id }));
  }
  Linking.getInitialURL.mockResolvedValue(path ? `barbershop:/${path}` : null);
  await renderAsync(<App />, {
    unstable_validateStringsRenderedWithinText: true,
  });
}
