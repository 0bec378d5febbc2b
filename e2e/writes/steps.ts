import { succeeds } from '../../server/test/fixtures';
import { button, input } from '../support/locators';
import { expect } from '../support/test';

export const TERMS_CHANGED = 'The terms have just changed';

export const seen = (page, text) =>
  page.getByText(text).filter({ visible: true }).first();

export const toasted = (page, hasText) =>
  page.getByRole('status').filter({ hasText });

/** The owner's other device. Paths are under the salon's. */
export function ownerOf({ owner, salon }) {
  const call = (method) => (path, body?) =>
    succeeds(owner.api.send(method, `/salons/${salon.id}${path}`, body));
  const [get, post, patch, remove] = ['GET', 'POST', 'PATCH', 'DELETE'].map(
    call,
  );
  return {
    get,
    post,
    patch,
    remove,
    list: async (path) => (await get(path)).items,
  };
}

export async function fillIn(page, texts) {
  for (const [label, text] of Object.entries(texts))
    await input(page, label).fill(text);
}

const saving = (page) => ({
  control: button(page, 'Save'),
  told: toasted(page, /^(\w+ )?saved/i),
});

/** An open form in which `mine` has been entered, while another device sends `theirs`. */
export const anEdit = (page, { read, change, mine, theirs }) => ({
  ...saving(page),
  stored: async () => expect(await read()).toMatchObject(mine),
  async elsewhere(tap) {
    await change(theirs);
    await tap();
    expect(await read()).toMatchObject({ ...mine, ...theirs });
  },
});

/** A record of one of the salon's lists, for `anEdit`. */
export const listed = (shop, path, { id }) => ({
  read: async () =>
    (await ownerOf(shop).list(path)).find((item) => item.id === id),
  change: (body) => ownerOf(shop).patch(`${path}/${id}`, body),
});

/** An open form that adds "Mine" to a list, while another device adds one like it. */
export function anAddition(page, shop, path, other) {
  const added = async () =>
    (await ownerOf(shop).list(path))
      .map(({ name }) => name)
      .filter((name) => /^(Mine|Theirs)$/.test(name))
      .sort();
  return {
    ...saving(page),
    stored: async () => expect(await added()).toEqual(['Mine']),
    async elsewhere(tap) {
      await ownerOf(shop).post(path, { ...other, name: 'Theirs' });
      await tap();
      expect(await added()).toEqual(['Mine', 'Theirs']);
    },
  };
}

/** For an action whose result is the same after what another device did first. */
export const doneFirst = (takeAction, stored) => ({
  stored,
  async elsewhere(tap) {
    await takeAction();
    await tap();
    await stored();
  },
});
