import { colors } from '@/theme/tokens';

const stripes = {
  position: 'absolute',
  inset: 0,
  pointerEvents: 'none',
  backgroundImage: `repeating-linear-gradient(135deg, ${colors.hairline} 0 2.5px, transparent 2.5px 8px)`,
} as const;

/** In CSS, since react-native-svg would add 14 kB to the first load. */
export function Hatch() {
  return <div style={stripes} />;
}
