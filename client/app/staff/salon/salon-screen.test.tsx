import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Platform, Share } from 'react-native';
import { api, everyDay, openSalon, press, renderApp } from '@/test';

test('midnight in the time picker closes the day at 24:00', async () => {
  const { owner, salon } = await openSalon(api);
  await renderApp({ account: owner, path: '/salon' });
  await press(/Opening hours/);
  const midnight = new Date(2001, 0, 15);
  if (Platform.OS === 'android') {
    await press('Monday until, 18:00');
    const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
    await act(async () => dialog.onValueChange({}, midnight));
  } else {
    const picker = await screen.findByLabelText('Monday until');
    await fireEventAsync(picker, 'valueChange', {}, midnight);
  }
  await press('Copy to all open days');
  await press('Save');
  await screen.findByText('Mon–Sun 09:00–24:00');
  const { body } = await owner.api.get(`/salons/${salon.id}`);
  expect(body.openingHours).toEqual(everyDay('09:00', '24:00'));
});

test('the invite code goes to the share sheet', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' });
  const { owner, salon } = await openSalon(api);
  await renderApp({ account: owner, path: '/salon' });
  await press('Share');
  await waitFor(() =>
    expect(share).toHaveBeenCalledWith({
      message: expect.stringContaining(salon.inviteCode),
    }),
  );
});

test('hours for single dates say so when they cannot be loaded', async () => {
  const { owner } = await openSalon(api);
  await renderApp({ account: owner, path: '/salon' });
  await screen.findByText('Opening hours');
  await api.fault('unreachable');
  await press(/Opening hours/);
  expect(await screen.findByText('Not loaded yet')).toBeOnTheScreen();
});
