import { StyleSheet } from 'react-native';
import { space } from '@/theme/tokens';

export const styles = StyleSheet.create({
  tags: { marginTop: space.xs },
  spread: { justifyContent: 'space-between' },
  fields: { alignItems: 'flex-start' },
});
