import fc from 'fast-check';
import { expect, it } from 'vitest';
import { forAll } from '../test/wall-clock';
import {
  contains,
  intersectRanges,
  mergeRanges,
  overlaps,
  subtractRanges,
  totalLength,
} from './ranges';

const range = fc
  .tuple(fc.nat(40), fc.integer({ min: 1, max: 12 }))
  .map(([start, length]) => ({ start, end: start + length }));
const ranges = fc.array(range, { maxLength: 6 });

const POINTS = Array.from({ length: 52 }, (_, point) => point);
const pointsOf = (list) =>
  POINTS.filter((point) =>
    list.some(({ start, end }) => start <= point && point < end),
  );

it('overlaps and contains as sets of points do', () => {
  forAll(fc.tuple(range, range), ([a, b]) => {
    const isInA = (point) => pointsOf([a]).includes(point);
    expect(overlaps(a, b)).toBe(pointsOf([b]).some(isInA));
    expect(contains(a, b)).toBe(pointsOf([b]).every(isInA));
  });
});

it('merges into sorted ranges that do not touch, and leaves its input alone', () => {
  forAll(ranges, (list) => {
    const before = structuredClone(list);
    const merged = mergeRanges(list);
    expect(pointsOf(merged)).toEqual(pointsOf(list));
    expect(totalLength(merged)).toBe(pointsOf(list).length);
    merged.slice(1).forEach(({ start }, index) => {
      expect(start).toBeGreaterThan(merged[index].end);
    });
    expect(list).toEqual(before);
  });
});

it('splits ranges into what others cover and what they leave', () => {
  forAll(fc.tuple(ranges, ranges), ([left, right]) => {
    const isCovered = (point) => pointsOf(right).includes(point);
    const covered = intersectRanges(left, right);
    const rest = subtractRanges(left, right);
    expect(pointsOf(covered)).toEqual(pointsOf(left).filter(isCovered));
    expect(pointsOf(rest)).toEqual(
      pointsOf(left).filter((point) => !isCovered(point)),
    );
    expect([...covered, ...rest].filter((r) => r.start >= r.end)).toEqual([]);
  });
});
