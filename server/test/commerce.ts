/** Steps that the membership, payment and notification tests share. */
import { addPlan, joinAsClient, openSalon, succeeds } from './fixtures';

export const GOOD_CARD = '4242424242424242';
export const DECLINED_CARD = '4000000000000002';

/** 10:00 in Warsaw, eight days after the tests' clock starts. */
export const TUESDAY_AT_TEN = '2027-02-09T09:00:00.000Z';

export async function pay(api, secret, cardNumber = GOOD_CARD, headers = {}) {
  const response = await fetch(`${api.baseUrl}/processor/confirm`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify({ secret, cardNumber }),
  });
  return { status: response.status, body: await response.json() };
}

export async function connectPayouts({ salon, owner }) {
  const { url } = await succeeds(owner.api.post(`/salons/${salon.id}/payouts`));
  await (await fetch(url, { method: 'POST' })).text();
  await owner.api.runJobs();
}

/** A salon with one plan, and one client who has joined it. */
export async function openShop(api, clientOverrides = {}) {
  const shop = await openSalon(api);
  const plan = await addPlan(shop);
  const client = await joinAsClient(api, shop.salon, clientOverrides);
  return { ...shop, plan, client };
}

export const startPurchase = ({ salon, plan, client }, options?) =>
  client.api.post(
    '/memberships',
    { salonId: salon.id, planId: plan.id },
    options,
  );

export const readMembership = (account, { id }) =>
  succeeds(account.api.get(`/memberships/${id}`));

/** Gives the membership once the processor's event has activated it. */
export async function buyByCard(shop) {
  const { membership, clientSecret } = await succeeds(startPurchase(shop));
  await succeeds(pay(shop.client.api, clientSecret));
  await shop.client.api.runJobs();
  return readMembership(shop.client, membership);
}

export const sellAtDesk = ({ salon, owner, plan, client }, options?) =>
  owner.api.post(
    `/salons/${salon.id}/clients/${client.clientProfile.id}/memberships`,
    { planId: plan.id },
    options,
  );

export const soldCount = async ({ salon, owner }) =>
  (await succeeds(owner.api.get(`/salons/${salon.id}/plans`))).items[0]
    .soldCount;

/** The client asks for a Cut with barber A. */
export const requestCut = (
  { salon, cut, a, client },
  startAt = TUESDAY_AT_TEN,
  extra = {},
) =>
  client.api.post('/appointments', {
    salonId: salon.id,
    serviceId: cut.id,
    staffId: a.id,
    startAt,
    ...extra,
  });

export const act = (account, { id }, action, details = {}) =>
  succeeds(account.api.patch(`/appointments/${id}`, { action, ...details }));

export async function confirmedCut(shop, startAt = TUESDAY_AT_TEN, extra = {}) {
  const booking = await succeeds(requestCut(shop, startAt, extra));
  return act(shop.owner, booking, 'confirm');
}

/** Runs the jobs, and gives the account's pushes: all, or those of one kind. */
export async function pushesTo({ api, user }, kind?: string) {
  await api.runJobs();
  const pushes = await api.pushes(user.id);
  return pushes.filter((push) => !kind || push.kind === kind);
}

/** The same for e-mail, without sign-up codes and invitations. */
export async function mailTo({ api, email }) {
  await api.runJobs();
  const mails = await api.mail(email);
  return mails.filter(({ subject }) => subject.startsWith('Sharp Corner: '));
}

export const inboxOf = async ({ api }) =>
  (await succeeds(api.get('/me/notifications'))).items;

export const refusal = (status: number, code: string, fields?: object) => ({
  status,
  body: { error: { code, ...(fields && { fields }) } },
});
