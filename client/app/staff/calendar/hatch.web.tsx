import { colors } from '@/theme/tokens';

const stripes = {
  position: 'absolute',
  inset: 0,
  pointerEvents: 'none',
  backgroundImage: `repeating-linear-gradient(135deg, ${colors.outline} 0 2px, transparent 2px 6px)`,
} as const;

/** In CSS, since react-native-svg would add 14 kB to the first load. */
export function Hatch() {
  return <div style={stripes} />;
}
