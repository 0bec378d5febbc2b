import type { AppointmentStatus } from '@barbershop/core';
import type { IconName } from '@/components/icon';
import { colors, tones } from './tokens';

interface StatusLook {
  fill: string;
  edge: string;
  text: string;
  /** For the slivers of the team's week. */
  solid: string;
  icon: IconName;
}

export const statusLooks: Record<AppointmentStatus, StatusLook> = {
  pending: {
    fill: '#FEF3C7',
    edge: '#D97706',
    text: '#92400E',
    solid: colors.badge,
    icon: 'clock',
  },
  confirmed: {
    fill: '#ECFDF5',
    edge: '#10B981',
    text: '#065F46',
    solid: '#10B981',
    icon: 'calendar',
  },
  completed: {
    fill: '#EEF2FF',
    edge: '#6366F1',
    text: '#3730A3',
    solid: '#A5B4FC',
    icon: 'check',
  },
  no_show: {
    fill: colors.well,
    edge: colors.secondary,
    text: colors.muted,
    solid: colors.faint,
    icon: 'user-x',
  },
  cancelled: {
    fill: tones.danger.tint,
    edge: tones.danger.edge,
    text: tones.danger.strong,
    solid: tones.danger.strong,
    icon: 'x-circle',
  },
};

/** The grid's cards are stronger than the tags, so that booked time differs from free time at arm's length. */
export const cardLooks = {
  pending: { fill: '#FBBF24', text: '#5B2508' },
  confirmed: { fill: '#A7F3D0', text: '#064E3B' },
  arrived: { fill: '#4FDCA4', text: '#04382A' },
  completed: { fill: '#D5DDFE', text: '#312E81' },
  no_show: { fill: colors.outline, text: colors.body },
  cancelled: statusLooks.cancelled,
};
