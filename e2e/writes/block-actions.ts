import { TODAY, at, longPress, storedDay } from '../support/calendar';
import { button, input } from '../support/locators';
import { expect } from '../support/test';
import { anEdit, listed, ownerOf, toasted } from './steps';

const lunchOf = ({ a }) => ({
  staffId: a.id,
  note: 'Lunch',
  startAt: at('12:00'),
  endAt: at('13:00'),
});
const LATER = { startAt: at('14:00'), endAt: at('15:00') };

async function openLunch({ page, shop, openAs }) {
  const block = await ownerOf(shop).post('/blocks', lunchOf(shop));
  await openAs(shop.owner);
  await button(page, /^Lunch, blocked/).click();
  return listed(shop, '/blocks', block);
}

export const BLOCK_ACTIONS = {
  async 'block time'({ page, shop, openAs }) {
    await openAs(shop.owner);
    await longPress(page, 'A', '11:00');
    await page.getByRole('tab', { name: 'Block time' }).click();
    const counts = async (blocks) =>
      expect(await ownerOf(shop).list('/blocks')).toHaveLength(blocks);
    return {
      control: button(page, 'Block this time'),
      told: toasted(page, 'Time blocked'),
      stored: () => counts(1),
      async elsewhere(tap) {
        await ownerOf(shop).post('/blocks', lunchOf(shop));
        await tap();
        await counts(2);
      },
    };
  },

  async 'edit a block'(scene) {
    const block = await openLunch(scene);
    await input(scene.page, 'Note').fill('Mine');
    return {
      ...anEdit(scene.page, {
        ...block,
        mine: { note: 'Mine' },
        theirs: LATER,
      }),
      told: toasted(scene.page, 'Time blocked'),
    };
  },

  async 'remove a block'(scene) {
    const { read, change } = await openLunch(scene);
    return {
      control: button(scene.page, 'Remove block'),
      told: toasted(scene.page, 'Block removed'),
      stored: async () => expect(await read()).toBeUndefined(),
      async elsewhere(tap) {
        await change(LATER);
        await tap('Someone has just changed this');
        expect(await read()).toMatchObject(LATER);
      },
    };
  },

  async 'set hours for one date'({ page, shop, openAs }) {
    await openAs(shop.owner);
    await button(page, /^B\b/).click();
    await page.getByRole('switch', { name: 'Working' }).click();
    const hoursAre = async (ranges) =>
      expect((await storedDay(shop)).datedHours).toMatchObject([{ ranges }]);
    return {
      control: button(page, 'Save'),
      told: toasted(page, 'Saved'),
      stored: () => hoursAre([]),
      async elsewhere(tap) {
        const ranges = [{ open: '12:00', close: '16:00' }];
        await ownerOf(shop).post('/dated-hours', {
          staffId: shop.b.id,
          date: TODAY,
          ranges,
        });
        await tap('Just changed to: 12:00–16:00');
        await hoursAre(ranges);
      },
    };
  },
};
