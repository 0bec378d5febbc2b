import type { Sharing } from './sharing';

/** A browser copies text and downloads files. */
export const sharing: Sharing = {
  textAction: 'copy',
  sendText: async (message) => navigator.clipboard.writeText(message),
  async sendJson(fileName, data) {
    const file = new Blob([JSON.stringify(data, null, 2)], {
      type: 'application/json',
    });
    const link = document.createElement('a');
    link.href = URL.createObjectURL(file);
    link.download = fileName;
    link.click();
    // Safari starts reading the file only after the click has been handled.
    setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
  },
};
