import { button, openTab, shown } from './support/locators';
import { expect, test } from './support/test';

const SCRIPT_BUDGET = 500_000;

test("the calendar's first load is at most 500 kB of compressed script", async ({
  page,
  shop,
  openAs,
}) => {
  const scripts = [];
  page.on('request', (request) => {
    if (request.resourceType() === 'script') scripts.push(request);
  });
  await openAs(shop.owner);
  await expect(page.getByRole('tab', { name: 'Clients' })).toBeVisible();

  let bytes = 0;
  for (const script of scripts)
    bytes += (await script.sizes()).responseBodySize;
  console.log(`First load: ${bytes} bytes of script`);
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThanOrEqual(SCRIPT_BUDGET);
});

test('the build holds only the fonts that the app uses', async ({
  request,
}) => {
  const fileList = await (await request.get('/precache.js')).text();
  expect(fileList.match(/[\w-]+(?=\.\w+\.(ttf|otf|woff2?)")/g).sort()).toEqual([
    'Feather',
    'inter-latin-ext-wght-normal',
    'inter-latin-wght-normal',
  ]);
});

test('a part of the app that could not be downloaded loads with the connection', async ({
  page,
  context,
  shop,
  openAs,
}) => {
  await openAs(shop.owner);
  await expect(button(page, 'New booking')).toBeVisible();
  await page.waitForFunction(() =>
    [...document.fonts].some(
      ({ family, status }) => family.includes('feather') && status === 'loaded',
    ),
  );
  await context.setOffline(true);
  await openTab(page, 'Salon');
  await expect(
    page.getByRole('heading', { name: 'Not loaded yet' }),
  ).toBeVisible();
  await context.setOffline(false);
  await expect(shown(page, shop.salon.inviteCode)).toBeVisible();
});

test('a part of the app that an upgrade has replaced offers a reload', async ({
  page,
  shop,
  openAs,
}) => {
  await page.route('**/office-*.js', (route) => route.fulfill({ status: 404 }));
  await openAs(shop.owner, '/salon');
  await expect(page.getByText(/may have been updated/)).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(shown(page, shop.salon.inviteCode)).toBeVisible();
});

test("the page's language follows the app's", async ({ page }) => {
  await page.goto('/');
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
  await button(page, 'Polski').click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'pl');
});

test.describe('in a Polish browser', () => {
  test.use({ locale: 'pl-PL' });

  test("the page is Polish until the account's language is known", async ({
    page,
    shop,
    openAs,
  }) => {
    await page.goto('/');
    await expect(page.locator('html')).toHaveAttribute('lang', 'pl');
    await openAs(shop.owner);
    await expect(page.locator('html')).toHaveAttribute('lang', 'en');
  });
});
