import type { Block, CalendarAppointment, Range } from '@barbershop/core';
import {
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, View } from 'react-native';
import { useWide } from '@/hooks/use-wide';
import type { Column } from '../data/columns';
import { GUTTER, columnWidthFor, geometryOf, heightOf, yOf } from './geometry';
import { GridColumn } from './grid-column';
import { GridHeads, type Head } from './grid-heads';
import { HoldLayer, type HoldLayerProps } from './hold-layer';
import { NowDots, NowLabel, NowLine } from './now-line';
import { styles } from './time-grid-styles';
import { HourRuling } from './timeline-parts';
import { useGridScroll } from './use-grid-scroll';

/** Where the grid should scroll to. It scrolls when it opens and once for each `key`. */
export interface GridFocus {
  /** Null while the wanted booking is not in the grid. */
  key: number | null;
  minute: number;
  columnIndex: number;
}

interface Props extends Pick<
  HoldLayerProps,
  'schedule' | 'onCreate' | 'onMove'
> {
  columns: Column[];
  heads: Head[];
  /** In hours. */
  hours: Range;
  /** Squeezes every column in, where otherwise they would scroll sideways. */
  fitsAll: boolean;
  focus: GridFocus;
  selectedId: string | undefined;
  corner: ReactNode;
  onOpenBooking: (booking: CalendarAppointment) => void;
  onOpenBlock: (block: Block) => void;
}

/** Mounted beyond each side of the viewport, so that scrolling finds them drawn. */
const SPARE_COLUMNS = 2;
/** How far below the top the focused time lands: clear of a sheet, with the last visit in view. */
const FOCUS_INSET = 90;

export function TimeGrid({
  columns,
  heads,
  hours,
  fitsAll,
  focus,
  selectedId,
  corner,
  ...handlers
}: Props) {
  const { t } = useTranslation('calendar');
  const wide = useWide();
  const { scroller, scrollX, left, verticalProps, horizontalProps } =
    useGridScroll();
  const [holding, setHolding] = useState(false);
  const { viewport } = scroller;
  const count = columns.length;
  const columnWidth = fitsAll
    ? viewport.width / count
    : columnWidthFor(count, viewport.width);
  const { start, end } = hours;
  const geometry = useMemo(
    () => geometryOf({ start, end }, columnWidth, count),
    [start, end, columnWidth, count],
  );
  const measured = viewport.width > 0 && viewport.height > 0;

  // New opening hours move the grid's top, and the time in view stays where it is.
  const firstHour = useRef(start);
  const keepTimeInView = useEffectEvent(() => {
    const added = heightOf((firstHour.current - start) * 60);
    firstHour.current = start;
    if (added) scroller.scrollTo({ y: scroller.offset().y + added }, geometry);
  });
  useLayoutEffect(() => keepTimeInView(), [start]);

  const focused = useRef<GridFocus['key']>(undefined);
  const scrollToFocus = useEffectEvent(() => {
    if (
      focused.current !== undefined &&
      (focus.key === null || focus.key === focused.current)
    )
      return;
    focused.current = focus.key;
    const x = (focus.columnIndex + 0.5) * columnWidth - viewport.width / 2;
    scroller.scrollTo(
      { x, y: yOf(focus.minute, geometry) - FOCUS_INSET },
      geometry,
    );
  });
  useLayoutEffect(() => {
    if (measured) scrollToFocus();
  }, [focus.key, measured]);

  const first = Math.floor(left / columnWidth) - SPARE_COLUMNS;
  const last =
    Math.floor((left + viewport.width) / columnWidth) + SPARE_COLUMNS - 1;
  const turnPage = (direction: number) => () =>
    scroller.scrollTo(
      { x: scroller.offset().x + direction * (viewport.width - columnWidth) },
      geometry,
      true,
    );

  return (
    <View style={styles.frame}>
      <GridHeads
        {...{ heads, columnWidth, scrollX, corner }}
        onEarlier={wide && left > 0 ? turnPage(-1) : undefined}
        onLater={
          wide && left + viewport.width < geometry.width - 1
            ? turnPage(1)
            : undefined
        }
      />
      <ScrollView
        {...verticalProps}
        role="region"
        aria-label={t('grid.label')}
        tabIndex={0}
        scrollEnabled={!holding}
        contentContainerStyle={[styles.body, { height: geometry.height }]}
      >
        <HourRuling
          topHour={geometry.topHour}
          hours={hours}
          gutter={GUTTER}
          width={viewport.width}
        />
        <Animated.ScrollView
          {...horizontalProps}
          horizontal
          bounces={false}
          scrollEnabled={!holding}
          showsHorizontalScrollIndicator={false}
          style={styles.columns}
        >
          {measured && (
            <HoldLayer
              {...handlers}
              {...{ columns, geometry, scroller }}
              onHoldChange={setHolding}
            >
              <NowLine columns={columns} geometry={geometry} />
              {columns.map(
                (column, index) =>
                  index >= first &&
                  index <= last && (
                    <GridColumn
                      key={column.key}
                      {...{ column, index, geometry }}
                      selectedId={
                        column.bookings.find(
                          ({ record }) => record.id === selectedId,
                        )?.record.id
                      }
                      onOpenBooking={handlers.onOpenBooking}
                      onOpenBlock={handlers.onOpenBlock}
                    />
                  ),
              )}
              <NowDots columns={columns} geometry={geometry} />
            </HoldLayer>
          )}
        </Animated.ScrollView>
        <NowLabel columns={columns} geometry={geometry} />
      </ScrollView>
    </View>
  );
}
