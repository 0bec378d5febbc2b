import Constants from 'expo-constants';

const configured: unknown = Constants.expoConfig?.extra?.apiUrl;

/** The server's origin, fixed when the phone app is built. */
export const serverAddress =
  typeof configured === 'string' ? configured : 'http://127.0.0.1:3000';
