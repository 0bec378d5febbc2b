import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { MouseHandlers } from './use-browser-gestures';

/** Follows the mouse, and keeps the browser from scrolling or clicking under a drag or a pinch. */
export function useBrowserGestures(dragging: boolean, mouse: MouseHandlers) {
  const surface = useRef<HTMLElement>(null);
  const [hasMouse, setHasMouse] = useState(
    () => matchMedia('(hover: hover)').matches,
  );
  // It outlives the drag, because the touch's end and its click come after the drop.
  const dragged = useRef(false);
  const onHover = useEffectEvent(mouse.onHover);
  const onBareClick = useEffectEvent(mouse.onBareClick);

  useEffect(() => {
    if (dragging) dragged.current = true;
  }, [dragging]);

  useEffect(() => {
    const grid = surface.current;
    if (!grid) return;
    const stop = new AbortController();
    const listen = <Type extends keyof HTMLElementEventMap>(
      types: Type[],
      listener: (event: HTMLElementEventMap[Type]) => void,
    ) => {
      const options = { capture: true, passive: false, signal: stop.signal };
      for (const type of types) grid.addEventListener(type, listener, options);
    };
    const pointOf = ({ clientX, clientY }: MouseEvent) => {
      const { left, top } = grid.getBoundingClientRect();
      return { x: clientX - left, y: clientY - top };
    };
    let byMouse = false;

    listen(['pointerover'], ({ pointerType }) => {
      byMouse = pointerType === 'mouse';
      setHasMouse(byMouse);
    });
    listen(['pointerdown', 'keydown'], () => (dragged.current = false));
    listen(['pointerdown', 'wheel'], () => onHover());
    listen(['pointerleave'], ({ target }) => target === grid && onHover());
    listen(['pointermove'], (event) => {
      if (byMouse && !event.buttons && event.target instanceof HTMLElement)
        event.target.style.cursor = onHover(pointOf(event)) ?? '';
    });
    listen(['touchmove', 'touchend'], (event) => {
      if (event.cancelable && (dragged.current || event.touches.length > 1))
        event.preventDefault();
    });
    listen(['click'], (event) => {
      if (dragged.current) event.stopPropagation();
      else if (byMouse && !(event.target as Element).closest('button'))
        onBareClick(pointOf(event));
    });
    return () => stop.abort();
  }, []);

  return { surface, hasMouse };
}
