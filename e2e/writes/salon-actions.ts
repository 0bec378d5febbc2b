import {
  addPlan,
  everyDay,
  signUp,
  succeeds,
} from '../../server/test/fixtures';
import { button, input, sheet } from '../support/locators';
import { expect } from '../support/test';
import {
  anAddition,
  anEdit,
  doneFirst,
  fillIn,
  listed,
  ownerOf,
  toasted,
} from './steps';

const salonOf = (shop) => ({
  read: () => ownerOf(shop).get(''),
  change: (body) => ownerOf(shop).patch('', body),
});

export const SALON_ACTIONS = {
  async 'create a salon'({ page, api, shop, openAs }) {
    const owner = await signUp(api, 'owner');
    await openAs(owner);
    await fillIn(page, { 'Salon name': 'Mine', City: 'Łódź' });
    await button(page, 'Continue').press('Enter');
    await expect(button(page, /^Copy to/)).toBeVisible();
    await button(page, 'Continue').press('Enter');
    const names = async () =>
      (await succeeds(owner.api.get('/salons'))).items
        .map(({ name }) => name)
        .sort();
    return {
      control: button(page, 'Create salon'),
      told: button(page, 'Skip for now'),
      stored: async () => expect(await names()).toEqual(['Mine']),
      async elsewhere(tap) {
        await succeeds(
          owner.api.post('/salons', { ...shop.salon, name: 'Theirs' }),
        );
        await tap();
        expect(await names()).toEqual(['Mine', 'Theirs']);
      },
    };
  },

  async 'rename the salon'({ page, shop, openAs }) {
    await openAs(shop.owner, '/salon');
    await button(page, /^Name and place/).click();
    await input(page, 'Salon name').fill('Mine');
    return anEdit(page, {
      ...salonOf(shop),
      mine: { name: 'Mine' },
      theirs: { city: 'Łódź' },
    });
  },

  async 'change the booking rules'({ page, shop, openAs }) {
    await openAs(shop.owner, '/salon');
    await button(page, /^Booking rules/).click();
    await input(page, 'Reminder').fill('3');
    return anEdit(page, {
      ...salonOf(shop),
      mine: { reminderHoursBefore: 3 },
      theirs: { cancelCutoffHours: 2 },
    });
  },

  async 'change the opening hours'({ page, shop, openAs }) {
    await openAs(shop.owner, '/salon');
    await button(page, /^Opening hours/).click();
    await page.getByRole('switch', { name: 'Monday' }).click();
    const { read, change } = salonOf(shop);
    const theirs = { openingHours: everyDay('08:00', '20:00') };
    const edit = anEdit(page, {
      read,
      change,
      mine: { openingHours: everyDay().slice(1) },
      theirs,
    });
    return {
      ...edit,
      async elsewhere(tap) {
        await change(theirs);
        await tap('Just changed to: Mon–Sun 08:00–20:00');
        expect(await read()).toMatchObject(theirs);
      },
    };
  },

  async 'add a service'({ page, shop, openAs }) {
    await openAs(shop.owner, '/salon/services');
    await button(page, 'Add service').click();
    await fillIn(page, { 'Service name': 'Mine', Price: '45' });
    return anAddition(page, shop, '/services', shop.cut);
  },

  async 'edit a service'({ page, shop, openAs }) {
    await openAs(shop.owner, '/salon/services');
    await button(page, /^Cut/).click();
    await input(page, 'Duration').fill('45');
    return anEdit(page, {
      ...listed(shop, '/services', shop.cut),
      mine: { durationMin: 45 },
      theirs: { priceMinor: 7000, active: false },
    });
  },

  async 'add a barber'({ page, shop, openAs }) {
    await openAs(shop.owner, '/salon/team');
    await button(page, 'Add barber').click();
    await input(page, 'Name').fill('Mine');
    return anAddition(page, shop, '/staff', {
      serviceIds: [],
      workingHours: [],
    });
  },

  async 'edit a barber'({ page, shop, openAs }) {
    await openAs(shop.owner, '/salon/team');
    await button(page, /^B\b/).click();
    await input(page, 'Name').fill('Mine');
    return anEdit(page, {
      ...listed(shop, '/staff', shop.b),
      mine: { name: 'Mine' },
      theirs: { active: false },
    });
  },

  async 'add a plan'({ page, shop, openAs }) {
    const plan = await addPlan(shop);
    await openAs(shop.owner, '/salon/plans');
    await button(page, 'Add plan').click();
    await fillIn(page, {
      Name: 'Mine',
      Visits: '3',
      'Valid for (days)': '30',
      Price: '150',
    });
    await page.getByRole('checkbox', { name: 'Cut' }).click();
    return anAddition(page, shop, '/plans', plan);
  },

  async 'edit a plan'({ page, shop, openAs }) {
    const plan = await addPlan(shop);
    await openAs(shop.owner, '/salon/plans');
    await button(page, /^Five visits/).click();
    await input(page, 'Name').fill('Mine');
    return anEdit(page, {
      ...listed(shop, '/plans', plan),
      mine: { name: 'Mine' },
      theirs: { priceMinor: 30000, active: false },
    });
  },

  async 'delete a plan'({ page, shop, openAs }) {
    const { read, change } = listed(shop, '/plans', await addPlan(shop));
    await openAs(shop.owner, '/salon/plans');
    await button(page, /^Five visits/).click();
    await button(page, 'Delete plan').click();
    return {
      control: button(sheet(page, 'Delete this plan?'), 'Delete plan'),
      told: toasted(page, 'Plan deleted'),
      stored: async () => expect(await read()).toBeUndefined(),
      async elsewhere(tap) {
        await change({ visits: 10 });
        await tap('Someone has just changed this');
        expect(await read()).toMatchObject({ visits: 10 });
        await tap();
      },
    };
  },

  async 'connect payouts'({ page, shop, openAs }) {
    await openAs(shop.owner, '/salon/payouts');
    return {
      control: button(page, 'Connect payouts'),
      told: page.locator('iframe'),
      ...doneFirst(
        () => ownerOf(shop).post('/payouts'),
        async () =>
          expect(await salonOf(shop).read()).toMatchObject({
            payoutStatus: 'pending',
          }),
      ),
    };
  },
};
