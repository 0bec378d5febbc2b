import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  act,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { usePanelKeyboard } from '@/hooks/use-panel-keyboard';
import { press } from '@/test';
import { TimeField } from './time-field';

const isAndroid = Platform.OS === 'android';

test('a time picker is left alone while its form redraws, and reports to the latest form', async () => {
  const [stale, latest] = [jest.fn(), jest.fn()];
  const field = (onChange) => (
    <TimeField label="Until" value="18:00" isEnd onChange={onChange} />
  );
  const midnight = new Date(2001, 0, 15);
  await renderAsync(field(stale));
  if (isAndroid) await press('Until, 18:00');
  await screen.rerenderAsync(field(latest));

  const { calls } = DateTimePickerAndroid.open.mock;
  expect(calls).toHaveLength(isAndroid ? 1 : 0);
  if (isAndroid) await act(async () => calls[0][0].onValueChange({}, midnight));
  else
    await fireEventAsync(
      screen.getByLabelText('Until'),
      'valueChange',
      {},
      midnight,
    );
  expect([stale.mock.calls, latest.mock.calls]).toEqual([[], [['24:00']]]);
});

if (isAndroid) {
  test('Back closes a panel only while its screen is in view', async () => {
    const handlers = new Set();
    jest
      .spyOn(BackHandler, 'addEventListener')
      .mockImplementation((_, handler) => {
        handlers.add(handler);
        return { remove: () => handlers.delete(handler) };
      });
    const pressBack = () =>
      act(async () => [...handlers].reverse().some((handler) => handler()));
    const close = jest.fn();
    function Calendar() {
      usePanelKeyboard(true, close);
      return null;
    }
    const Stack = createNativeStackNavigator();
    const navigation = createNavigationContainerRef();
    await renderAsync(
      <NavigationContainer ref={navigation}>
        <Stack.Navigator>
          <Stack.Screen name="Calendar" component={Calendar} />
          <Stack.Screen name="Client">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>,
    );
    const withPanel = handlers.size;

    await act(async () => navigation.navigate('Client'));
    expect(handlers.size).toBe(withPanel - 1);
    await pressBack();
    expect(navigation.getCurrentRoute().name).toBe('Calendar');
    expect(close).not.toHaveBeenCalled();
    await pressBack();
    expect(close).toHaveBeenCalledTimes(1);
  });
}
