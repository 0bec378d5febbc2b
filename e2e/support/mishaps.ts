/** What goes wrong between a finger and the server. */
import { tapsCountAgain } from './locators';
import { expect } from './test';

const isWrite = (request) => request.method() !== 'GET';

/** Collects the paths of the page's writes from now on. */
export function recordWrites(page) {
  const paths = [];
  page.on('request', (request) => {
    if (isWrite(request)) paths.push(new URL(request.url()).pathname);
  });
  return paths;
}

/** Taps, taps again at once, and once more on what `changed` leaves under the finger. */
export async function tapRepeatedly(page, control, changed) {
  await tapsCountAgain(page);
  await expect(control).toBeEnabled();
  await control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await control.boundingBox();
  const spot = [x + width / 2, y + height / 2];
  const hasTouch = await page.evaluate(() => navigator.maxTouchPoints > 0);
  const tap = () =>
    hasTouch ? page.touchscreen.tap(...spot) : page.mouse.click(...spot);

  // The guard runs on the animation clock. With that stopped, a slow machine's taps are quick too.
  const browser = await page.context().newCDPSession(page);
  const setClockRate = (playbackRate) =>
    browser.send('Animation.setPlaybackRate', { playbackRate });
  await setClockRate(0);
  await tap();
  await tap();
  await changed();
  await tap();
  await setClockRate(1);
  await tapsCountAgain(page);
}

/** Keeps other devices' changes from the page, as if they had all come in the last moment. */
export const stayBehind = (page) =>
  page.route(/\/api\/.*\/(changes|pushes)\?since/, () => {});

function interceptWrite(page, url, pass) {
  const { promise: released, resolve: release } = withResolvers();
  const { promise: arrived, resolve: arrive } = withResolvers();
  let isFirst = true;
  const routed = page.route(url, async (route) => {
    if (!isWrite(route.request())) return route.fallback();
    if (!isFirst) return released.then(() => route.fallback());
    isFirst = false;
    const response = await route.fetch();
    arrive();
    return pass(route, response, released);
  });
  return routed.then(() => ({ arrived, release }));
}

function withResolvers() {
  let resolve;
  const promise = new Promise((done) => (resolve = done));
  return { promise, resolve };
}

/** The next write takes effect and its answer is dropped. Later ones wait for `release`. */
export const loseAnswer = (page, url = '**/api/**') =>
  interceptWrite(page, url, (route) => route.abort());

/** The next write takes effect, and its answer waits for `release`. */
export const delayAnswer = (page, url = '**/api/**') =>
  interceptWrite(page, url, (route, response, released) =>
    released.then(() => route.fulfill({ response })),
  );
