import { NavigationContainer } from '@react-navigation/native';
import {
  act,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Provider } from 'react-redux';
import { createStore } from '@/store';
import { press } from '@/test';
import { FieldError } from './field-frame';
import { Notice } from './notice';
import { Sheet } from './sheet';
import { ToastProvider, useToast } from './toast';
import { Touchable } from './touchable';

// On a slow machine, a toast could otherwise time out in the middle of a test.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const undo = jest.fn();

function Save() {
  const toast = useToast();
  const actions = [{ label: 'Undo', onPress: undo }];
  return (
    <Touchable
      testID="save"
      onPress={() => toast({ text: 'Saved', actions })}
    />
  );
}

function render(content) {
  const store = createStore();
  const wrapper = ({ children }) => (
    <Provider store={store}>
      <ToastProvider>
        <Save />
        <NavigationContainer>{children}</NavigationContainer>
      </ToastProvider>
    </Provider>
  );
  return renderAsync(content, { wrapper });
}

const sheet = (title, inside = null) => (
  <Sheet key={title} title={title} onClose={() => {}}>
    {inside}
  </Sheet>
);

const save = () =>
  act(async () =>
    screen.UNSAFE_getAllByProps({ testID: 'save' })[0].props.onPress(),
  );

const expectToastIn = (title) =>
  waitFor(() => {
    let host = screen.getByText('Saved');
    while (host && host.type !== 'Modal') host = host.parent;
    const heading = host?.findAllByProps({ role: 'heading' })[0];
    expect(heading?.props.children ?? 'the app').toBe(title);
  });

test('shows a toast in the sheet on top, and hands it down as sheets close', async () => {
  await render(sheet('Outer', sheet('Inner')));
  await save();
  await expectToastIn('Inner');
  await screen.rerenderAsync(sheet('Outer'));
  await expectToastIn('Outer');
  await screen.rerenderAsync(<></>);
  await expectToastIn('the app');
});

test('keeps Undo within reach when a queue comes back in place of a booking', async () => {
  await render(sheet('Booking'));
  await save();
  await screen.rerenderAsync(sheet('Requests'));
  await expectToastIn('Requests');
  await press('Undo');
  expect(undo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Saved')).toBeNull();
});

test('speaks toasts, notices and field errors', async () => {
  const spoken = AccessibilityInfo.announceForAccessibility.mockClear();
  await render(
    <>
      <Notice message="That time was just taken." detail="Pick another." />
      <FieldError message="Enter a name" />
      <FieldError message={undefined} />
    </>,
  );
  await save();
  expect(spoken.mock.calls.flat()).toEqual([
    'That time was just taken. Pick another.',
    'Enter a name',
    'Saved',
  ]);
});
