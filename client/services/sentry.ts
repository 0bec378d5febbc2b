import * as Sentry from '@sentry/react-native';
import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import Constants from 'expo-constants';

/** The rest of the defaults record addresses, taps, logs and requests. */
const INTEGRATIONS = new Set([
  'ReactNativeErrorHandlers',
  'GlobalHandlers',
  'Dedupe',
  'RewriteFrames',
  'ReactNativeInfo',
]);

const BUNDLE_FILE = /^app:\/\/\/[\w./-]+\.(js|jsbundle|bundle)$/;

/** A line of a message can be mistaken for a frame. Source maps bring the function names back. */
const positionsIn = (frames: StackFrame[] = []) =>
  frames
    .filter(({ filename = '' }) => BUNDLE_FILE.test(filename))
    .map(({ filename, lineno, colno }) => ({ filename, lineno, colno }));

/** A message can quote anything that a user typed, so no filter could clean it. */
const withoutMessage = ({ type, mechanism, stacktrace }: Exception) => ({
  type,
  mechanism: mechanism && { type: mechanism.type, handled: false },
  stacktrace: { frames: positionsIn(stacktrace?.frames) },
});

/** Names what is sent, so that whatever a later SDK adds stays on the device. */
const whereItFailed = (event: ErrorEvent): ErrorEvent => ({
  type: undefined,
  event_id: event.event_id,
  timestamp: event.timestamp,
  level: event.level,
  platform: event.platform,
  environment: event.environment,
  release: event.release,
  sdk: event.sdk,
  debug_meta: event.debug_meta,
  tags: { os: process.env.EXPO_OS },
  exception: { values: event.exception?.values?.map(withoutMessage) },
});

export function start(dsn: string) {
  Sentry.init({
    dsn,
    // The SDK would ask its native part, which is off.
    release: `barbershop@${Constants.expoConfig?.version}`,
    // The native SDKs send reports of their own, which skip `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    integrations: (all) => all.filter(({ name }) => INTEGRATIONS.has(name)),
    beforeSend: whereItFailed,
  });
}

export const report = (error: unknown) => void Sentry.captureException(error);
