import { fireEventAsync, screen } from '@testing-library/react-native';
import { api, openSalon, press, renderApp } from '@/test';

async function typeSalonName() {
  const { owner, salon } = await openSalon(api);
  await renderApp({ account: owner, path: '/salon' });
  await press(/Name and place/);
  await fireEventAsync.changeText(
    await screen.findByLabelText('Salon name'),
    'Mine',
  );
  const path = `/salons/${salon.id}`;
  return {
    read: async () => (await owner.api.get(path)).body,
    change: (body) => owner.api.patch(path, body),
  };
}

test('a save with no answer says so, and finishes by itself', async () => {
  const { read } = await typeSalonName();
  await api.fault('slow');
  await press('Save');
  await screen.findByRole('button', { name: 'Save', busy: true });
  await api.fault('unreachable');
  await screen.findByText(/^No answer yet/);
  await api.fault('off');
  await screen.findByText('Saved');
  expect(await read()).toMatchObject({ name: 'Mine', version: 2 });
});

test("another device's value is shown before it is replaced, and its other changes stay", async () => {
  const { read, change } = await typeSalonName();
  await change({ name: 'Theirs', city: 'Łódź' });
  await press('Save');
  await screen.findByText('Just changed to: Theirs');
  await press('Save');
  await screen.findByText('Saved');
  expect(await read()).toMatchObject({ name: 'Mine', city: 'Łódź' });
});
