import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line, Pattern, Rect } from 'react-native-svg';
import { colors } from '@/theme/tokens';

/** Fills its parent with the stripes of blocked time. */
export function Hatch() {
  const id = `hatch${useId().replace(/\W/g, '')}`;
  return (
    <Svg
      aria-hidden
      pointerEvents="none"
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
    >
      <Pattern
        id={id}
        width={6}
        height={6}
        patternUnits="userSpaceOnUse"
        patternTransform="rotate(45)"
      >
        <Line
          x1={3}
          y1={0}
          x2={3}
          y2={6}
          stroke={colors.outline}
          strokeWidth={2}
        />
      </Pattern>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}
