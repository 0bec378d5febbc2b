import { useWindowDimensions } from 'react-native';
import { size } from '@/theme/tokens';

/** True on a tablet or a desk screen. */
export const useWide = () => useWindowDimensions().width >= size.wide;
