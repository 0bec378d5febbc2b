import { StyleSheet } from 'react-native';
import { colors } from '@/theme/tokens';

export const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.ground },
  fill: { flex: 1, minWidth: 0 },
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.surface },
});
