import { clockOfMinute, type Range } from '@barbershop/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/text';
import { colors, radius, shadow, space, tones } from '@/theme/tokens';
import { lengthLabel, useCalendarT } from '../booking-label';
import { useServiceLooks } from '../data/use-service-looks';
import { useTextScale } from '../text-fit';
import { BookingCard } from './booking-card';
import { isSameTarget } from './drag';
import { bandOf, clamp, yOf, type Geometry } from './geometry';
import type { Drag, GridFrame } from './use-drag';
import type { DropCheck } from './use-drop-check';

const Fits = memo(function Fits({
  fits,
  geometry,
}: {
  fits: Range[][];
  geometry: Geometry;
}) {
  const { columnWidth } = geometry;
  return (
    <View style={styles.veil}>
      {fits.map((ranges, index) =>
        ranges.map((range) => (
          <View
            key={range.start}
            testID="fits here"
            style={[
              styles.fit,
              bandOf(range, geometry),
              { left: index * columnWidth + 2, width: columnWidth - 3 },
            ]}
          />
        )),
      )}
    </View>
  );
});

interface Props extends Pick<GridFrame, 'columns' | 'geometry' | 'viewport'> {
  drag: Drag;
  check: DropCheck | undefined;
}

const LABEL = { width: 220, rise: 52 };
const GHOST_EDGE = 2;

const VERDICT_COLORS = {
  fits: tones.staff.strong,
  overtime: tones.warning.strong,
  late: tones.warning.strong,
  refused: tones.danger.strong,
};

/** The places where a carried booking fits, its ghost, and a label above the finger. */
export function DragPreview({
  drag,
  check,
  columns,
  geometry,
  viewport,
}: Props) {
  const t = useCalendarT();
  const lookOf = useServiceLooks();
  const textScale = useTextScale();
  const { grip, target, scrolled } = drag;
  const column = columns[target.columnIndex];
  if (!column || grip.kind === 'block') return null;

  const hasMoved = grip.kind !== 'free' && !isSameTarget(target, grip.home);
  const verdict = hasMoved ? check?.verdictAt(column, target) : undefined;
  const color = VERDICT_COLORS[verdict?.kind ?? 'fits'];
  const { columnWidth: width } = geometry;
  const [x, y] = [target.columnIndex * width, yOf(target.start, geometry)];
  const height = yOf(target.end, geometry) - y;
  const labelX = clamp(
    x + (width - LABEL.width) / 2,
    scrolled.x,
    scrolled.x + viewport.width - LABEL.width,
  );
  const labelY =
    y - LABEL.rise >= scrolled.y
      ? y - LABEL.rise
      : Math.min(y + height + space.xl, scrolled.y + viewport.height / 2);

  const when =
    grip.kind === 'edge'
      ? t('glance:drag.until', {
          time: clockOfMinute(target.end),
          length: lengthLabel(t, target.end - target.start),
        })
      : clockOfMinute(target.start);
  const where =
    grip.kind === 'edge'
      ? when
      : t('withBarber', { when, barber: column.barber.name });

  return (
    <View style={styles.layer}>
      {check && <Fits fits={check.fits} geometry={geometry} />}
      <View
        aria-hidden
        style={[
          styles.ghost,
          { width, height, borderColor: color },
          { transform: [{ translateX: x }, { translateY: y }] },
        ]}
      >
        {grip.kind !== 'free' && (
          <BookingCard
            booking={{ ...target, record: grip.booking.record }}
            box={{
              top: 0,
              left: 0,
              width: width - 2 * GHOST_EDGE,
              height: height - 2 * GHOST_EDGE,
            }}
            {...{ lookOf, textScale }}
          />
        )}
      </View>
      <View
        style={[
          styles.labelRow,
          { transform: [{ translateX: labelX }, { translateY: labelY }] },
        ]}
      >
        <Text
          testID="hold label"
          variant="label"
          color={colors.onAccent}
          centered
          style={[styles.label, { backgroundColor: color }]}
        >
          {verdict?.reason ? `${when} · ${verdict.reason}` : where}
        </Text>
      </View>
    </View>
  );
}

const floating = { position: 'absolute', top: 0, left: 0 } as const;

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  veil: { ...StyleSheet.absoluteFill, backgroundColor: colors.veil },
  fit: {
    position: 'absolute',
    borderRadius: radius.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: tones.staff.strong,
    backgroundColor: tones.staff.edge,
  },
  ghost: {
    ...floating,
    ...shadow,
    borderWidth: GHOST_EDGE,
    borderRadius: radius.sm + 1,
    backgroundColor: tones.staff.edge,
  },
  labelRow: { ...floating, width: LABEL.width, alignItems: 'center' },
  label: {
    overflow: 'hidden',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
});
