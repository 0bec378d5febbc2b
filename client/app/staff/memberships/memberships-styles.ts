import { StyleSheet } from 'react-native';
import { space } from '@/theme/tokens';

export const styles = StyleSheet.create({
  refund: { alignSelf: 'flex-start', marginTop: space.xs },
  tags: { marginTop: space.xs },
  spread: { justifyContent: 'space-between' },
  fields: { alignItems: 'flex-start' },
});
