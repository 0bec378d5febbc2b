export function onWake(listener: () => void): () => void {
  const stop = new AbortController();
  const whenVisible = () => {
    if (!document.hidden) listener();
  };
  for (const event of ['visibilitychange', 'online', 'offline']) {
    window.addEventListener(event, whenVisible, { signal: stop.signal });
  }
  return () => stop.abort();
}
