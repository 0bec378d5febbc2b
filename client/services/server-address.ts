import Constants from 'expo-constants';

const configured: unknown = Constants.expoConfig?.extra?.apiUrl;

// No default: a password must never go to an address that nobody chose.
if (typeof configured !== 'string')
  throw new Error(
    'This app was built without a server. Use "npm run phone", or set EXPO_PUBLIC_API_URL.',
  );

/** The server's origin, fixed when the phone app is built. */
export const serverAddress = configured;
