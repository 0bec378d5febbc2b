import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';
import { clamp, minuteAtY, yOf, type Geometry } from './geometry';

/** Scrolling through the day, outside React. The time in view stays put when the scale or the hours change. */
export function useTimeScroll(geometry: Geometry, viewportHeight: number) {
  const view = useRef<ScrollView>(null);
  const offset = useRef(0);
  /** Where the app itself last put the grid. */
  const openedAt = useRef(0);
  /** The point of the viewport that stays put. */
  const pivot = useRef(0);
  const [scrollY] = useState(() => new Animated.Value(0));
  const within = (y: number) => clamp(y, 0, geometry.height - viewportHeight);

  function note(y: number) {
    offset.current = y;
    scrollY.setValue(y);
  }

  function scrollTo(y: number, animated = false) {
    if (!animated) note(within(y));
    view.current?.scrollTo({ y: within(y), animated });
  }

  const drawn = useRef(geometry);
  const keepTimeInView = useEffectEvent(() => {
    const [before, at] = [drawn.current, pivot.current];
    const carried = (y: number) =>
      yOf(minuteAtY(y + at, before), geometry) - at;
    drawn.current = geometry;
    pivot.current = 0;
    openedAt.current = within(carried(openedAt.current));
    if (before !== geometry) scrollTo(carried(offset.current));
  });
  useLayoutEffect(() => keepTimeInView(), [geometry]);

  return {
    downwards: {
      scrollY,
      scrollTo,
      within,
      offset: () => offset.current,
      openAt(y: number) {
        openedAt.current = within(y);
        if (openedAt.current !== offset.current) scrollTo(y);
      },
      /** By more than a slip of the finger. */
      isMovedByUser: () =>
        Math.abs(offset.current - within(openedAt.current)) >
        geometry.hourHeight / 4,
      pivotAt(y: number) {
        pivot.current = y;
      },
    },
    downwardsProps: {
      ref: view,
      scrollEventThrottle: 16,
      // The hours say where the view is, and a browser's bar would take width from the columns.
      showsVerticalScrollIndicator: false,
      onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
        note(nativeEvent.contentOffset.y),
      // A phone can lay the content out after the request to scroll it.
      onContentSizeChange: () => scrollTo(offset.current),
    },
  };
}

export type Downwards = ReturnType<typeof useTimeScroll>['downwards'];
