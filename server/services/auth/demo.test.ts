import { expect, it } from 'vitest';
import { joinAsClient, succeeds } from '../../test/fixtures';
import { useStandIn } from '../../test/stand-in';

const standIn = useStandIn({ sample: 'small' });

const demo = (role) => standIn.api.post('/auth/demo', { role });

async function enterAs(role) {
  const { token, user } = await succeeds(demo(role));
  const api = standIn.api.as(token);
  const { items } = await succeeds(api.get('/salons'));
  return { api, user, salon: items[0] };
}

async function expectNoDemo() {
  expect((await standIn.api.get('/features')).body.demo).toBe(false);
  for (const role of ['owner', 'staff', 'client']) {
    expect((await demo(role)).status).toBe(404);
  }
}

it('opens the sample salon in each role, never as a real person, and only where it is allowed', async () => {
  const { api, context } = standIn;
  const { salon } = await enterAs('owner');
  const visitor = await joinAsClient(api, salon, { email: '0@example.com' });
  expect((await api.get('/features')).body.demo).toBe(true);
  for (const [role, myRole] of [
    ['owner', 'owner'],
    ['staff', 'barber'],
    ['client', 'client'],
  ]) {
    const { user, salon } = await enterAs(role);
    expect(salon.myRole).toBe(myRole);
    expect(user.id).not.toBe(visitor.user.id);
    const signIn = await api.post('/auth/login', {
      email: user.email,
      password: 'anything',
    });
    expect(signIn.status).toBe(401);
  }

  context.demo = false;
  await expectNoDemo();
});

it("moves on to the next account when one is deleted, and ends with the owner's", async () => {
  for (const role of ['client', 'staff']) {
    const { api, user } = await enterAs(role);
    await succeeds(api.delete('/me'));
    expect((await enterAs(role)).user.id).not.toBe(user.id);
  }

  const { api, salon } = await enterAs('owner');
  await succeeds(api.post(`/salons/${salon.id}/close`));
  await api.setClock('2029-01-01T00:00:00Z');
  await succeeds(api.delete('/me'));
  await expectNoDemo();
});
