import { createRequire } from 'node:module';
import { inRoot, runNode } from './shell.js';

export const CLIENT = inRoot('client');

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const expoCli = () =>
  createRequire(inRoot('client', 'package.json')).resolve('expo/bin/cli');

export function exportApp(args) {
  const options = { cwd: CLIENT, env: EXPO_ENV, stdout: process.stderr };
  if (!runNode([expoCli(), 'export', ...args], options))
    throw new Error('The app did not build. The reason is above.');
}
