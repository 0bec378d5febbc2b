import { useEffect, useEffectEvent, useRef } from 'react';

/** Moves the focus into a docked panel and back, and closes the panel on Escape. */
export function usePanelKeyboard(docked: boolean, onDismiss: () => void) {
  const panel = useRef<HTMLElement>(null);
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!docked) return;
    const opener = document.activeElement;
    panel.current?.querySelector('button')?.focus({ preventScroll: true });
    const onKeyDown = ({ key }: KeyboardEvent) => {
      const isUnderModal = document.querySelector('[aria-modal]') !== null;
      if (key === 'Escape' && !isUnderModal) dismiss();
    };
    // On its way down, since a text field keeps its keys from bubbling.
    document.addEventListener('keydown', onKeyDown, true);
    return () => {
      document.removeEventListener('keydown', onKeyDown, true);
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    };
  }, [docked]);
  return panel;
}
