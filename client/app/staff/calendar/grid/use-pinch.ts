import { useLayoutEffect, useState } from 'react';
import { Animated, Platform, type ViewStyle } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, type Geometry } from './geometry';
import type { Downwards } from './use-time-scroll';
import type { Zoom } from './use-zoom';

/** Lets a browser stretch the picture without painting it again. */
const OWN_LAYER = Platform.select({
  web: { willChange: 'transform' } as ViewStyle,
});

/** A pinch stretches the picture that is there, and the grid is drawn at the new scale when it ends. */
export function usePinch(
  zoom: Zoom,
  { height, hourHeight }: Geometry,
  viewportHeight: number,
  downwards: Downwards,
) {
  /** Between the fingers, in the viewport, while two are down. */
  const [between, setBetween] = useState<number>();
  const pinching = between !== undefined;
  const pivot = between ?? viewportHeight / 2;
  const [{ scaleY, translateY, style }] = useState(() => {
    const [scaleY, translateY] = [new Animated.Value(1), new Animated.Value(0)];
    return {
      scaleY,
      translateY,
      style: { transform: [{ translateY }, { scaleY }] },
    };
  });
  const heightAt = (scale: number) =>
    clamp(hourHeight * scale, zoom.lowest, zoom.highest);

  useLayoutEffect(() => {
    if (pinching) return;
    scaleY.setValue(1);
    translateY.setValue(0);
  }, [pinching, hourHeight, scaleY, translateY]);

  function stretch({ scale }: { scale: number }) {
    const factor = heightAt(scale) / hourHeight;
    const offset = downwards.offset();
    const nextOffset = clamp(
      (offset + pivot) * factor - pivot,
      0,
      height * factor - viewportHeight,
    );
    // A view is scaled about its middle.
    translateY.setValue((height * (factor - 1)) / 2 + offset - nextOffset);
    scaleY.setValue(factor);
  }

  function notePivot({ allTouches }: { allTouches: { y: number }[] }) {
    const [one, other] = allTouches;
    if (one && other) setBetween((one.y + other.y) / 2);
  }

  function settle({ scale }: { scale: number }) {
    if (heightAt(scale) === hourHeight) return;
    downwards.pivotAt(pivot);
    zoom.zoomTo(heightAt(scale));
  }

  return {
    pinching,
    style: [style, pinching && OWN_LAYER],
    gesture: Gesture.Pinch()
      .withTestId('grid pinch')
      .runOnJS(true)
      .onTouchesDown(notePivot)
      .onUpdate(stretch)
      .onEnd(settle)
      .onFinalize(() => setBetween(undefined)),
  };
}
