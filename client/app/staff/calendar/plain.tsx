/** Light views for what a day or a week draws by the hundred. The web twin is the reason for them. */
import { useRef } from 'react';
import { Text, View } from 'react-native';
import { Touchable } from '@/components/touchable';
import {
  MAX_TEXT_SCALE,
  type PlainButtonProps,
  type PlainProps,
  type PlainTextProps,
} from './plain-props';

export function PlainView({ look, inline, ...props }: PlainProps) {
  return <View {...props} style={[look, inline]} />;
}

/** One line, cut at its end. */
export function PlainText({ look, inline, fitted, ...props }: PlainTextProps) {
  return (
    <Text
      {...props}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[look, inline]}
    />
  );
}

/** A part of a `PlainText`. */
export function PlainSpan({ look, children }: PlainProps) {
  return <Text style={look}>{children}</Text>;
}

export function PlainButton({
  look,
  inline,
  label,
  onPress,
  ...props
}: PlainButtonProps) {
  const touchedAt = useRef(0);
  return (
    <Touchable
      {...props}
      aria-label={label}
      // A touch is measured from the view that it hits, which must not be a child.
      pointerEvents="box-only"
      onTouchStart={({ nativeEvent }) => {
        touchedAt.current = nativeEvent.locationY;
      }}
      onPress={() => onPress(touchedAt.current)}
      style={[look, inline]}
    />
  );
}
