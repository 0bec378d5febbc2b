/** Builds people and salons through the API alone, so any running stand-in will do. */
import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse battery';

const NAMES = {
  owner: 'Olga Owner',
  staff: 'Bartek Barber',
  client: 'Celina Client',
};

export const newEmail = (prefix = 'user') =>
  `${prefix}-${randomUUID().slice(0, 8)}@example.com`;

export const everyDay = (open = '09:00', close = '18:00') =>
  [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, open, close }));

/** The body of an answer that must be a success. */
export async function succeeds(request) {
  const { status, body } = await request;
  if (status >= 300) {
    throw new Error(
      `Expected a success, got ${status} ${JSON.stringify(body)}`,
    );
  }
  return body;
}

export async function mailedCode(api, email) {
  await succeeds(api.post('/auth/code', { email }));
  const to = encodeURIComponent(email.trim().toLowerCase());
  const { items } = await succeeds(api.get(`/_test/mail?to=${to}`));
  return items.at(-1).text.match(/\b\d{6}\b/)[0];
}

export async function signUp(api, role, overrides = {}) {
  const input = {
    email: newEmail(role),
    password: PASSWORD,
    displayName: NAMES[role],
    role,
    consent: true,
    ...overrides,
  };
  const { email, password } = input;
  const code = await mailedCode(api, email);
  const { token, user } = await succeeds(
    api.post('/auth/signup', { ...input, code }),
  );
  return { api: api.as(token), user, token, email, password };
}

/** A staff record, with the barber signed in as `account`. */
export async function hireBarber({ salon, owner }, overrides = {}) {
  const member = await succeeds(
    owner.api.post(`/salons/${salon.id}/staff`, {
      name: NAMES.staff,
      email: newEmail('staff'),
      serviceIds: [],
      workingHours: salon.openingHours,
      ...overrides,
    }),
  );
  const account = await signUp(owner.api, 'staff', {
    email: member.email,
    displayName: member.name,
  });
  return { ...member, userId: account.user.id, account };
}

/**
 * A Warsaw salon, open daily from 09:00 to 18:00. Barbers A and B work its
 * hours and perform Cut (30 min) and Combo (60 min); the owner performs nothing.
 */
export async function openSalon(api, overrides = {}) {
  const owner = await signUp(api, 'owner');
  const salon = await succeeds(
    owner.api.post('/salons', {
      name: 'Sharp Corner',
      city: 'Warszawa',
      timeZone: 'Europe/Warsaw',
      openingHours: everyDay(),
      ...overrides,
    }),
  );
  const addService = (name, durationMin, priceMinor) =>
    succeeds(
      owner.api.post(`/salons/${salon.id}/services`, {
        name,
        durationMin,
        priceMinor,
        staffIds: [],
      }),
    );
  const cut = await addService('Cut', 30, 6000);
  const combo = await addService('Combo', 60, 10000);
  const serviceIds = [cut.id, combo.id];
  const a = await hireBarber({ salon, owner }, { name: 'A', serviceIds });
  const b = await hireBarber({ salon, owner }, { name: 'B', serviceIds });
  return { salon, owner, a, b, cut, combo };
}

export async function joinAsClient(api, salon, overrides = {}) {
  const account = await signUp(api, 'client', overrides);
  const { clientProfile } = await succeeds(
    account.api.post('/salons/join', { inviteCode: salon.inviteCode }),
  );
  return { ...account, clientProfile };
}

/** Five visits in 30 days, for Cut and Combo. */
export const addPlan = ({ salon, owner, cut, combo }, overrides = {}) =>
  succeeds(
    owner.api.post(`/salons/${salon.id}/plans`, {
      name: 'Five visits',
      serviceIds: [cut.id, combo.id],
      visits: 5,
      validityDays: 30,
      priceMinor: 25000,
      ...overrides,
    }),
  );

/** Adds a plan and sells it at the desk. Gives the membership. */
export async function grantMembership(
  shop,
  clientProfileId,
  planOverrides = {},
) {
  const plan = await addPlan(shop, planOverrides);
  return succeeds(
    shop.owner.api.post(
      `/salons/${shop.salon.id}/clients/${clientProfileId}/memberships`,
      { planId: plan.id },
    ),
  );
}

/** A well-formed code that is not `code`. */
export const otherCode = (code) => (code === '000000' ? '000001' : '000000');

/** A Cut with barber A, unless `overrides` say otherwise. */
export const book = (account, { salon, a, cut }, startAt, overrides = {}) =>
  succeeds(
    account.api.post('/appointments', {
      salonId: salon.id,
      serviceId: cut.id,
      staffId: a.id,
      startAt,
      ...overrides,
    }),
  );

/** A client who has no account. */
export const addClient = ({ salon, owner }, input = {}) =>
  succeeds(
    owner.api.post(`/salons/${salon.id}/clients`, {
      name: 'Walter Walkin',
      ...input,
    }),
  );

/** The items of every page of a list. */
export async function allPages(api, path, cursor = '') {
  const separator = path.includes('?') ? '&' : '?';
  const page = await succeeds(
    api.get(cursor ? `${path}${separator}cursor=${cursor}` : path),
  );
  const rest = page.next ? await allPages(api, path, page.next) : [];
  return [...page.items, ...rest];
}
