import { useLayoutEffect, useRef, useState } from 'react';
import { Platform, type LayoutChangeEvent, type View } from 'react-native';
import type { Size } from './grid/geometry';

// A hidden tab measures as nothing on the web; keeping the last size keeps its content mounted.
const changedTo =
  ({ width, height }: Size) =>
  (last: Size) =>
    width === 0 || (width === last.width && height === last.height)
      ? last
      : { width, height };

/** A view's size, which is 0 until it is known, and the props that the view needs. */
export function useMeasuredSize() {
  const ref = useRef<View>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  // A browser reports a layout only after it has painted an empty frame.
  useLayoutEffect(() => {
    if (Platform.OS === 'web' && ref.current)
      setSize(changedTo(ref.current.getBoundingClientRect()));
  }, []);
  const onLayout = ({ nativeEvent }: LayoutChangeEvent) =>
    setSize(changedTo(nativeEvent.layout));
  return [size, { ref, onLayout }] as const;
}
