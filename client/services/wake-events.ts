import { AppState } from 'react-native';

/** Calls back when the app's view of the server may be out of date. */
export function onWake(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
