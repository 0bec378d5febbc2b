/** Runs `work` once what has just been drawn is on the screen. Gives the function that calls it off. */
export function afterPaint(work: () => void) {
  let timer: ReturnType<typeof setTimeout>;
  // A frame's callbacks run before its paint, hence the second frame.
  let frame = requestAnimationFrame(() => {
    frame = requestAnimationFrame(() => {
      timer = setTimeout(work);
    });
  });
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}
