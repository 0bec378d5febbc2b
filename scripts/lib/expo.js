import { createRequire } from 'node:module';
import { inRoot, runNode } from './shell.js';

export const CLIENT = inRoot('client');

export const BUILD_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const devServerEnv = (address, apiUrl) => ({
  ...process.env,
  // Expo Go on an iPhone opens a project only from a signed-in Expo CLI, which an offline one never is.
  EXPO_OFFLINE: undefined,
  // With it, Expo prints no QR code.
  CI: undefined,
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_API_URL: apiUrl,
  REACT_NATIVE_PACKAGER_HOSTNAME: address,
});

export const fromClient = createRequire(inRoot('client', 'package.json'));

export const expoCli = () => fromClient.resolve('expo/bin/cli');

export function exportApp(args) {
  const options = { cwd: CLIENT, env: BUILD_ENV, stdout: process.stderr };
  if (!runNode([expoCli(), 'export', ...args], options))
    throw new Error('The app did not build. The reason is above.');
}
