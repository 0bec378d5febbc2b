/** Remakes the pictures in the docs from the sample salon. */
import { DESK, PHONE } from './support/browser';
import { withSampleCalendar } from './support/sample';

async function save(page, name, shows) {
  await page.getByText(shows).first().waitFor();
  await page.screenshot({ path: `docs/images/${name}.png` });
}

await withSampleCalendar('small', async (open) => {
  const desk = await open(DESK);
  await desk
    .getByRole('button', { name: /Pending/ })
    .first()
    .click();
  await save(desk, 'desk', 'Book again');

  const phone = await open(PHONE);
  await save(phone, 'day', /booked/);
  await phone.getByRole('tab', { name: 'Week' }).click();
  await save(phone, 'week', /% full/);
  await phone.getByRole('button', { name: /waiting/ }).click();
  await save(phone, 'requests', /Confirm all/);
});
