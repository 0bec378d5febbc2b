/** Half-open: `end` is not part of the range. */
export interface Range {
  start: number;
  end: number;
}

export const overlaps = (a: Range, b: Range) =>
  a.start < b.end && b.start < a.end;

export const contains = (outer: Range, inner: Range) =>
  outer.start <= inner.start && inner.end <= outer.end;

export const rangeOf = (record: { startAt: string; endAt: string }): Range => ({
  start: Date.parse(record.startAt),
  end: Date.parse(record.endAt),
});

/** Sorts the ranges and joins those that touch or overlap. */
export function mergeRanges(ranges: readonly Range[]): Range[] {
  const merged: Range[] = [];
  for (const { start, end } of [...ranges].sort((a, b) => a.start - b.start)) {
    const last = merged.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else merged.push({ start, end });
  }
  return merged;
}

export function intersectRanges(
  left: readonly Range[],
  right: readonly Range[],
): Range[] {
  return left.flatMap((a) =>
    right
      .filter((b) => overlaps(a, b))
      .map((b) => ({
        start: Math.max(a.start, b.start),
        end: Math.min(a.end, b.end),
      })),
  );
}

export function subtractRanges(
  ranges: readonly Range[],
  holes: readonly Range[],
): Range[] {
  const gaps: Range[] = [];
  let start = -Infinity;
  for (const hole of mergeRanges(holes)) {
    gaps.push({ start, end: hole.start });
    start = hole.end;
  }
  return intersectRanges(ranges, [...gaps, { start, end: Infinity }]);
}

export const totalLength = (ranges: readonly Range[]) =>
  ranges.reduce((sum, { start, end }) => sum + end - start, 0);
