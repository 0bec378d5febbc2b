import { startTransition, useEffect, useMemo, useRef, useState } from 'react';
import { Animated, Platform, type ScrollView } from 'react-native';
import { useWide } from '@/hooks/use-wide';
import { afterPaint } from '../after-paint';
import { useTextScale } from '../text-fit';
import { clamp, columnLayout } from './geometry';

/** Five columns fit a phone of 360 points, and twelve a desk screen. */
const NARROWEST_COLUMN = { phone: 58, wide: 84 };

interface Settings {
  count: number;
  room: number;
  /** Squeezes every column in, where otherwise they would scroll. */
  fitsAll?: boolean;
  /** Names what the columns show. When it changes, those in view are drawn first. */
  page: string;
}

/** Sideways scrolling happens outside React: only the first column in view is state. */
export function useColumnScroll({ count, room, fitsAll, page }: Settings) {
  const narrowest =
    NARROWEST_COLUMN[useWide() ? 'wide' : 'phone'] * useTextScale();
  const { columnWidth, fitting } = columnLayout(
    count,
    room,
    fitsAll ? 0 : narrowest,
  );
  const view = useRef<ScrollView>(null);
  const offset = useRef(0);
  const [scrollX] = useState(() => new Animated.Value(0));
  const [scrolledPast, setScrolledPast] = useState(0);
  const first = Math.min(scrolledPast, count - fitting);

  useEffect(() => {
    const listener = scrollX.addListener(({ value }) => {
      offset.current = value;
      setScrolledPast(Math.round(value / columnWidth));
    });
    return () => scrollX.removeListener(listener);
  }, [scrollX, columnWidth]);

  const [paintedPage, setPaintedPage] = useState<string>();
  useEffect(
    () => afterPaint(() => startTransition(() => setPaintedPage(page))),
    [page],
  );
  const isPainted = paintedPage === page;

  const onScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: Platform.OS !== 'web',
      }),
    [scrollX],
  );

  const isInView = (index: number) => index >= first && index < first + fitting;

  function scrollTo(wanted: number, animated = false) {
    const x = clamp(wanted, 0, count * columnWidth - room);
    if (!animated) offset.current = x;
    view.current?.scrollTo({ x, animated });
  }

  return {
    sideways: {
      columnWidth,
      fitting,
      first,
      scrollX,
      scrollTo,
      /** What is in view is on the screen, so the rest can be drawn. */
      isPainted,
      offset: () => offset.current,
      /** In view, or within a swipe of it. */
      isNear: (index: number) =>
        index >= first - fitting && index < first + 2 * fitting,
      /** Out of view, while those in view have yet to be painted. */
      canWait: (index: number) => !isPainted && !isInView(index),
      turnPage: (direction: 1 | -1) =>
        scrollTo((first + direction * fitting) * columnWidth, true),
      reveal(index: number) {
        if (!isInView(index))
          scrollTo((index - Math.floor(fitting / 2)) * columnWidth);
      },
    },
    sidewaysProps: {
      ref: view,
      horizontal: true,
      bounces: false,
      showsHorizontalScrollIndicator: false,
      scrollEventThrottle: 16,
      onScroll,
      // A phone can lay the content out after the first request to scroll it.
      onContentSizeChange: () => scrollTo(offset.current),
    },
  };
}

export type Sideways = ReturnType<typeof useColumnScroll>['sideways'];
