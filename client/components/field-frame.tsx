import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTone } from '@/theme/accent';
import { colors, fonts, radius, size, space, tones } from '@/theme/tokens';
import { useErrorInView } from './errors-in-view';
import { Row, Stack } from './layout';
import { Text } from './text';

export interface FieldProps {
  label: string;
  /** For a field whose purpose is plain to see; the label is still read out. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message: string | undefined }) {
  const view = useErrorInView(message);
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View ref={view} collapsable={false}>
      <Text role="alert" color={tones.danger.strong}>
        {message}
      </Text>
    </View>
  );
}

/** The label, box and message around any kind of input. */
export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  focused,
  children,
}: FieldProps & { focused?: boolean; children: ReactNode }) {
  const { strong } = useTone();
  const edge = error ? tones.danger.strong : strong;
  return (
    <Stack gap="xs">
      {!hideLabel && <Text variant="label">{label}</Text>}
      <Row
        style={[
          styles.box,
          (focused || Boolean(error)) && { borderColor: edge },
          focused && { boxShadow: `0 0 0 1px ${edge}` },
        ]}
      >
        {children}
      </Row>
      <FieldError message={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Stack>
  );
}

export const inputText = {
  fontFamily: fonts.regular,
  fontSize: 16,
  color: colors.title,
};

const styles = StyleSheet.create({
  box: {
    minHeight: size.control,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
});
