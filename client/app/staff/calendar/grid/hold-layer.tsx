import type { Block, CalendarAppointment, Schedule } from '@barbershop/core';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  PointerType,
} from 'react-native-gesture-handler';
import { useToast } from '@/components/toast';
import { useTranslation } from 'react-i18next';
import type { Column } from '../data/columns';
import type { Geometry } from './geometry';
import { cellAt, isSameCell, itemsAt } from './hold';
import { HoldPreview } from './hold-preview';
import { useBrowserGestures } from './use-browser-gestures';
import { useDropCheck } from './use-drop-check';
import type { GridScroller } from './use-grid-scroll';
import { useHold, type Hold } from './use-hold';

export interface HoldLayerProps {
  columns: Column[];
  geometry: Geometry;
  scroller: GridScroller;
  schedule: Schedule;
  onHoldChange: (holding: boolean) => void;
  onCreate: (column: Column, minute: number) => void;
  onMove: (
    booking: CalendarAppointment,
    column: Column,
    minute: number,
  ) => void;
  onOpenBooking: (booking: CalendarAppointment) => void;
  onOpenBlock: (block: Block) => void;
  children: ReactNode;
}

const LONG_PRESS_MS = 350;

/** One gesture over the whole grid, for creating and for moving. A drag redraws this layer alone. */
export function HoldLayer({
  columns,
  geometry,
  scroller,
  schedule,
  onHoldChange,
  children,
  ...on
}: HoldLayerProps) {
  const { t } = useTranslation('calendar');
  const toast = useToast();
  const { hold, begin, move, release } = useHold(columns, geometry, scroller);
  const check = useDropCheck(
    hold?.grip.kind === 'booking' ? hold.grip.booking.record : undefined,
    columns,
    schedule,
  );
  const holding = hold !== null;
  const surface = useBrowserGestures(holding);

  useEffect(() => onHoldChange(holding), [holding, onHoldChange]);

  function drop({ grip, cell }: Hold) {
    const column = columns[cell.columnIndex];
    if (!column) return;
    if (grip.kind === 'free') return on.onCreate(column, cell.minute);
    if (grip.kind === 'block') return on.onOpenBlock(grip.block);
    const { record, start } = grip.booking;
    // Put back where it was, it was a slow tap.
    if (isSameCell(cell, { columnIndex: grip.columnIndex, minute: start }))
      return on.onOpenBooking(record);
    const reason = check?.refusalAt(column, cell.minute);
    if (reason)
      toast({ text: t('toasts.notMoved', { reason }), isError: true });
    else on.onMove(record, column, cell.minute);
  }

  const longPress = Gesture.Pan()
    .withTestId('grid hold')
    .activateAfterLongPress(LONG_PRESS_MS)
    .runOnJS(true)
    .onStart(begin)
    .onUpdate(move)
    .onFinalize((_, completed) => {
      const last = release();
      if (last && completed) drop(last);
    });

  // With a mouse, a click on a free slot is enough.
  const click = Gesture.Tap()
    .maxDuration(LONG_PRESS_MS)
    .maxDistance(4)
    .runOnJS(true)
    .onEnd((point, completed) => {
      const { bookings, block } = itemsAt(point, columns, geometry);
      if (
        !completed ||
        point.pointerType !== PointerType.MOUSE ||
        block ||
        bookings.length > 0
      )
        return;
      const grip = { kind: 'free' } as const;
      drop({
        grip,
        cell: cellAt(point, grip, geometry),
        scrolled: scroller.offset(),
      });
    });

  return (
    <View ref={surface}>
      <GestureDetector
        gesture={Gesture.Race(longPress, click)}
        touchAction="manipulation"
      >
        <View
          collapsable={false}
          testID="grid"
          style={{ width: geometry.width, height: geometry.height }}
        >
          {children}
          {hold && (
            <HoldPreview
              {...{ hold, check, columns, geometry }}
              viewportWidth={scroller.viewport.width}
            />
          )}
        </View>
      </GestureDetector>
    </View>
  );
}
