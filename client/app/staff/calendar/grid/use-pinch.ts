import { useLayoutEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, type Geometry } from './geometry';
import type { Downwards } from './use-time-scroll';
import type { Zoom } from './use-zoom';

/** A pinch stretches the picture that is there, and the grid is drawn at the new scale when it ends. */
export function usePinch(
  zoom: Zoom,
  { height, hourHeight }: Geometry,
  viewportHeight: number,
  downwards: Downwards,
) {
  const [pinching, setPinching] = useState(false);
  const [{ scaleY, translateY, style }] = useState(() => {
    const [scaleY, translateY] = [new Animated.Value(1), new Animated.Value(0)];
    return {
      scaleY,
      translateY,
      style: { transform: [{ translateY }, { scaleY }] },
    };
  });
  /** Between the fingers, in the viewport. */
  const pivot = useRef(viewportHeight / 2);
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
      (offset + pivot.current) * factor - pivot.current,
      0,
      height * factor - viewportHeight,
    );
    // A view is scaled about its middle.
    translateY.setValue((height * (factor - 1)) / 2 + offset - nextOffset);
    scaleY.setValue(factor);
  }

  function notePivot({ allTouches }: { allTouches: { y: number }[] }) {
    const [one, other] = allTouches;
    if (!one || !other) return;
    pivot.current = (one.y + other.y) / 2;
    setPinching(true);
  }

  function settle({ scale }: { scale: number }) {
    if (heightAt(scale) === hourHeight) return;
    downwards.pivotAt(pivot.current);
    zoom.zoomTo(heightAt(scale));
  }

  return {
    pinching,
    style,
    gesture: Gesture.Pinch()
      .withTestId('grid pinch')
      .runOnJS(true)
      .onTouchesDown(notePivot)
      .onUpdate(stretch)
      .onEnd(settle)
      .onFinalize(() => setPinching(false)),
  };
}
