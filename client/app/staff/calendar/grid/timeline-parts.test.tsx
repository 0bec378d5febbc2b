import { render, screen } from '@testing-library/react-native';
import { HourRuling, pack, shadeBoxes } from './timeline-parts';

const geometry = {
  topHour: 9,
  bottomHour: 18,
  hourHeight: 80,
  columnWidth: 81,
};

test("react-native-calendars' parts still lay out as the grid expects", () => {
  const overlapping = [
    { start: 600, end: 630 },
    { start: 615, end: 675 },
  ];
  expect(pack(overlapping, geometry).map(({ box }) => box)).toEqual([
    { top: 80, left: 0, width: 39, height: 38 },
    { top: 100, left: 40, width: 39, height: 78 },
  ]);
  expect(shadeBoxes([{ start: 0, end: 600 }], geometry)).toEqual([
    { top: 0, height: 80 },
  ]);
  render(<HourRuling geometry={geometry} width={300} />);
  expect(
    screen.getByText('10:00', { includeHiddenElements: true }),
  ).toHaveStyle({ top: 194, width: 44, transform: [{ scaleY: 1.25 }] });
});
