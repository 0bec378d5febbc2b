import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text';
import { Touchable, type TouchableProps } from '@/components/touchable';
import { useTone, type ToneName } from '@/theme/accent';
import { styles } from './calendar-header-styles';

interface Props extends Pick<TouchableProps, 'onPress' | 'aria-label'> {
  label?: string;
  tone?: ToneName;
  children?: ReactNode;
}

/** A button with a word, as high as the round ones beside it. */
export const HeaderPill = memo(function HeaderPill({
  label,
  tone,
  children,
  ...props
}: Props) {
  const { strong, tint, edge } = useTone(tone);
  return (
    <Touchable {...props} style={styles.pillArea}>
      <View style={[styles.pill, { backgroundColor: tint, borderColor: edge }]}>
        {label ? (
          <Text variant="label" color={strong} maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        ) : null}
        {children}
      </View>
    </Touchable>
  );
});
