/** The phone's secure store. It is emptied before each test. */
export const keychain = new Map<string, string>();
