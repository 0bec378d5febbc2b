import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader speak news. Only a browser does so for `role="alert"`. */
export const announce = (text: string) =>
  AccessibilityInfo.announceForAccessibility(text);

export function useAnnouncement(text: string | false | undefined) {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}
