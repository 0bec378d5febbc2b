import * as Haptics from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';
import { PointerType } from 'react-native-gesture-handler';
import type { Column } from '../data/columns';
import { gripAt, isSameTarget, targetAt, type Grip, type Target } from './drag';
import { clamp, type Geometry, type Point, type Size } from './geometry';
import type { Sideways } from './use-column-scroll';
import type { Downwards } from './use-time-scroll';

export interface GridFrame {
  columns: Column[];
  geometry: Geometry;
  viewport: Size;
  sideways: Sideways;
  downwards: Downwards;
}

export interface Drag {
  grip: Grip;
  target: Target;
  /** The part of the grid in view, which the label keeps within. */
  scrolled: Point;
}

interface Touch extends Point {
  absoluteX: number;
  absoluteY: number;
  pointerType?: PointerType;
}

interface Tracking {
  drag: Drag;
  /** The viewport's corner on the screen. */
  origin: Point;
  /** In the viewport, which is where they stay while the grid scrolls under them. */
  pressed: Point;
  finger: Point;
}

const EDGE = { x: 36, y: 56 };
const MAX_PIXELS_PER_FRAME = 12;
/** A finger that only trembles near an edge does not scroll. */
const MIN_TRAVEL = 12;

/** Faster the deeper the finger is in the edge that it moved towards. */
function edgeSpeed(
  { pressed, finger }: Tracking,
  axis: keyof Point,
  length: number,
): number {
  const edge = EDGE[axis];
  const travel = finger[axis] - pressed[axis];
  if (travel < -MIN_TRAVEL)
    return -clamp(1 - finger[axis] / edge, 0, 1) * MAX_PIXELS_PER_FRAME;
  if (travel > MIN_TRAVEL)
    return (
      clamp(1 - (length - finger[axis]) / edge, 0, 1) * MAX_PIXELS_PER_FRAME
    );
  return 0;
}

export const scrolledIn = ({ sideways, downwards }: GridFrame) => ({
  x: sideways.offset(),
  y: downwards.offset(),
});

/** Follows a finger or the mouse. State changes only when the target does. */
export function useDrag(frame: GridFrame) {
  const { columns, geometry, viewport, sideways, downwards } = frame;
  const [drag, setDrag] = useState<Drag | null>(null);
  const firstTouch = useRef<Touch>(null);
  const tracking = useRef<Tracking>(null);

  function follow(current: Tracking) {
    const scrolled = scrolledIn(frame);
    const point = {
      x: current.finger.x + scrolled.x,
      y: current.finger.y + scrolled.y,
    };
    const target = targetAt(point, current.drag.grip, columns, geometry);
    if (isSameTarget(target, current.drag.target)) return;
    current.drag = { ...current.drag, target, scrolled };
    setDrag(current.drag);
    void Haptics.selectionAsync();
  }

  useEffect(() => {
    if (!drag) return;
    let request = requestAnimationFrame(function scrollAtEdges() {
      request = requestAnimationFrame(scrollAtEdges);
      const current = tracking.current;
      if (!current) return;
      const dx = edgeSpeed(current, 'x', viewport.width);
      const dy = edgeSpeed(current, 'y', viewport.height);
      if (dx === 0 && dy === 0) return;
      sideways.scrollTo(sideways.offset() + dx);
      downwards.scrollTo(downwards.offset() + dy);
      follow(current);
    });
    return () => cancelAnimationFrame(request);
  });

  function move(touch: Touch) {
    const current = tracking.current;
    if (!current) return;
    current.finger = {
      x: touch.absoluteX - current.origin.x,
      y: touch.absoluteY - current.origin.y,
    };
    follow(current);
  }

  return {
    drag,
    move,
    /** A mouse has left this spot by the time that its drag starts. */
    touchDown(touch: Touch) {
      firstTouch.current = touch;
    },
    start(latest: Touch) {
      const touch = firstTouch.current ?? latest;
      const scrolled = scrolledIn(frame);
      const finger = { x: touch.x - scrolled.x, y: touch.y - scrolled.y };
      const byMouse = latest.pointerType === PointerType.MOUSE;
      const grip = gripAt(touch, columns, geometry, byMouse);
      const target = targetAt(touch, grip, columns, geometry);
      tracking.current = {
        drag: { grip, target, scrolled },
        origin: {
          x: touch.absoluteX - finger.x,
          y: touch.absoluteY - finger.y,
        },
        pressed: finger,
        finger,
      };
      setDrag(tracking.current.drag);
      void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
      move(latest);
    },
    /** Gives the drag as it stood at the last moment. */
    release() {
      const last = tracking.current?.drag;
      tracking.current = null;
      setDrag(null);
      return last;
    },
  };
}
