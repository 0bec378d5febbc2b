import { execFile } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, it, onTestFinished, vi } from 'vitest';
import { BUILD_ENV, CLIENT, devServerEnv, expoCli } from './lib/expo.js';
import { inRoot } from './lib/shell.js';

it('generates native projects with the scene life cycle and a notification icon', async () => {
  // Inside the repository, where the plugins can be resolved.
  mkdirSync(join(CLIENT, '.expo'), { recursive: true });
  const folder = mkdtempSync(join(CLIENT, '.expo', 'prebuild-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  for (const name of ['app.config.ts', 'package.json', 'assets'])
    cpSync(join(CLIENT, name), join(folder, name), { recursive: true });

  const template = inRoot('node_modules', 'expo', 'template.tgz');
  await promisify(execFile)(
    process.execPath,
    [expoCli(), 'prebuild', '--no-install', '--template', template],
    {
      cwd: folder,
      env: { ...process.env, ...BUILD_ENV },
    },
  );

  const read = (path) => readFileSync(join(folder, path), 'utf8');
  expect(read('ios/Barbershop/Info.plist')).toContain(
    'UIApplicationSceneManifest',
  );
  expect(read('ios/Barbershop/AppDelegate.swift')).toContain(
    'ExpoReactNativeFactoryProvider',
  );
  expect(read('android/app/src/main/AndroidManifest.xml')).toMatch(
    /default_notification_icon" android:resource="@drawable\/notification_icon"/,
  );
  expect(
    existsSync(
      join(
        folder,
        'android/app/src/main/res/drawable-xxxhdpi/notification_icon.png',
      ),
    ),
  ).toBe(true);
});

it("lets the dev server sign in and show its code, whatever the shell's settings", () => {
  vi.stubEnv('EXPO_OFFLINE', '1');
  vi.stubEnv('CI', '1');
  expect(devServerEnv('192.168.1.5', 'http://192.168.1.5:3000')).toMatchObject({
    EXPO_OFFLINE: undefined,
    CI: undefined,
    EXPO_PUBLIC_API_URL: 'http://192.168.1.5:3000',
  });
});
