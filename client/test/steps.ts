import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

/** Presses a button, once it is there and enabled. */
export const press = async (name, role = 'button') =>
  fireEventAsync.press(
    await screen.findByRole(role, { name, disabled: false }),
  );

/** All that the phone keeps outside its secure store, as one text. */
export const stored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

export const untilStored = (text) =>
  waitFor(async () => expect(await stored()).toMatch(text));
