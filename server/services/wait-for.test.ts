import { expect, it } from 'vitest';
import { LocalSignals } from '../adapters/signals';
import { waitFor } from './wait-for';

const never = new AbortController().signal;

it('does not miss a change that comes during a read', async () => {
  const signals = new LocalSignals();
  let reads = 0;
  const value = await waitFor({ signals }, 'topic', never, async () => {
    if (++reads > 1) return 'news';
    signals.publish('topic');
    await new Promise(setImmediate);
  });
  expect([value, reads]).toEqual(['news', 2]);
});

it('gives nothing once it is aborted', async () => {
  const context = { signals: new LocalSignals() };
  const signal = AbortSignal.timeout(1);
  expect(await waitFor(context, 'topic', signal, async () => {})).toBe(
    undefined,
  );
});
