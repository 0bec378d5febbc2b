import type { TextInputProps } from 'react-native';

/** The keypad and corrections that suit each kind of text. */
export const inputKinds = {
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  name: { autoCapitalize: 'words', autoCorrect: false },
  phone: { inputMode: 'tel' },
  code: {
    autoCapitalize: 'characters',
    autoCorrect: false,
    autoComplete: 'off',
  },
  number: { inputMode: 'numeric', autoComplete: 'off' },
  search: {
    inputMode: 'search',
    autoCapitalize: 'none',
    autoCorrect: false,
    autoComplete: 'off',
  },
} as const satisfies Record<string, TextInputProps>;

/** For a field that takes a name or a phone. */
export const looksLikePhone = (text: string) => /^[\d\s()+-]+$/.test(text);
