import { createContext, use } from 'react';
import { tones, type Tone } from './tokens';

/** Green for staff, blue for clients. */
export const AccentContext = createContext<Tone>(tones.staff);

export type ToneName = 'accent' | 'warning' | 'danger' | 'neutral';

export function useTone(name: ToneName = 'accent'): Tone {
  const accent = use(AccentContext);
  return name === 'accent' ? accent : tones[name];
}
