import { useRef } from 'react';
import type { View } from 'react-native';
import type { Point } from './geometry';

export interface MouseHandlers {
  /** Gets no point when the mouse leaves or presses. It may give a cursor to show. */
  onHover: (point?: Point) => 'ns-resize' | undefined;
  /** A click on no card, block or gap. */
  onBareClick: (point: Point) => void;
}

/** On a phone, the gesture handler itself keeps scrolling and taps away from a drag. */
export const useBrowserGestures = (
  _dragging: boolean,
  _mouse: MouseHandlers,
) => ({ surface: useRef<View>(null), hasMouse: false });
