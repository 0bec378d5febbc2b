import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('hands a 2 MB export to the share sheet as a file', async () => {
  const text = 'Żółć;'.repeat(250_000);
  await sharing.sendFile('clients.csv', 'an older export', 'text/csv');
  await sharing.sendFile('clients.csv', text, 'text/csv');
  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/^file:.*\/clients\.csv$/);
  expect(options).toEqual({ mimeType: 'text/csv' });
  expect((await new File(uri).text()) === text).toBe(true);
});
