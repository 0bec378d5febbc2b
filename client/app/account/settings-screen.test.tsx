import { waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { api, openSalon, press, renderApp } from '@/test';

test('the data export goes to the share sheet', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' });
  const { owner } = await openSalon(api);
  await renderApp({ account: owner, path: '/settings' });
  await press('Export my data');
  await waitFor(() => expect(share).toHaveBeenCalled());
  expect(JSON.parse(share.mock.lastCall[0].message).user.email).toBe(
    owner.email,
  );
});
