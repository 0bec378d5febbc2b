/** Steps that several flows share, done in the app as a person would. */
import { PASSWORD, newEmail } from '../../server/test/fixtures';
import { button, input } from './locators';
import { expect } from './test';

const WAYS_IN = {
  owner: /I run a salon/,
  staff: /I'm an invited barber/,
  client: /I'm a client/,
};

/** Asks for a code on the screen that is open, and gives it. */
export async function requestCode(page, api, email) {
  await input(page, 'E-mail').fill(email);
  await button(page, 'Send code').click();
  await expect(input(page, '6-digit code')).toBeVisible();
  return (await api.mail(email)).at(-1).text.match(/\b\d{6}\b/)[0];
}

export async function signUpInApp(page, api, role, person = {}) {
  await page.goto('/');
  await button(page, WAYS_IN[role]).click();
  return createAccountInApp(page, api, person);
}

export async function createAccountInApp(
  page,
  api,
  { email = newEmail(), name = 'Nina Nowak' },
) {
  const code = await requestCode(page, api, email);
  await input(page, '6-digit code').fill(code);
  await input(page, 'Your name').fill(name);
  await input(page, 'Password').fill(PASSWORD);
  await page.getByRole('checkbox', { name: /I agree/ }).click();
  await button(page, 'Create account').click();
  return { email, password: PASSWORD };
}

export async function signInInApp(page, { email, password }) {
  await input(page, 'E-mail').fill(email);
  await input(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

export async function chooseTimeZone(page, city) {
  await button(page, 'Change time zone').click();
  await input(page, 'Nearest large city').fill(city);
  await button(page, new RegExp(`/${city}`, 'i')).click();
}

/** From the first step of set-up to the last: a Warsaw salon with no payouts. */
export async function createSalonInApp(page, name = 'Sharp Corner') {
  await input(page, 'Salon name').fill(name);
  await input(page, 'City').fill('Warszawa');
  await chooseTimeZone(page, 'Warsaw');
  await button(page, 'Continue').click();
  await expect(
    page.getByRole('heading', { name: 'Opening hours' }),
  ).toBeVisible();
  await button(page, 'Continue').click();
  await button(page, 'Create salon').click();
  await button(page, 'Skip for now').click();
}

/** On to the calendar, with a 30-minute Cut. */
export async function setUpSalon(page, name?) {
  await createSalonInApp(page, name);
  await input(page, 'Service name').fill('Cut');
  await input(page, 'Price').fill('60');
  await button(page, 'Add and open calendar').click();
  await expect(button(page, 'New booking')).toBeVisible();
}
