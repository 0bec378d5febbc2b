import { StyleSheet } from 'react-native';
import { space } from '@/theme/tokens';

export const styles = StyleSheet.create({
  inviteCode: { fontSize: 28, lineHeight: 36, letterSpacing: 4 },
  shrinks: { flexShrink: 1 },
  spread: { justifyContent: 'space-between' },
  heading: { marginTop: space.sm },
});
