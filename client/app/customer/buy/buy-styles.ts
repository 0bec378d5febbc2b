import { StyleSheet } from 'react-native';
import { space } from '@/theme/tokens';

export const styles = StyleSheet.create({ choose: { marginTop: space.sm } });
