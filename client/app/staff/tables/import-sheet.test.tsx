import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { sharing } from '@/services/sharing';
import { api, openSalon, press, renderApp } from '@/test';

function offerFile(bytes) {
  const result = {
    name: 'list.csv',
    size: bytes.length,
    bytes: async () => Uint8Array.from(bytes),
  };
  jest
    .spyOn(File, 'pickFileAsync')
    .mockResolvedValue({ result, canceled: false });
}

async function previewFile(bytes) {
  offerFile(bytes);
  const { owner } = await openSalon(api);
  await renderApp({ account: owner, path: '/clients' });
  await press('Import your clients');
  await press('Pick a CSV file');
  await press('Preview');
}

test('a picked file is imported, and its problem lines go to the share sheet', async () => {
  const share = jest.spyOn(sharing, 'sendFile').mockResolvedValue();
  await previewFile(Buffer.from('Klient;Telefon\nŁukasz;500000001\nOla;12'));
  await press('Add 2 clients');
  await screen.findByText(/in your list: 2/);
  await press('Share these lines');
  await waitFor(() =>
    expect(share).toHaveBeenCalledWith(
      'problem-lines.csv',
      '\ufeffKlient;Telefon\nOla;12',
      'text/csv',
    ),
  );
});

test('a file in another encoding is explained', async () => {
  await previewFile(Buffer.from('Klient\n\xa3ukasz', 'latin1'));
  expect(await screen.findByText(/UTF-8/)).toBeOnTheScreen();
});
