import { printAsync } from 'expo-print';

/** Opens the system's print dialog. */
export const printPage = (html: string) =>
  printAsync({ html }).catch((failure: { code?: string }) => {
    // That is how iOS reports a dialog that was closed.
    if (failure.code !== 'ERR_PRINT_INCOMPLETE') throw failure;
  });
