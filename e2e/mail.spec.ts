import {
  PASSWORD,
  addClient,
  everyDay,
  joinAsClient,
  newEmail,
  succeeds,
} from '../server/test/fixtures';
import { requestCode } from './support/accounts';
import { PHONE } from './support/browser';
import { TOMORROW, at, change, request, walkIn } from './support/calendar';
import { button, input, sheet, shown } from './support/locators';
import { expect, expectAccessible, test } from './support/test';

async function mailTo(api, email) {
  await api.runJobs();
  return api.mail(email);
}

test('a client with no account gets mail, stops it by its link, and staff switch it on again', async ({
  page,
  api,
  shop,
  openAs,
  context,
}) => {
  const email = newEmail();
  const client = await addClient(shop, { email });
  const booking = await walkIn(shop, '', at('10:00', TOMORROW), {
    clientProfileId: client.id,
  });
  const [{ text }] = await mailTo(api, email);
  await openAs(shop.a.account, `/clients/${client.id}`);
  const mailSwitch = page.getByRole('switch', { name: 'Send e-mails' });
  await expect(shown(page, 'gets messages by e-mail')).toBeVisible();

  const reader = await context.newPage();
  await reader.goto(text.match(/http\S+\/mail\/stop\S+/)[0]);
  await expectAccessible(reader);
  await expect(mailSwitch).toBeChecked();
  await button(reader, 'Stop the e-mails').click();
  await expect(reader.getByRole('heading')).toHaveText(
    'The e-mails are stopped',
  );
  await reader.close();
  await expect(mailSwitch).not.toBeChecked();
  await change(shop, booking, {
    action: 'reschedule',
    startAt: at('12:00', TOMORROW),
  });
  expect(await mailTo(api, email)).toHaveLength(1);

  await mailSwitch.click();
  await expect(mailSwitch).toBeChecked();
  await change(shop, booking, { action: 'cancel', reason: 'Ill' });
  expect((await mailTo(api, email))[1].subject).toContain('cancelled');
});

test("the salon's address and phone go from its form to the mail and the client's app", async ({
  page,
  api,
  shop,
  openAs,
  openElsewhere,
}) => {
  await openAs(shop.owner, '/salon');
  await button(page, /^Name and place/).click();
  await input(page, 'Street address (optional)').fill('ul. Długa 5');
  await input(page, 'Salon phone (optional)').fill('abc');
  await button(page, 'Save').click();
  await expect(page.getByText(/Enter a phone number/)).toBeVisible();
  await input(page, 'Salon phone (optional)').fill('500-000-001');
  await button(page, 'Save').click();
  await expect(sheet(page)).toBeHidden();

  const client = await joinAsClient(api, shop.salon);
  await change(shop, await request(shop, client, at('15:00', TOMORROW)), {
    action: 'confirm',
  });
  const { text, calendar } = (await mailTo(api, client.email)).at(-1);
  expect(text).toContain('ul. Długa 5, Warszawa');
  expect(calendar.content).toContain('DTSTART:20270202T140000Z');
  const app = await openElsewhere(client, text.match(/http\S+/)[0], PHONE);
  await expect(shown(app, 'ul. Długa 5, Warszawa')).toBeVisible();
  await expect(shown(app, '+48 500 000 001')).toBeVisible();
  await shown(app, /15:00/).click();
  await expect(button(sheet(app), 'Call Sharp Corner')).toBeVisible();
  await expectAccessible(app);
});

test("an invitation's link opens sign-up, whose code step survives a reload and a lost answer", async ({
  page,
  api,
  shop,
}) => {
  const email = newEmail();
  await succeeds(
    shop.owner.api.post(`/salons/${shop.salon.id}/staff`, {
      name: 'C',
      email,
      serviceIds: [shop.cut.id],
      workingHours: everyDay(),
    }),
  );
  await page.goto((await api.mail(email))[0].text.match(/http\S+/)[0]);
  const code = await requestCode(page, api, email);
  await page.reload();
  await expect(input(page, 'We sent a code to')).toHaveValue(email);
  await input(page, '6-digit code').fill(code);
  await input(page, 'Your name').fill('Cezary');
  await input(page, 'Password').fill(PASSWORD);
  await page.getByRole('checkbox', { name: /I agree/ }).click();
  await page.route(
    '**/auth/signup',
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await button(page, 'Create account').click();
  await expect(button(page, 'New booking')).toBeVisible();
});

test('an erased name leaves a notifications screen that is open', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  const client = await joinAsClient(api, shop.salon);
  await request(shop, client, at('15:00'));
  await api.runJobs();
  await openAs(shop.a.account, '/notifications');
  await expect(shown(page, /Celina Client: Cut/)).toBeVisible();
  await succeeds(
    shop.owner.api.delete(
      `/salons/${shop.salon.id}/clients/${client.clientProfile.id}`,
    ),
  );
  await expect(shown(page, /Deleted client: Cut/)).toBeVisible();
  await expect(shown(page, /Celina/)).toBeHidden();
});

test('the owner is told when the mail server refuses an invitation', async ({
  page,
  shop,
  openAs,
}) => {
  // The stand-in's mail refuses nobody, so its answer is changed on the way.
  await page.route('**/staff', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('"sent"', '"refused"');
    await route.fulfill({ response, body });
  });
  await openAs(shop.owner, '/salon');
  await button(page, /^Team/).click();
  await button(page, 'Add barber').click();
  await input(page, 'Name').fill('Cezary');
  await sheet(page)
    .getByLabel(/^E-mail/)
    .fill('typo@example.com');
  await button(page, 'Save').click();
  await expect(page.getByText(/refused typo@example.com/)).toBeVisible();
  await expect(button(page, /^Cezary/)).toContainText(
    'Invitation not delivered',
  );
});
