import { allPages, succeeds } from './fixtures';

export const sendTable = ({ owner, salon }, kind, text, choices = {}) =>
  owner.api.post(`/salons/${salon.id}/imports`, {
    kind,
    text: [text].flat().join('\n'),
    ...choices,
  });

/** `text` can be a list of lines. */
export const importTable = (shop, kind, text, choices = {}) =>
  succeeds(sendTable(shop, kind, text, choices));

export async function exportTable({ owner, salon }, kind, locale = 'en') {
  const options = { headers: { 'accept-language': locale } };
  let [text, next] = ['', ''];
  do {
    const path = `/salons/${salon.id}/exports?kind=${kind}${next && `&cursor=${next}`}`;
    const page = await succeeds(owner.api.get(path, options));
    [text, next] = [text + page.text, page.next];
  } while (next);
  return text;
}

export const clientsOf = ({ owner, salon }) =>
  allPages(owner.api, `/salons/${salon.id}/clients`);

export const februaryOf = async ({ owner, salon }) =>
  (
    await succeeds(
      owner.api.get(
        `/salons/${salon.id}/calendar?from=2027-02-01&to=2027-02-28`,
      ),
    )
  ).appointments;

export const manyClients = (count) => [
  'Name;Phone;E-mail;Notes',
  ...Array.from(
    { length: count },
    (_, index) =>
      `Client ${index};${500_000_000 + index};client${index}@example.com;Short on the sides`,
  ),
];
