import { expect, it } from 'vitest';
import { openSalon } from '../test/fixtures';
import { useStandIn } from '../test/stand-in';

const standIn = useStandIn();

it('moves the clock both ways', async () => {
  for (const now of ['2030-01-01T00:00:00.000Z', '2020-01-01T00:00:00.000Z']) {
    await standIn.api.setClock(now);
    const { headers } = await standIn.api.get('/health');
    expect(headers.get('x-server-time')).toBe(now);
  }
});

it("keeps each address's mail apart", async () => {
  await standIn.api.post('/auth/code', { email: 'a@example.com' });
  await standIn.api.post('/auth/code', { email: 'b@example.com' });
  expect(await standIn.api.mail('A@example.com')).toMatchObject([
    { to: 'a@example.com', text: expect.stringMatching(/\d{6}/) },
  ]);
});

it('refuses until the fault is switched off', async () => {
  await standIn.api.fault('refusing');
  const { status, body } = await standIn.api.get('/health');
  expect([status, body.error.code]).toEqual([503, 'unavailable']);
  await standIn.api.fault('off');
  expect((await standIn.api.get('/health')).status).toBe(200);
});

it('drops connections, held ones too, while unreachable', async () => {
  const { salon, owner } = await openSalon(standIn.api);
  const path = `/salons/${salon.id}/changes`;
  const { revision } = (await owner.api.get(path)).body;
  const held = owner.api.get(`${path}?since=${revision}`).catch(() => 'cut');
  await standIn.api.get('/health');
  await standIn.api.fault('unreachable');
  expect(await held).toBe('cut');
  await expect(standIn.api.get('/health')).rejects.toThrow();
});

it('answers late while slow', async () => {
  await standIn.api.fault('slow');
  const signal = AbortSignal.timeout(200);
  await expect(standIn.api.get('/health', { signal })).rejects.toThrow();
  expect((await standIn.api.get('/health')).status).toBe(200);
});
