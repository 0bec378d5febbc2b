import { useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler, type View } from 'react-native';

/** Gives a docked panel the dismissal that a modal has by itself. Attach the ref to the panel. */
export function usePanelKeyboard(docked: boolean, onDismiss: () => void) {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!docked) return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        dismiss();
        return true;
      },
    );
    return () => subscription.remove();
  }, [docked]);
  return useRef<View>(null);
}
