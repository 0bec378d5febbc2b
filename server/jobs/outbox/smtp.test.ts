import { HOUR, toIso } from '@barbershop/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { createLog } from '../../adapters/log';
import { deliveries } from '../../models';
import { at, openDesk } from '../../test/bookings';
import { PASSWORD, addClient, succeeds } from '../../test/fixtures';
import { gate, mailThroughSmtp, smtpReply } from '../../test/smtp';
import { useShop } from '../../test/use-shop';
import { BURST } from './courier';

const { standIn, shop, path, asOwner } = useShop(
  { log: createLog('silent'), rateLimits: true },
  openDesk,
);
let smtp;
beforeEach(async () => {
  smtp = await mailThroughSmtp(standIn);
});

const email = 'jan@example.com';
const mailTo = (address) => smtp.received.filter(({ to }) => to === address);
const idsOf = (mails) => new Set(mails.map(({ messageId }) => messageId));
const wait = (delay) =>
  standIn.api.setClock(toIso(standIn.context.clock.now() + delay));

async function retryAll() {
  await standIn.api.runJobs();
  await wait(HOUR);
  await standIn.api.runJobs();
}

function refuseRecipients(code) {
  const attempts = [];
  smtp.habits.onRecipient = (address) => {
    attempts.push(address);
    return smtpReply(code);
  };
  return attempts;
}

describe('a notice', () => {
  it('to someone else does not wait for ten slow mails to one person', async () => {
    const slow = gate();
    smtp.habits.afterData = ({ to }) =>
      to === email ? undefined : slow.opened;
    for (let day = 10; day < 20; day++)
      await shop.book(at('10:00', `2027-02-${day}`));
    await expect.poll(() => smtp.received).toHaveLength(1);
    const other = await addClient(shop, { email });
    await shop.book(at('10:00'), { clientProfileId: other.id });
    await expect.poll(() => mailTo(email)).toHaveLength(1);

    await wait(HOUR);
    slow.open();
    await retryAll();
    expect(mailTo(shop.client.email)).toHaveLength(10);
    expect(idsOf(smtp.received).size).toBe(11);
  });

  it('keeps its Message-ID when the connection drops before the acknowledgement', async () => {
    smtp.habits.afterData = () =>
      smtp.received.length === 1 ? 'drop' : undefined;
    await shop.book(at('10:00'));
    await retryAll();
    await retryAll();
    expect([smtp.received.length, idsOf(smtp.received).size]).toEqual([2, 1]);
  });

  it.each([501, 550, 554])(
    'ends at once on a %d for its recipient',
    async (code) => {
      const attempts = refuseRecipients(code);
      await shop.book(at('10:00'));
      await retryAll();
      expect(attempts).toHaveLength(1);
      expect(await standIn.context.db.$count(deliveries)).toBe(0);
    },
  );

  it('is tried again after a 450', async () => {
    refuseRecipients(450);
    await shop.book(at('10:00'));
    await standIn.api.runJobs();
    delete smtp.habits.onRecipient;
    await retryAll();
    expect(smtp.received).toHaveLength(1);
  });
});

describe('a burst of notices to a staff member', () => {
  async function requestAndCancel(times) {
    for (let count = 0; count < times; count++)
      await shop.act(
        await shop.request(at('10:00')),
        'cancel',
        {},
        shop.client,
      );
  }

  it('goes as one mail after the first, and as a push each', async () => {
    await shop.request(at('09:00'));
    await expect.poll(() => mailTo(shop.owner.email)).toHaveLength(1);
    for (const pushes of [11, 21]) {
      await requestAndCancel(5);
      await expect
        .poll(() => standIn.api.pushes(shop.owner.user.id))
        .toHaveLength(pushes);
    }
    expect(mailTo(shop.owner.email)).toHaveLength(1);

    await wait(BURST);
    await shop.book(at('12:00'));
    await expect.poll(() => mailTo(shop.owner.email)).toHaveLength(2);
    const { subject, text } = mailTo(shop.owner.email)[1];
    expect(subject).toBe('Sharp Corner: 20 booking updates');
    expect(text.match(/Celina Client: Cut with A/g)).toHaveLength(20);
  });

  it('is repeated as it was, and what came later follows by itself', async () => {
    smtp.habits.afterData = () => 'drop';
    await shop.request(at('09:00'));
    await standIn.api.runJobs();
    await requestAndCancel(2);
    delete smtp.habits.afterData;
    await retryAll();
    const [dropped, repeated, ...later] = mailTo(shop.owner.email);
    expect(repeated).toMatchObject({
      messageId: dropped.messageId,
      text: dropped.text,
    });
    expect(later).toMatchObject([
      { subject: 'Sharp Corner: 4 booking updates' },
    ]);
    expect(later[0].messageId).not.toBe(dropped.messageId);
  });
});

describe('an invitation', () => {
  const invite = () =>
    succeeds(
      shop.owner.api.post(path('staff'), {
        name: 'Jan',
        email,
        serviceIds: [],
        workingHours: [],
      }),
    );
  const state = async () =>
    (await asOwner(path('staff'))).items.at(-1).invitation;

  it('goes once through a slow server, and is called sent only then', async () => {
    const slow = gate();
    smtp.habits.afterData = () => slow.opened;
    expect((await invite()).invitation).toBe('queued');
    slow.open();
    await retryAll();
    expect([await state(), smtp.received.length]).toEqual(['sent', 1]);
    expect(smtp.received[0].text).toContain(
      `${standIn.api.baseUrl}/sign-up/staff`,
    );
  });

  it('tells the owner that it was refused, and is not tried again', async () => {
    const attempts = refuseRecipients(550);
    expect((await invite()).invitation).toBe('refused');
    await retryAll();
    expect([await state(), attempts]).toEqual(['refused', [email]]);
  });
});

describe('a code', () => {
  const ask = () => standIn.api.post('/auth/code', { email });

  it('works before a slow server has acknowledged it', async () => {
    const slow = gate();
    smtp.habits.afterData = () => slow.opened;
    expect((await ask()).status).toBe(204);
    const [code] = smtp.received[0].text.match(/\b\d{6}\b/);
    const account = { password: PASSWORD, displayName: 'Jan', role: 'client' };
    await succeeds(
      standIn.api.post('/auth/signup', {
        ...account,
        email,
        code,
        consent: true,
      }),
    );
    slow.open();
    await retryAll();
    expect(smtp.received).toHaveLength(1);
  });

  it('for a refused address names the address, and counts toward the limit', async () => {
    const attempts = refuseRecipients(550);
    const answers = [];
    for (let count = 0; count < 12; count++) answers.push(await ask());
    expect(answers[0].body.error.fields.email).toContain(
      'refuses this address',
    );
    expect([attempts.length, answers.at(-1).status]).toEqual([5, 429]);
  });
});
