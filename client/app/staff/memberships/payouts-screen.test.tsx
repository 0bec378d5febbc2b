import { fireEvent, screen } from '@testing-library/react-native';
import { api, openSalon, renderApp } from '@/test';

const PAGE = 'The processor’s set-up page';

test('opens onboarding in a web view, and closes it once payouts are active', async () => {
  const { owner } = await openSalon(api);
  await renderApp({ account: owner, path: '/salon/payouts' });
  fireEvent.press(await screen.findByText('Connect payouts'));
  const { uri } = (await screen.findByLabelText(PAGE)).props.source;
  expect(uri).toContain(`${api.baseUrl}/processor/onboarding/`);

  await fetch(uri, { method: 'POST' });
  expect(await screen.findByText('Active')).toBeOnTheScreen();
  expect(screen.queryByLabelText(PAGE)).toBeNull();
});
