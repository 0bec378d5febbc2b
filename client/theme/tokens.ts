import { Platform } from 'react-native';

export const colors = {
  ground: '#F9FAFB',
  surface: '#FFFFFF',
  well: '#F3F4F6',
  hairline: '#E5E7EB',
  outline: '#D1D5DB',
  title: '#1F2937',
  body: '#374151',
  secondary: '#6B7280',
  /** Secondary text on `well`, where `secondary` falls short of 4.5:1. */
  muted: '#4B5563',
  faint: '#9CA3AF',
  onAccent: '#FFFFFF',
  badge: '#F59E0B',
  now: '#B91C1C',
  /** The grid's hours and half hours. */
  ruling: '#ECEEF1',
  /** Off hours. The hour lines show through it. */
  shade: 'rgba(107, 114, 128, 0.13)',
  /** Fades the grid under a drag. */
  veil: 'rgba(255, 255, 255, 0.55)',
  scrim: 'rgba(17, 24, 39, 0.45)',
  /** Panels and outlines on the welcome gradient. */
  glass: 'rgba(17, 24, 39, 0.25)',
  glassEdge: 'rgba(255, 255, 255, 0.55)',
  toast: '#111827',
  toastAction: '#6EE7B7',
} as const;

/** `strong` carries text and sits under white text; `tint` and `edge` make panels. */
export interface Tone {
  strong: string;
  tint: string;
  edge: string;
}

export const tones = {
  staff: { strong: '#047857', tint: '#F0FDF4', edge: '#BBF7D0' },
  client: { strong: '#2563EB', tint: '#EFF6FF', edge: '#BFDBFE' },
  warning: { strong: '#92400E', tint: '#FEF3C7', edge: '#FCD34D' },
  danger: { strong: '#B91C1C', tint: '#FEF2F2', edge: '#FECACA' },
  neutral: { strong: colors.body, tint: colors.well, edge: colors.hairline },
} as const satisfies Record<string, Tone>;

export const gradients = {
  welcome: ['#1E3A8A', '#1D4ED8', '#2563EB'],
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 6, md: 12, lg: 20, full: 999 } as const;

export const size = {
  control: 56,
  touch: 44,
  round: 40,
  /** The widest that a form or a list grows. */
  content: 640,
  panel: 368,
  rail: 94,
  /** From this width the tabs become a rail and the detail a side panel. */
  wide: 768,
} as const;

// The web draws in the system's font until Inter has loaded, and in scripts other than Latin.
const family = (name: string) =>
  Platform.select({ web: `${name}, system-ui, sans-serif`, default: name });

export const fonts = {
  regular: family('Inter_400Regular'),
  medium: family('Inter_500Medium'),
  semibold: family('Inter_600SemiBold'),
  bold: family('Inter_700Bold'),
};

export const type = {
  title: {
    fontFamily: fonts.bold,
    fontSize: 24,
    lineHeight: 32,
    color: colors.title,
  },
  sheetTitle: {
    fontFamily: fonts.bold,
    fontSize: 20,
    lineHeight: 28,
    color: colors.title,
  },
  section: {
    fontFamily: fonts.semibold,
    fontSize: 18,
    lineHeight: 24,
    color: colors.title,
  },
  name: {
    fontFamily: fonts.semibold,
    fontSize: 16,
    lineHeight: 22,
    color: colors.title,
  },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 14,
    lineHeight: 20,
    color: colors.title,
  },
  body: {
    fontFamily: fonts.regular,
    fontSize: 14,
    lineHeight: 20,
    color: colors.body,
  },
  caption: {
    fontFamily: fonts.regular,
    fontSize: 12,
    lineHeight: 16,
    color: colors.secondary,
  },
  tag: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    color: colors.body,
  },
} as const;

export const shadow = {
  boxShadow: '0 4px 16px rgba(17, 24, 39, 0.2)',
} as const;
