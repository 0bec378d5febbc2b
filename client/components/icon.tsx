import Feather from '@expo/vector-icons/Feather';
import { colors } from '@/theme/tokens';

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Always decoration: the control or the text beside it carries the label. */
export function Icon({ name, size = 18, color = colors.secondary }: Props) {
  return <Feather name={name} size={size} color={color} aria-hidden />;
}
