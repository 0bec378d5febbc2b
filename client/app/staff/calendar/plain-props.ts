import type { ReactNode } from 'react';
import type { TextStyle, ViewStyle } from 'react-native';

/** A card's height is its length, so its text cannot grow further. The list follows any text size. */
export const MAX_TEXT_SCALE = 1.3;

export interface PlainProps {
  /** One entry of a style sheet. */
  look: ViewStyle & TextStyle;
  /** What differs from one element to the next. These mean the same in CSS. */
  inline?: {
    top?: number;
    left?: number;
    width?: number;
    height?: number;
    fontSize?: number;
    color?: string;
    backgroundColor?: string;
    borderLeftColor?: string;
  };
  testID?: string;
  children?: ReactNode;
}

export interface PlainTextProps extends PlainProps {
  /** It was chosen to fit. A browser is spared clipping it, which is slow. */
  fitted?: boolean;
}

export interface PlainButtonProps extends PlainProps {
  label: string;
  /** Gets how far below its top edge it was pressed, which is 0 for a key. */
  onPress: (y: number) => void;
}
