import { afterAll, beforeAll, expect, it } from 'vitest';
import {
  PASSWORD,
  addPlan,
  mailedCode,
  openSalon,
  signUp,
  succeeds,
} from '../../test/fixtures';
import {
  describeWithPostgres,
  scratchPostgres,
  startServerProcess,
} from '../../test/processes';
import { START_OF_TESTS } from '../../test/stand-in';

describeWithPostgres('accounts with two server processes', () => {
  let database;
  let servers;

  beforeAll(async () => {
    database = await scratchPostgres();
    servers = await Promise.all(
      [1, 2].map(() =>
        startServerProcess({ database: database.url, rateLimits: true }),
      ),
    );
    await Promise.all(servers.map(({ api }) => api.setClock(START_OF_TESTS)));
  });
  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await database.drop();
  });

  it('share the count of wrong passwords', async () => {
    const guess = { email: 'nobody@example.com', password: 'a wrong one' };
    const answers = await Promise.all(
      Array.from({ length: 16 }, (_, n) =>
        servers[n % 2].api.post('/auth/login', guess),
      ),
    );
    expect(answers.filter(({ status }) => status === 401)).toHaveLength(10);
    expect(answers.filter(({ status }) => status === 429)).toHaveLength(6);
  });

  it('leave no token of the old password when a sign-in races a reset', async () => {
    const [one, two] = servers.map(({ api }) => api);
    for (let round = 0; round < 4; round++) {
      const { email } = await signUp(one, 'client');
      const code = await mailedCode(one, email);
      const [, ...signIns] = await Promise.all([
        succeeds(
          one.post('/auth/reset', { email, code, password: 'a brand new one' }),
        ),
        ...[1, 2, 3, 4].map(() =>
          two.post('/auth/login', { email, password: PASSWORD }),
        ),
      ]);
      for (const { body } of signIns) {
        expect((await two.as(body.token).get('/me')).status).toBe(401);
      }
    }
  });

  it('leave nothing of a client whose deletion races their other requests', async () => {
    const [one, two] = servers.map(({ api }) => api);
    const [shop, other] = [await openSalon(one), await openSalon(one)];
    const plan = await addPlan(shop);
    const salonId = shop.salon.id;
    for (let round = 0; round < 10; round++) {
      const { token, api } = await signUp(one, 'client');
      const { clientProfile } = await succeeds(
        api.post('/salons/join', { salonId }),
      );
      const card = `/salons/${salonId}/clients/${clientProfile.id}`;
      const booking = {
        salonId,
        serviceId: shop.cut.id,
        staffId: 'any',
        startAt: '2027-02-09T10:00:00Z',
      };
      const [client, owner] = [two.as(token), two.as(shop.owner.token)];
      const answers = await Promise.all([
        client.post('/appointments', booking),
        owner.post('/appointments', {
          ...booking,
          clientProfileId: clientProfile.id,
        }),
        client.post('/salons/join', { salonId: other.salon.id }),
        api.delete('/me'),
        client.patch('/me', { displayName: 'Celina Renamed' }),
        client.post('/me/push-tokens', { token: `device-${round}` }),
        owner.patch(card, { notes: 'About Celina' }),
        owner.post(`${card}/memberships`, { planId: plan.id }),
      ]);
      expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
      expect(answers[3].status).toBe(204);
    }
    expect(
      await database.query(`
        select name as left_behind from client_profiles where erased_at is null or search_name <> 'deleted client' or notes <> ''
        union all select status from appointments where status <> 'cancelled'
        union all select topic from notifications join users on users.id = user_id where deleted_at is not null
        union all select display_name from users where deleted_at is not null and (display_name <> '' or push_tokens <> '{}')`),
    ).toEqual([]);
  });
});
