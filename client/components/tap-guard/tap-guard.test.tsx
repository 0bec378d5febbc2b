import {
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { api, openSalon, renderApp } from '@/test';
import { Toggle } from '../toggle';
import { Touchable } from '../touchable';

const [, setScreenReader] = AccessibilityInfo.addEventListener.mock.calls.find(
  ([event]) => event === 'screenReaderChanged',
);

let timestamp = 0;

function touch({ after = 10_000, pageX = 100 } = {}) {
  timestamp += after;
  return { nativeEvent: { pageX, pageY: 700, timestamp } };
}

async function tap(name, where?) {
  const target = await screen.findByLabelText(name);
  const event = touch(where);
  await fireEventAsync(target, 'pressIn', event);
  await fireEventAsync.press(target, event);
}

/** Gives the list of those that were pressed. */
async function renderControls() {
  const pressed = [];
  await renderAsync(
    <>
      {['Open', 'Delete', 'More', 'Less'].map((name, index) => (
        <Touchable
          key={name}
          aria-label={name}
          repeatable={index > 1}
          onPress={() => pressed.push(name)}
        />
      ))}
    </>,
  );
  return pressed;
}

test.each([120, 350, 600])(
  'ignores a second tap on the spot after %i ms',
  async (after) => {
    const pressed = await renderControls();
    await tap('Open');
    await tap('Delete', { after, pageX: 110 });
    await tap('Open');
    await tap('Open', { after });
    expect(pressed).toEqual(['Open', 'Open']);
  },
);

test('takes a quick tap elsewhere, and a later one on the spot', async () => {
  const pressed = await renderControls();
  await tap('Open');
  await tap('Delete', { after: 120, pageX: 144 });
  await tap('Delete', { after: 400, pageX: 144 });
  await tap('Open', { after: 300, pageX: 144 });
  expect(pressed).toEqual(['Open', 'Delete', 'Open']);
});

test('counts every tap on a stepper, and none on what takes its place', async () => {
  const pressed = await renderControls();
  await tap('More');
  await tap('More', { after: 120 });
  await tap('Less', { after: 120 });
  expect(pressed).toEqual(['More', 'More']);
});

test('never holds back a keyboard or a screen reader', async () => {
  const pressed = await renderControls();
  await tap('Open');
  await fireEventAsync.press(screen.getByLabelText('Open'));
  setScreenReader(true);
  await tap('Delete', { after: 120 });
  setScreenReader(false);
  expect(pressed).toEqual(['Open', 'Open', 'Delete']);
});

test('flips a switch once for two taps', async () => {
  const onChange = jest.fn();
  await renderAsync(<Toggle label="Active" value onChange={onChange} />);
  for (const event of [touch(), touch({ after: 200 })]) {
    await fireEventAsync(screen.getByLabelText('Active'), 'touchStart', event);
    await fireEventAsync(screen.getByLabelText('Active'), 'valueChange', false);
  }
  expect(onChange.mock.calls).toEqual([[false]]);
});

test('keeps a second tap off the tab that a sheet uncovers', async () => {
  const { owner } = await openSalon(api);
  await renderApp({ account: owner, path: '/settings' });
  await fireEventAsync.press(await screen.findByText('Delete account'));
  await tap('Close');
  await tap('Clients', { after: 300 });
  expect(screen.getByLabelText('Settings')).toBeSelected();
  await tap('Clients');
  expect(screen.getByLabelText('Clients')).toBeSelected();
});
