import Feather from '@expo/vector-icons/Feather';
import latinExtended from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import latin from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import { useFonts } from 'expo-font';

const WEIGHTS = {
  Inter_400Regular: '400',
  Inter_500Medium: '500',
  Inter_600SemiBold: '600',
  Inter_700Bold: '700',
};

const SUBSETS = [
  { url: latin, unicodeRange: 'U+0-FF, U+2000-2212' },
  { url: latinExtended, unicodeRange: 'U+100-24F' },
];

// Each file holds every weight, and is fetched once one of its letters is shown.
for (const [family, weight] of Object.entries(WEIGHTS)) {
  for (const { url, unicodeRange } of SUBSETS) {
    const face = { weight, unicodeRange, display: 'swap' } as const;
    document.fonts.add(new FontFace(family, `url(${url})`, face));
  }
}

/** Always true: a browser swaps fonts in by itself. */
export function useAppFonts(): boolean {
  useFonts(Feather.font);
  return true;
}
