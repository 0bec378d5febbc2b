/** A phone ends an app's timers and requests along with it. Unmounting does not. */
import { getAdapter } from 'axios';
import { http } from '@/services/http';

const timers = new Set();
let running = new AbortController();

for (const name of ['setTimeout', 'setInterval']) {
  const startTimer = globalThis[name];
  globalThis[name] = (...args) => {
    const timer = startTimer(...args);
    timers.add(timer);
    return timer;
  };
}

const request = getAdapter('fetch');
http.defaults.adapter = (config) => {
  const { signal } = running;
  const neverIfEnded = () => signal.aborted && new Promise(() => {});
  return request(config).finally(neverIfEnded);
};

export function endAppProcess() {
  running.abort();
  running = new AbortController();
  timers.forEach(clearTimeout);
  timers.clear();
}
