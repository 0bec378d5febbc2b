import { sql } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import { deliveries, notifications } from '../../models';
import {
  addClient,
  book,
  joinAsClient,
  openSalon,
  succeeds,
} from '../../test/fixtures';
import { describeWithPostgres } from '../../test/processes';
import { useStandIn } from '../../test/stand-in';
import { settle } from '../../jobs/outbox/deliveries';
import { mergeRecords } from '../clients/merge';
import { changeSalon } from '../salon-change';

describeWithPostgres('an account that is being deleted', () => {
  const standIn = useStandIn();

  const untilWaiting = (count) =>
    vi.waitFor(
      async () => {
        const { rows } = await standIn.context.db.execute(sql`
          select from pg_stat_activity
          where datname = current_database() and wait_event_type = 'Lock'`);
        expect(rows).toHaveLength(count);
      },
      { timeout: 20_000 },
    );

  it('is erased from the record that a merge moves it to meanwhile', async () => {
    const { api, context } = standIn;
    const shop = await openSalon(api);
    const client = await joinAsClient(api, shop.salon);
    const { salonId, id: itemId } = await addClient(shop);
    const fromId = client.clientProfile.id;

    const [deleting] = await changeSalon(context, salonId, async (change) => {
      const deleting = client.api.delete('/me');
      await untilWaiting(1);
      await mergeRecords(change, { salonId, itemId }, { fromId }, 'en');
      return [deleting];
    });

    await succeeds(deleting);
    expect(
      await succeeds(
        shop.owner.api.get(`/salons/${salonId}/clients/${itemId}`),
      ),
    ).toMatchObject({ userId: null, email: null, notes: '' });
  });

  it('does not deadlock with the marking of its notifications as sent', async () => {
    const { api, context } = standIn;
    // Deletion takes the salons in this order, and the notifications come in the other.
    const [first, last] = [await openSalon(api), await openSalon(api)].sort(
      (a, b) => (a.salon.id < b.salon.id ? -1 : 1),
    );
    const client = await joinAsClient(api, first.salon);
    const { clientProfile } = await succeeds(
      client.api.post('/salons/join', { salonId: last.salon.id }),
    );
    for (const [shop, { id }] of [
      [last, clientProfile],
      [first, client.clientProfile],
    ]) {
      await book(shop.owner, shop, '2027-02-09T10:00:00Z', {
        clientProfileId: id,
      });
    }
    await api.runJobs();
    const rows = await context.db.select().from(notifications);
    const sent = rows.map(({ id }) => id);
    await context.db.insert(deliveries).values(
      sent.map((id) => ({
        id,
        notificationId: id,
        channel: 'push',
        recipientId: client.user.id,
        retryAt: '2027-02-02T00:00:00Z',
      })),
    );

    const racing = await changeSalon(context, last.salon.id, async () => {
      const deleting = client.api.delete('/me');
      await untilWaiting(1);
      const marking = settle(context, sent, { wasSent: true });
      await untilWaiting(2);
      return [deleting, marking];
    });

    const [deleted] = await Promise.all(racing);
    expect(deleted.status).toBe(204);
  });
});
