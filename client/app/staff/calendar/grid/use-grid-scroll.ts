import { useEffect, useMemo, useRef, useState } from 'react';
import {
  Animated,
  Platform,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';
import { clamp, type Point } from './geometry';

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

export interface Size {
  width: number;
  height: number;
}

/** What a drag needs of the two scroll views. */
export interface GridScroller {
  offset(): Point;
  scrollTo(point: Partial<Point>, content: Size, animated?: boolean): void;
  viewport: Size;
}

/** The columns are mounted again only when the grid has scrolled this far sideways. */
const PAGE = 80;

/** Scrolling happens outside React: only the sideways page is state. */
export function useGridScroll() {
  const vertical = useRef<ScrollView>(null);
  const horizontal = useRef<ScrollView>(null);
  const offset = useRef({ x: 0, y: 0 });
  const [scrollX] = useState(() => new Animated.Value(0));
  const [left, setLeft] = useState(0);
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);

  const scroller = useMemo<GridScroller>(
    () => ({
      viewport: { width, height },
      offset: () => offset.current,
      scrollTo(
        { x = offset.current.x, y = offset.current.y },
        content,
        animated = false,
      ) {
        const target = {
          x: clamp(x, 0, content.width - width),
          y: clamp(y, 0, content.height - height),
        };
        if (!animated) offset.current = target;
        horizontal.current?.scrollTo({ x: target.x, animated });
        vertical.current?.scrollTo({ y: target.y, animated });
      },
    }),
    [width, height],
  );

  const onScrollX = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: Platform.OS !== 'web',
      }),
    [scrollX],
  );

  useEffect(() => {
    const listener = scrollX.addListener(({ value }) => {
      offset.current = { ...offset.current, x: value };
      setLeft(Math.ceil(value / PAGE) * PAGE);
    });
    return () => scrollX.removeListener(listener);
  }, [scrollX]);

  // A hidden tab measures as nothing on the web; keeping the last size keeps the grid mounted.
  const measure =
    (set: (size: number) => void, side: keyof Size) =>
    (event: LayoutChangeEvent) => {
      const measured = event.nativeEvent.layout[side];
      if (measured > 0) set(measured);
    };

  return {
    scroller,
    scrollX,
    left,
    verticalProps: {
      ref: vertical,
      scrollEventThrottle: 16,
      onLayout: measure(setHeight, 'height'),
      onScroll: ({ nativeEvent }: ScrollEvent) => {
        offset.current = { ...offset.current, y: nativeEvent.contentOffset.y };
      },
    },
    horizontalProps: {
      ref: horizontal,
      scrollEventThrottle: 16,
      onLayout: measure(setWidth, 'width'),
      onScroll: onScrollX,
    },
  };
}
