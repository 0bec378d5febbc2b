import type { ExpoConfig } from 'expo/config';

const { env } = process;
const appId = env.APP_ID || 'app.barbershop.booking';
const sentryDsn = env.SENTRY_DSN || undefined;

/** It makes each release build upload its source maps, which needs an account. */
const sentryPlugin: [string, object] = [
  '@sentry/react-native/expo',
  {
    organization: env.SENTRY_ORG,
    project: env.SENTRY_PROJECT,
    url: env.SENTRY_URL,
  },
];

const config: ExpoConfig = {
  name: 'Barbershop',
  slug: 'barbershop-booking',
  version: '0.2.0',
  scheme: 'barbershop',
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: appId, supportsTablet: true },
  android: {
    package: appId,
    // The offline cache holds clients' names.
    allowBackup: false,
    // Expo's template asks for these, and the app uses none.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/logo.png' },
  plugins: [
    'expo-font',
    'expo-image',
    // An app built with the iOS 27 SDK does not launch without scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: '#047857' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['en', 'pl'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 96,
        backgroundColor: '#F9FAFB',
      },
    ],
    ...(sentryDsn && env.SENTRY_PROJECT ? [sentryPlugin] : []),
  ],
  extra: { apiUrl: env.EXPO_PUBLIC_API_URL || undefined, sentryDsn },
};

export default config;
