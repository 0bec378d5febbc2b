import { useEffect, useRef } from 'react';

/** Keeps the browser from scrolling under a hold, and from ending one with a click. */
export function useBrowserGestures(holding: boolean) {
  const surface = useRef<HTMLElement>(null);
  // It outlives the hold, because the touch's end and its click come after the drop.
  const held = useRef(false);

  useEffect(() => {
    if (holding) held.current = true;
  }, [holding]);

  useEffect(() => {
    const stop = new AbortController();
    const options = { capture: true, passive: false, signal: stop.signal };
    const listen = (type: string, listener: (event: Event) => void) =>
      surface.current?.addEventListener(type, listener, options);
    const swallow = (event: Event) => {
      if (!held.current) return;
      if (event.cancelable) event.preventDefault();
      if (event.type === 'click') event.stopPropagation();
    };
    for (const type of ['touchmove', 'touchend', 'click'])
      listen(type, swallow);
    for (const type of ['pointerdown', 'keydown'])
      listen(type, () => (held.current = false));
    return () => stop.abort();
  }, []);

  return surface;
}
