import { z } from 'zod';
import { problem } from '../../messages';
import { LIMITS } from '../../rules/limits';
import { SERVICE_COLORS } from '../../rules/service-looks';
import { listOf, type Endpoints } from '../endpoint';
import * as field from '../fields';
import { clientProfile, service, staffMember } from '../records';
import { publicSalon, joinedSalon, publicStaffMember } from '../views';

export const salonInput = z.object({
  name: field.name,
  city: field.name,
  address: field.streetAddress.optional(),
  phone: field.optionalPhone.optional(),
  timeZone: field.timeZone,
  openingHours: field.weeklyHours,
  currency: field.currency.optional(),
  country: field.country.optional(),
  cancelCutoffHours: z.int().min(0).max(168).optional(),
  reminderHoursBefore: z.int().min(1).max(168).optional(),
});

const joinInput = z
  .object({
    inviteCode: field.inviteCode.optional(),
    salonId: field.id.optional(),
  })
  .refine(({ inviteCode, salonId }) => inviteCode ?? salonId, {
    ...problem('required'),
    path: ['inviteCode'],
  });

export const serviceInput = z.object({
  name: field.name,
  durationMin: field
    .wholeNumber(15, LIMITS.longestServiceMin, 'duration_range')
    .multipleOf(5, problem('duration_range')),
  priceMinor: field.priceMinor,
  active: z.boolean().optional(),
  staffIds: field.ids(LIMITS.staffPerSalon).optional(),
  color: z.enum(SERVICE_COLORS).nullable().optional(),
  shortLabel: field.shortLabel.optional(),
});

export const staffInput = z.object({
  name: field.name,
  serviceIds: field.ids(LIMITS.servicesPerSalon),
  workingHours: field.weeklyHours,
  email: field.optionalEmail.optional(),
  frontDesk: z.boolean().optional(),
  active: z.boolean().optional(),
});

export type SalonInput = z.output<typeof salonInput>;
export type JoinInput = z.output<typeof joinInput>;
export type ServiceInput = z.output<typeof serviceInput>;
export type StaffInput = z.output<typeof staffInput>;

export const salonEndpoints = {
  listSalons: {
    method: 'GET',
    path: '/salons',
    summary: "Lists the caller's salons or, with `q`, searches by name or city",
    access: 'user',
    query: field.paging.extend({ q: field.searchText.optional() }),
    response: listOf(z.union([joinedSalon, publicSalon])),
  },
  createSalon: {
    method: 'POST',
    path: '/salons',
    summary: 'Creates a salon, with its owner on the team',
    access: 'user',
    body: salonInput,
    response: joinedSalon,
    creates: true,
  },
  getInvite: {
    method: 'GET',
    path: '/invites',
    summary: 'Tells which salon an invite code leads to',
    access: 'public',
    query: z.object({ code: field.inviteCode }),
    response: publicSalon,
  },
  joinSalon: {
    method: 'POST',
    path: '/salons/join',
    summary: 'Joins a salon as a client',
    access: 'user',
    body: joinInput,
    response: z.object({
      salon: joinedSalon,
      clientProfile: clientProfile.omit({
        notes: true,
        mail: true,
        blocked: true,
      }),
    }),
    creates: true,
  },
  getSalon: {
    method: 'GET',
    path: '/salons/:salonId',
    summary: 'Reads a salon',
    access: 'seeSalon',
    response: joinedSalon,
  },
  updateSalon: {
    method: 'PATCH',
    path: '/salons/:salonId',
    summary: 'Changes a salon',
    access: 'manageSalon',
    body: salonInput.partial(),
    response: joinedSalon,
    edits: 'salon',
  },
  closeSalon: {
    method: 'POST',
    path: '/salons/:salonId/close',
    summary: 'Stops new sales, ahead of deleting the account',
    access: 'manageSalon',
    response: joinedSalon,
  },
  listServices: {
    method: 'GET',
    path: '/salons/:salonId/services',
    summary: 'Lists services',
    access: 'seeSalon',
    response: listOf(service),
  },
  createService: {
    method: 'POST',
    path: '/salons/:salonId/services',
    summary: 'Adds a service; without `staffIds`, all active staff perform it',
    access: 'manageSalon',
    body: serviceInput,
    response: service,
    creates: true,
  },
  updateService: {
    method: 'PATCH',
    path: '/salons/:salonId/services/:itemId',
    summary: 'Changes a service',
    access: 'manageSalon',
    body: serviceInput.partial(),
    response: service,
    edits: 'service',
  },
  listStaff: {
    method: 'GET',
    path: '/salons/:salonId/staff',
    summary: 'Lists the team in the order they joined',
    access: 'seeSalon',
    response: listOf(staffMember),
    clientResponse: listOf(publicStaffMember),
  },
  createStaff: {
    method: 'POST',
    path: '/salons/:salonId/staff',
    summary: 'Adds a barber; `email` sends an invitation',
    access: 'manageTeam',
    body: staffInput,
    response: staffMember,
    creates: true,
  },
  updateStaff: {
    method: 'PATCH',
    path: '/salons/:salonId/staff/:itemId',
    summary: 'Changes or deactivates a barber',
    access: 'manageTeam',
    body: staffInput.partial(),
    response: staffMember,
    edits: 'staff',
  },
} as const satisfies Endpoints;
