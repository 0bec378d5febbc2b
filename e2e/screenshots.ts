/** Remakes the pictures in the docs from the sample salon. */
import { pickSoonest } from './support/booking';
import { DESK, PHONE } from './support/browser';
import { hold, showView } from './support/calendar';
import { button, radio, sheet } from './support/locators';
import { withSampleCalendar } from './support/sample';

async function save(page, name, shows) {
  await page.getByText(shows).first().waitFor();
  // The tab's badge fades in.
  await page.waitForTimeout(300);
  await page.screenshot({ path: `docs/images/${name}.png` });
}

/** The first booking with this status that starts at noon or later. */
const afternoon = (page, status) =>
  page
    .getByRole('button', { name: new RegExp(`, 1[2-9]:\\d\\d–.*${status}`) })
    .first();

await withSampleCalendar('small', async (open) => {
  const desk = await open(DESK);
  await afternoon(desk, 'Pending').click();
  await save(desk, 'desk', 'Book again');

  const phone = await open(PHONE);
  await save(phone, 'day', /^free /);

  const { x, y } = await afternoon(phone, 'Confirmed').boundingBox();
  const home = { x: x + 20, y: y + 10 };
  const held = await hold(phone, home);
  const fits = await phone.getByTestId('fits here').all();
  const places = await Promise.all(fits.map((fit) => fit.boundingBox()));
  const place = places.find(
    (box) => box.x > x + 50 && box.y > 380 && box.y < 680,
  );
  await held.moveTo({ x: place.x + 20, y: place.y + 10 });
  await save(phone, 'drag', /\d with /);
  await held.moveTo(home);
  await held.release();
  await button(sheet(phone), 'Close').click();

  await phone
    .getByRole('button', { name: /with Celina.*Arrived/ })
    .first()
    .click();
  await save(phone, 'booking', 'History');
  await button(phone, 'Running late').click();
  await radio(phone, '+30').click();
  await save(phone, 'running-late', /is running late/);
  await button(sheet(phone, /running late/), 'Close').click();
  await button(sheet(phone), 'Close').click();

  await button(phone, 'New booking').click();
  await pickSoonest(phone);
  await save(phone, 'find-time', /^Book \d/);
  await button(sheet(phone), 'Close').click();

  await phone.getByRole('button', { name: /waiting/ }).click();
  await save(phone, 'requests', /Confirm all/);
  await button(sheet(phone), 'Close').click();

  await showView(phone, 'Week');
  await save(phone, 'week', /% full/);

  await button(phone, 'New booking').click();
  await button(phone, 'Block time').click();
  await sheet(phone).getByRole('radio', { name: 'Day off' }).click();
  await button(phone, 'Block this time').click();
  await save(phone, 'away', /^Apply/);
});
