import * as Haptics from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';
import type { Column } from '../data/columns';
import { clamp, type Geometry, type Point } from './geometry';
import { cellAt, gripAt, isSameCell, type Cell, type Grip } from './hold';
import type { GridScroller } from './use-grid-scroll';

export interface Hold {
  grip: Grip;
  cell: Cell;
  /** The part of the grid in view, which the label keeps within. */
  scrolled: Point;
}

interface Touch extends Point {
  absoluteX: number;
  absoluteY: number;
}

interface Tracking {
  hold: Hold;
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

/** Follows a held finger. State changes only when it crosses into another cell. */
export function useHold(
  columns: Column[],
  geometry: Geometry,
  scroller: GridScroller,
) {
  const [hold, setHold] = useState<Hold | null>(null);
  const tracking = useRef<Tracking | null>(null);

  function follow(current: Tracking) {
    const scrolled = scroller.offset();
    const point = {
      x: current.finger.x + scrolled.x,
      y: current.finger.y + scrolled.y,
    };
    const cell = cellAt(point, current.hold.grip, geometry);
    if (isSameCell(cell, current.hold.cell)) return;
    current.hold = { ...current.hold, cell, scrolled };
    setHold(current.hold);
    void Haptics.selectionAsync();
  }

  useEffect(() => {
    if (!hold) return;
    let frame = requestAnimationFrame(function scrollAtEdges() {
      frame = requestAnimationFrame(scrollAtEdges);
      const current = tracking.current;
      if (!current) return;
      const dx = edgeSpeed(current, 'x', scroller.viewport.width);
      const dy = edgeSpeed(current, 'y', scroller.viewport.height);
      if (dx === 0 && dy === 0) return;
      const { x, y } = scroller.offset();
      scroller.scrollTo({ x: x + dx, y: y + dy }, geometry);
      follow(current);
    });
    return () => cancelAnimationFrame(frame);
  });

  return {
    hold,
    begin(touch: Touch) {
      const scrolled = scroller.offset();
      const finger = { x: touch.x - scrolled.x, y: touch.y - scrolled.y };
      const grip = gripAt(touch, columns, geometry);
      tracking.current = {
        hold: { grip, cell: cellAt(touch, grip, geometry), scrolled },
        origin: {
          x: touch.absoluteX - finger.x,
          y: touch.absoluteY - finger.y,
        },
        pressed: finger,
        finger,
      };
      setHold(tracking.current.hold);
      void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    },
    move(touch: Touch) {
      const current = tracking.current;
      if (!current) return;
      current.finger = {
        x: touch.absoluteX - current.origin.x,
        y: touch.absoluteY - current.origin.y,
      };
      follow(current);
    },
    /** Gives the hold as it stood at the last moment. */
    release() {
      const last = tracking.current?.hold;
      tracking.current = null;
      setHold(null);
      return last;
    },
  };
}
