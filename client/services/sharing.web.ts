import type { Sharing } from './sharing';

/** A browser copies text and downloads files. */
export const sharing: Sharing = {
  textAction: 'copy',
  sendText: async (message) => navigator.clipboard.writeText(message),
  async sendFile(fileName, text, mimeType) {
    const file = new Blob([text], { type: mimeType });
    const link = document.createElement('a');
    link.href = URL.createObjectURL(file);
    link.download = fileName;
    link.click();
    // Safari starts reading the file only after the click has been handled.
    setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
  },
};
