import { Share } from 'react-native';

export interface Sharing {
  /** What `sendText` does, for the wording of its button. */
  textAction: 'share' | 'copy';
  sendText(message: string): Promise<unknown>;
  sendJson(fileName: string, data: unknown): Promise<unknown>;
}

/** A phone hands both to the system's share sheet. */
export const sharing: Sharing = {
  textAction: 'share',
  sendText: (message) => Share.share({ message }),
  sendJson: (fileName, data) =>
    Share.share(
      { title: fileName, message: JSON.stringify(data, null, 2) },
      { subject: fileName },
    ),
};
