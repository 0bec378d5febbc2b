import { useRef } from 'react';
import {
  AccessibilityInfo,
  type GestureResponderEvent,
  type NativeTouchEvent,
} from 'react-native';
import { SECOND_TAP } from './second-tap';

type Touch = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>;

let lastTap: (Touch & { control: object }) | undefined;

// VoiceOver activates a control with a touch of its own making.
let screenReaderIsOn = false;
const noteScreenReader = (isOn: boolean) => (screenReaderIsOn = isOn);
void AccessibilityInfo.isScreenReaderEnabled().then(noteScreenReader);
AccessibilityInfo.addEventListener('screenReaderChanged', noteScreenReader);

const follows = (touch: Touch, earlier: Touch) =>
  touch.timestamp - earlier.timestamp < SECOND_TAP.withinMs &&
  Math.hypot(touch.pageX - earlier.pageX, touch.pageY - earlier.pageY) <
    SECOND_TAP.withinPoints;

/** The props of a pressable that ignores a second tap on one spot. */
export function useTapGuard(onPress?: () => void, repeatable = false) {
  // Stays empty for a press by keyboard. The ref also tells one control from another.
  const control = useRef<Touch>(null);
  return {
    onPressIn({ nativeEvent }: GestureResponderEvent) {
      control.current = nativeEvent;
    },
    onPress(release?: GestureResponderEvent) {
      const touch = control.current;
      control.current = null;
      if (touch && !screenReaderIsOn) {
        const stayedPut = repeatable && lastTap?.control === control;
        if (lastTap && follows(touch, lastTap) && !stayedPut) return;
        const { pageX, pageY } = touch;
        const timestamp = release?.nativeEvent.timestamp ?? touch.timestamp;
        lastTap = { pageX, pageY, timestamp, control };
      }
      onPress?.();
    },
  };
}
