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
        width={8}
        height={8}
        patternUnits="userSpaceOnUse"
        patternTransform="rotate(45)"
      >
        <Line
          x1={4}
          y1={0}
          x2={4}
          y2={8}
          stroke={colors.hairline}
          strokeWidth={2.5}
        />
      </Pattern>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}
