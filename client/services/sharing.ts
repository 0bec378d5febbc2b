import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface Sharing {
  /** What `sendText` does, for the wording of its button. */
  textAction: 'share' | 'copy';
  sendText(message: string): Promise<unknown>;
  sendFile(fileName: string, text: string, mimeType: string): Promise<unknown>;
}

/** A phone hands both to the system's share sheet. */
export const sharing: Sharing = {
  textAction: 'share',
  sendText: (message) => Share.share({ message }),
  // Android passes at most about 1 MB of text from one app to another.
  async sendFile(fileName, text, mimeType) {
    const file = new File(Paths.cache, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
