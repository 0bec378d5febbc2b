import type { Calendar, CalendarAppointment, Range } from '@barbershop/core';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Column } from '../data/columns';
import type { Openers } from '../view-props';
import {
  gripAt,
  isSameTarget,
  itemsAt,
  targetAt,
  type BookingGrip,
} from './drag';
import { DragPreview } from './drag-preview';
import type { Point } from './geometry';
import { HoverCard } from './hover-card';
import { useBrowserGestures } from './use-browser-gestures';
import { scrolledIn, useDrag, type Drag, type GridFrame } from './use-drag';
import { useDropCheck, type Verdict } from './use-drop-check';

/** A booking that was let go somewhere new. */
export interface Drop {
  booking: CalendarAppointment;
  by: BookingGrip['kind'];
  column: Column;
  minutes: Range;
  verdict: Verdict;
}

export interface DragLayerProps extends GridFrame {
  calendar: Calendar;
  openers: Openers;
  onDrop: (drop: Drop) => void;
  onDraggingChange: (dragging: boolean) => void;
  children: ReactNode;
}

const LONG_PRESS_MS = 350;
/** Less than this is a click with an unsteady hand. */
const MOUSE_TRAVEL = 4;

/** One gesture over the whole grid, for creating, moving and resizing. A drag redraws this layer alone. */
export function DragLayer(props: DragLayerProps) {
  const { columns, geometry, viewport, openers, onDraggingChange } = props;
  const { drag, touchDown, start, move, release } = useDrag(props);
  const { check, checkOf } = useDropCheck(drag?.grip, columns, props.calendar);
  const dragging = drag !== null;
  useEffect(() => onDraggingChange(dragging), [dragging, onDraggingChange]);

  function drop({ grip, target }: Pick<Drag, 'grip' | 'target'>) {
    const column = columns[target.columnIndex];
    if (!column) return;
    if (grip.kind === 'free') return openers.onCreateAt(column, target.start);
    if (grip.kind === 'block') return openers.onOpenBlock(grip.block);
    const booking = grip.booking.record;
    // Put back where it was, it was a slow tap.
    if (isSameTarget(target, grip.home)) return openers.onOpenBooking(booking);
    const verdict = checkOf(grip).verdictAt(column, target);
    props.onDrop({ booking, by: grip.kind, column, minutes: target, verdict });
  }

  const [hover, setHover] = useState<{
    id: string;
    point: Point;
    scrolled: Point;
  }>();
  const { surface, hasMouse } = useBrowserGestures(dragging, {
    onHover(point) {
      if (!point) return void setHover(undefined);
      const id = itemsAt(point, columns, geometry).card?.record.id;
      if (id !== hover?.id)
        setHover(id ? { id, point, scrolled: scrolledIn(props) } : undefined);
      const { kind } = gripAt(point, columns, geometry, true);
      return kind === 'edge' ? 'ns-resize' : undefined;
    },
    onBareClick(point) {
      const grip = { kind: 'free' } as const;
      drop({ grip, target: targetAt(point, grip, columns, geometry) });
    },
  });
  const hovered = hover && itemsAt(hover.point, columns, geometry);

  const pan = () =>
    Gesture.Pan()
      .maxPointers(1)
      .runOnJS(true)
      .onBegin(touchDown)
      .onStart(start)
      .onUpdate(move)
      .onEnd((_, completed) => {
        const last = release();
        if (last && completed) drop(last);
      });
  const gesture = Gesture.Race(
    pan().withTestId('grid hold').activateAfterLongPress(LONG_PRESS_MS),
    pan().enabled(hasMouse).minDistance(MOUSE_TRAVEL),
  );

  return (
    <View ref={surface}>
      <GestureDetector gesture={gesture} touchAction="manipulation">
        <View
          collapsable={false}
          testID="grid"
          style={{ width: geometry.width, height: geometry.height }}
        >
          {props.children}
          {drag && (
            <DragPreview {...{ drag, check, columns, geometry, viewport }} />
          )}
          {hover && hovered?.card?.record.id === hover.id && (
            <HoverCard
              key={hover.id}
              {...hover}
              booking={hovered.card}
              barber={columns[hovered.columnIndex]?.barber.name ?? ''}
              viewport={viewport}
            />
          )}
        </View>
      </GestureDetector>
    </View>
  );
}
