import type { PickedFile } from './file-picker';

export const pickFile = () =>
  new Promise<PickedFile | undefined>((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0]);
      input.remove();
    };
    // Safari sends no event to an input that is outside the page.
    document.body.append(input);
    input.click();
  });
