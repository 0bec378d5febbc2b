import { useRef } from 'react';
import type { View } from 'react-native';
import { useHardwareBack } from './use-hardware-back';

/** Gives a docked panel the dismissal that a modal has by itself. Attach the ref to the panel. */
export function usePanelKeyboard(docked: boolean, onDismiss: () => void) {
  useHardwareBack(docked, onDismiss);
  return useRef<View>(null);
}
