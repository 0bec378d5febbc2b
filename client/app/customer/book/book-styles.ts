import { StyleSheet } from 'react-native';
import { radius } from '@/theme/tokens';

export const styles = StyleSheet.create({
  step: { flex: 1, height: 4, borderRadius: radius.full },
});
