import { render, screen } from '@testing-library/react-native';
import { HourRuling, pack, shadeBoxes } from './timeline-parts';

test("react-native-calendars' parts still lay out as the grid expects", () => {
  const overlapping = [
    { start: 600, end: 630 },
    { start: 615, end: 675 },
  ];
  expect(pack(overlapping, 80, 9).map(({ box }) => box)).toEqual([
    { top: 100, left: 0, width: 40, height: 50 },
    { top: 125, left: 40, width: 40, height: 100 },
  ]);
  expect(shadeBoxes([{ start: 0, end: 600 }], 9, 18)).toEqual([
    { top: 0, height: 100 },
  ]);
  render(
    <HourRuling
      topHour={8}
      hours={{ start: 9, end: 18 }}
      gutter={44}
      width={300}
    />,
  );
  expect(
    screen.getByText('10:00', { includeHiddenElements: true }),
  ).toHaveStyle({ top: 194, width: 44 });
});
