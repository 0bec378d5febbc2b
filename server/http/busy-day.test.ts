import { MINUTE, toIso } from '@barbershop/core';
import { expect, it } from 'vitest';
import { book, hireBarber, openSalon, succeeds } from '../test/fixtures';
import { useStandIn } from '../test/stand-in';

const standIn = useStandIn({ rateLimits: true });

const DATE = '2027-02-02';
const OPENING = Date.parse(`${DATE}T08:00:00Z`);

// The clock stands still, so the whole day counts against one period of each limit.
it("lets twelve barbers behind one address sign up, sign in and book a day's visits", async () => {
  const { api } = standIn;
  const shop = await openSalon(api);
  const team = [shop.a, shop.b];
  while (team.length < 12)
    team.push(await hireBarber(shop, { serviceIds: [shop.cut.id] }));
  const day = `/salons/${shop.salon.id}/calendar?from=${DATE}&to=${DATE}`;

  for (const { id, account } of team) {
    const { email, password } = account;
    for (const typo of ['first typo', 'second typo']) {
      const { status } = await api.post('/auth/login', {
        email,
        password: typo,
      });
      expect(status).toBe(401);
    }
    await succeeds(api.post('/auth/login', { email, password }));
    for (let visit = 0; visit < 13; visit++) {
      await book(account, shop, toIso(OPENING + visit * 30 * MINUTE), {
        staffId: id,
        newClient: { name: `Client ${visit}` },
      });
      await succeeds(account.api.get(day));
    }
  }
  expect((await succeeds(shop.owner.api.get(day))).appointments).toHaveLength(
    156,
  );
});
