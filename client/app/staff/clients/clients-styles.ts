import { StyleSheet } from 'react-native';
import { space } from '@/theme/tokens';

export const styles = StyleSheet.create({
  heading: { marginTop: space.sm },
});
