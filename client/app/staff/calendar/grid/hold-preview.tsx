import { clockOfMinute, type Range } from '@barbershop/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/text';
import { colors, radius, shadow, space, tones } from '@/theme/tokens';
import type { Column } from '../data/columns';
import { BookingCard } from './booking-card';
import {
  STEP_MIN,
  bandOf,
  clamp,
  heightOf,
  yOf,
  type Geometry,
} from './geometry';
import { isSameCell } from './hold';
import type { DropCheck } from './use-drop-check';
import type { Hold } from './use-hold';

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

interface Props {
  hold: Hold;
  check: DropCheck | undefined;
  columns: Column[];
  geometry: Geometry;
  viewportWidth: number;
}

const LABEL = { width: 220, rise: 52 };

/** The places where a carried booking fits, its ghost, and a label above the finger. */
export function HoldPreview({
  hold: { grip, cell, scrolled },
  check,
  columns,
  geometry,
  viewportWidth,
}: Props) {
  const { t } = useTranslation('calendar');
  const column = columns[cell.columnIndex];
  if (!column || grip.kind === 'block') return null;

  const booking = grip.kind === 'booking' ? grip.booking : undefined;
  const isHome =
    grip.kind === 'booking' &&
    isSameCell(cell, {
      columnIndex: grip.columnIndex,
      minute: grip.booking.start,
    });
  const refusal = isHome ? null : check?.refusalAt(column, cell.minute);
  const { columnWidth: width } = geometry;
  const height = heightOf(booking ? booking.end - booking.start : STEP_MIN);
  const [x, y] = [cell.columnIndex * width, yOf(cell.minute, geometry)];
  const labelX = clamp(
    x + (width - LABEL.width) / 2,
    scrolled.x,
    scrolled.x + viewportWidth - LABEL.width,
  );
  const labelY =
    y - LABEL.rise >= scrolled.y ? y - LABEL.rise : y + height + space.xl;
  const when = clockOfMinute(cell.minute);

  return (
    <View style={styles.layer}>
      {check && <Fits fits={check.fits} geometry={geometry} />}
      <View
        style={[
          styles.ghost,
          Boolean(refusal) && styles.refusedGhost,
          { width, height, transform: [{ translateX: x }, { translateY: y }] },
        ]}
      >
        {booking && (
          <BookingCard
            booking={booking.record}
            startMinute={cell.minute}
            {...{ width, height }}
            aria-hidden
            tabIndex={-1}
            style={styles.carried}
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
          style={[styles.label, Boolean(refusal) && styles.refusedLabel]}
        >
          {refusal
            ? `${when} · ${refusal}`
            : t('withBarber', { when, barber: column.barber.name })}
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
    borderWidth: 2,
    borderRadius: radius.sm + 2,
    borderColor: tones.staff.strong,
    backgroundColor: tones.staff.edge,
  },
  carried: { flex: 1 },
  refusedGhost: { borderColor: tones.danger.strong },
  labelRow: { ...floating, width: LABEL.width, alignItems: 'center' },
  label: {
    overflow: 'hidden',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.toast,
  },
  refusedLabel: { backgroundColor: tones.danger.strong },
});
