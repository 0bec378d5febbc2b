import { StyleSheet } from 'react-native';
import { space } from '@/theme/tokens';

// The scroll frame reaches past the form, so that it does not clip a field's focus ring.
export const styles = StyleSheet.create({
  scroll: { marginHorizontal: -space.xs },
  form: { paddingHorizontal: space.xs, paddingBottom: space.xl },
});
