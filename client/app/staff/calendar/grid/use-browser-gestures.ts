import { useRef } from 'react';
import type { View } from 'react-native';

/** On a phone, the gesture handler itself keeps scrolling and taps away from a hold. */
export const useBrowserGestures = (_holding: boolean) => useRef<View>(null);
