import { addClient } from '../../server/test/fixtures';
import { at, card, carry, stored, walkIn } from '../support/calendar';
import {
  GOOD_CARD,
  membershipsOf,
  openPaymentSheet,
  pay,
  readyToBuy,
} from '../support/customer';
import { button, input, sheet } from '../support/locators';
import { delayAnswer, loseAnswer, recordWrites } from '../support/mishaps';
import { expect, test } from '../support/test';
import { fillIn, ownerOf, seen, toasted } from './steps';

const close = (page) => button(page, 'Close').click();

async function saveClient(page, texts) {
  await button(page, 'Add client').click();
  await fillIn(page, texts);
  await button(page, 'Save').click();
}

test.describe('a form', () => {
  test.beforeEach(({ shop, openAs }) => openAs(shop.owner, '/clients'));

  test('cannot be changed once sent, and its success leaves the next sheet open', async ({
    page,
  }) => {
    const { arrived, release } = await delayAnswer(page);
    await saveClient(page, { Name: 'First' });
    await arrived;
    await input(page, 'Name').pressSequentially('ly');
    await expect(input(page, 'Name')).toHaveValue('First');
    await close(page);
    await button(page, 'Add client').click();
    await input(page, 'Name').fill('Second');
    release();
    await expect(toasted(page, 'Saved')).toBeVisible();
    await expect(input(page, 'Name')).toHaveValue('Second');
  });

  test('reports a refusal that comes after its sheet has closed', async ({
    page,
  }) => {
    const { arrived, release } = await delayAnswer(page);
    await saveClient(page, { Name: 'Jan', 'Phone (optional)': '12' });
    await arrived;
    await close(page);
    release();
    await expect(
      toasted(page, 'Not saved: Enter a phone number'),
    ).toBeVisible();
  });

  test('adds one record when it is reopened and sent again after a lost answer', async ({
    page,
    shop,
  }) => {
    const { release } = await loseAnswer(page);
    await saveClient(page, { Name: 'Jan' });
    await expect(seen(page, 'No answer yet')).toBeVisible();
    await close(page);
    await expect(toasted(page, 'No answer yet')).toBeVisible();
    await saveClient(page, { Name: 'Jan Nowak' });
    await expect(seen(page, 'Wait for its result')).toBeVisible();
    release();
    await expect(toasted(page, 'Saved')).toBeVisible();
    await input(page, 'Name').fill('Jan');
    await button(page, 'Save').click();
    await expect(sheet(page)).toHaveCount(0);
    expect(await ownerOf(shop).list('/clients')).toMatchObject([
      { name: 'Jan' },
    ]);
  });
});

test("a colleague's value for the same field stays in view while the user works it in", async ({
  page,
  shop,
  openAs,
}) => {
  const path = `/clients/${(await addClient(shop)).id}`;
  await openAs(shop.a.account, path);
  await button(page, 'Edit client').click();
  await input(page, 'Notes').fill('No. 2');
  await ownerOf(shop).patch(path, { notes: 'Allergic to latex' });
  await button(page, 'Save').click();
  const theirs = seen(page, 'Just changed to: Allergic to latex');
  await expect(theirs).toBeInViewport();
  await expect(input(page, 'Notes')).toHaveValue('No. 2');
  expect((await ownerOf(shop).get(path)).notes).toBe('Allergic to latex');

  await input(page, 'Notes').fill('No. 2. Allergic to latex');
  await expect(theirs).toBeVisible();
  await button(page, 'Save').click();
  await expect(sheet(page)).toHaveCount(0);
  expect((await ownerOf(shop).get(path)).notes).toBe(
    'No. 2. Allergic to latex',
  );
});

test("two devices' changes to who performs a service are both kept", async ({
  page,
  shop,
  openAs,
}) => {
  await openAs(shop.owner, '/salon/services');
  await button(page, /^Cut/).click();
  await page.getByRole('checkbox', { name: 'Olga Owner' }).click();
  await ownerOf(shop).patch(`/staff/${shop.b.id}`, { serviceIds: [] });
  await button(page, 'Save').click();
  await expect(button(page, /^Cut/)).toContainText(/Olga Owner, A(?!,)/);
});

test.describe('a card', () => {
  let client;
  test.beforeEach(async ({ page, api, shop, openAs }) => {
    ({ client } = await readyToBuy(api, shop));
    await openAs(client);
    await openPaymentSheet(page);
  });

  test('is charged once when the client pays, closes and buys again', async ({
    page,
  }) => {
    const { release } = await loseAnswer(page, '**/processor/confirm');
    await pay(page, GOOD_CARD);
    await expect(seen(page, 'No answer yet')).toBeVisible();
    await close(page);
    release();
    await button(page, 'Buy Five visits').click();
    await pay(page, GOOD_CARD);
    await expect(seen(page, 'Your membership is active')).toBeVisible();
    expect(await membershipsOf(client)).toMatchObject([{ status: 'active' }]);
  });

  test('is not charged once its sheet has closed', async ({ page }) => {
    const writes = recordWrites(page);
    const { arrived, release } = await delayAnswer(page);
    await pay(page, GOOD_CARD);
    await arrived;
    await close(page);
    release();
    await expect(toasted(page, 'No payment has been confirmed')).toBeVisible();
    expect(writes).toEqual(['/api/memberships']);
  });
});

test('a dragged booking stays where it was dropped while its answer is lost', async ({
  page,
  shop,
  openAs,
}) => {
  const booking = await walkIn(shop, 'Jan', at('11:00'));
  await openAs(shop.owner);
  await expect(card(page, 'Jan')).toBeVisible();
  const { release } = await loseAnswer(page);
  await (await carry(page, ['A', '11:00'], ['A', '13:00'])).release();
  await expect(toasted(page, 'No answer yet')).toBeVisible();
  await expect(card(page, 'Jan')).toHaveAccessibleName(/13:00–13:30/);
  release();
  await expect(toasted(page, 'Moved to')).toBeVisible();
  expect((await stored(shop, booking)).version).toBe(2);
});
