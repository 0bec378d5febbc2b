import { tapsCountAgain } from './locators';

/** Gives a tap on the spot where `target` is now, whatever lies there later. */
export async function spotOf(page, target) {
  await target.click({ trial: true });
  const box = await target.boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const hasTouch = await page.evaluate(() => navigator.maxTouchPoints > 0);
  return () => (hasTouch ? page.touchscreen.tap(x, y) : page.mouse.click(x, y));
}

/** The second tap comes as soon as `changed` resolves. The guard's clock stands still meanwhile, however slow the machine is. */
export async function tapTwice(page, tap, changed) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Animation.setPlaybackRate', { playbackRate: 0 });
  await tap();
  await changed();
  await tap();
  await browser.send('Animation.setPlaybackRate', { playbackRate: 1 });
  await tapsCountAgain(page);
}
