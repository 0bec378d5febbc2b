import {
  addClient,
  addPlan,
  book,
  grantMembership,
  joinAsClient,
  newEmail,
  signUp,
  succeeds,
} from '../server/test/fixtures';
import { clientsOf } from '../server/test/imports';
import { createAccountInApp, signInInApp } from './support/accounts';
import { agree, button, input, radio, sheet, shown } from './support/locators';
import { expect, expectAccessible, test } from './support/test';

const linkTo = ({ salon }) => `/join/${salon.inviteCode}`;
const salonHome = (page) =>
  page.getByRole('heading', { name: 'Sharp Corner', exact: true });

test('the owner enters a running membership, and corrects it with a reason', async ({
  page,
  shop,
  openAs,
}) => {
  const { id } = await addClient(shop);
  await addPlan(shop, { active: false });
  await openAs(shop.owner, `/clients/${id}`);
  await button(page, 'Enter a running membership').click();
  await button(page, /^Five visits/).click();
  await input(page, 'Visits left').fill('2');
  await button(page, /^Last day/).click();
  await radio(page, 'Wednesday 10 March 2027').click();
  await input(page, 'Amount paid').fill('0');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(shown(page, '2/5 visits left')).toBeVisible();
  await expect(shown(page, /10 Mar/)).toBeVisible();

  await button(page, 'Correct Five visits').click();
  await input(page, 'Visits left').fill('3');
  await button(page, 'Save').click();
  await expect(sheet(page)).toContainText('Give a reason');
  await input(page, 'Reason').fill('Miscounted the stamps');
  await button(page, 'Save').click();
  await expect(shown(page, '3/5 visits left')).toBeVisible();
  await expect(shown(page, /from 2 to 3\sMiscounted the stamps/)).toBeVisible();
});

test('the owner merges a possible duplicate after a preview', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  const email = newEmail();
  const regular = await addClient(shop, {
    name: 'Cela',
    email,
    notes: 'No. 2',
  });
  await grantMembership(shop, regular.id);
  await openAs(shop.owner, '/clients');
  await expect(button(page, /^Cela/)).toBeVisible();
  await joinAsClient(api, shop.salon, { email });
  await button(page, /^Possible duplicates/).click();
  await button(page, 'Review merge').click();
  const preview = sheet(page, 'Merge two records');
  await expect(preview).toContainText('Five visits · 5/5 visits left');
  await expect(preview).toContainText(/No\. 2\sAlso: Cela/);
  await expectAccessible(page);
  await expect(button(page, 'Merge')).toBeDisabled();
  await agree(page);
  await button(page, 'Merge').click();
  await expect(page.getByText('Nothing left to check')).toBeVisible();
  expect(await clientsOf(shop)).toMatchObject([{ name: 'Celina Client' }]);
});

test("a client's card merges into a record found by search, and then shows that one", async ({
  page,
  shop,
  openAs,
}) => {
  const twin = await addClient(shop, { name: 'J. Nowak', notes: 'Allergy' });
  const kept = await addClient(shop, { name: 'Jan Nowak' });
  await openAs(shop.owner, `/clients/${twin.id}`);
  await button(page, 'Merge with another record').click();
  await button(sheet(page), /^Jan Nowak/).click();
  await radio(page, /^Jan Nowak/).click();
  await agree(page);
  await page.route(
    '**/merge',
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await button(page, 'Merge').click();
  await expect(page).toHaveURL(new RegExp(kept.id));
  await expect(shown(page, /^Allergy/)).toBeVisible();
});

test('a join link leads a regular through sign-up to their booking and membership', async ({
  page,
  api,
  shop,
}) => {
  const person = { name: 'Nina Nowak', email: newEmail() };
  const { id } = await addClient(shop, person);
  await grantMembership(shop, id);
  await book(shop.owner, shop, '2027-02-09T09:00:00Z', { clientProfileId: id });
  await page.goto(linkTo(shop));
  await expect(button(page, /^Join Sharp Corner/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Join Sharp Corner/).click();
  await expect(page).toHaveURL(/sign-up/);
  await page.reload();
  await createAccountInApp(page, api, person);
  await expect(salonHome(page)).toBeVisible();
  await expect(shown(page, '5/5 visits left')).toBeVisible();
  await expect(shown(page, /9 Feb/)).toBeVisible();
});

test('a join link leads through sign-in, and asks whoever is signed in already', async ({
  page,
  api,
  shop,
  openElsewhere,
}) => {
  await page.goto(linkTo(shop));
  await expect(button(page, /^Join Sharp Corner/)).toBeVisible();
  await button(page, 'Sign in').click();
  await signInInApp(page, await signUp(api, 'client'));
  await expect(salonHome(page)).toBeVisible();

  const other = await signUp(api, 'client');
  const theirs = await openElsewhere(other, linkTo(shop));
  const offer = sheet(theirs, 'Join Sharp Corner');
  await expect(offer).toBeVisible();
  expect((await succeeds(other.api.get('/salons'))).items).toEqual([]);
  await button(offer, /^Join/).click();
  await expect(salonHome(theirs)).toBeVisible();
});

test('a link to no salon says so, and can be put aside', async ({ page }) => {
  await page.goto('/join/ZZZZZZ');
  await expect(shown(page, /leads to no salon/)).toBeVisible();
  await button(page, 'Not now').click();
  await expect(button(page, /I run a salon/)).toBeVisible();
});

test('staff show and print the QR code of the link', async ({
  page,
  shop,
  openAs,
  baseURL,
}) => {
  await page.addInitScript(() => {
    window.print = () => (window.top.printed = document.body.innerHTML);
  });
  await openAs(shop.a.account, '/salon');
  await button(page, 'QR code').click();
  await expect(
    page.getByRole('img', { name: /^QR code to join/ }),
  ).toBeVisible();
  await button(page, 'Print').click();
  await expect
    .poll(() => page.evaluate(() => window.printed ?? ''))
    .toMatch(new RegExp(`Sharp Corner.*<svg.*${baseURL}${linkTo(shop)}`, 's'));
});

test('the web app has a manifest, with icons of the sizes that it names', async ({
  page,
}) => {
  await page.goto('/');
  const devTools = await page.context().newCDPSession(page);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  const { display, icons } = JSON.parse(data);
  expect([errors, display, icons.length]).toEqual([[], 'standalone', 3]);
  for (const { src, sizes } of icons) {
    const png = await (await page.request.get(src)).body();
    expect(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`).toBe(sizes);
  }
});
