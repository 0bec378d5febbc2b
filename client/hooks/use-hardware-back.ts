import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's Back button while `enabled` and the screen is in view. */
export function useHardwareBack(enabled: boolean, onBack: () => void) {
  const goBack = useEffectEvent(onBack);
  const isActive = useIsFocused() && enabled;
  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        goBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isActive]);
}
