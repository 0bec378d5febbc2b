import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Barbershop',
  slug: 'barbershop-booking',
  version: '0.1.0',
  scheme: 'barbershop',
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: 'app.barbershop.booking', supportsTablet: true },
  android: { package: 'app.barbershop.booking' },
  web: { bundler: 'metro', output: 'single', favicon: './assets/logo.png' },
  plugins: [
    'expo-font',
    'expo-image',
    'expo-notifications',
    'expo-secure-store',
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
  ],
  extra: { apiUrl: process.env.EXPO_PUBLIC_API_URL },
};

export default config;
