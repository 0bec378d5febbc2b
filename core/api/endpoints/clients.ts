import { z } from 'zod';
import { listOf, type Endpoints } from '../endpoint';
import * as field from '../fields';
import { clientProfile } from '../records';
import { clientCard, namedAppointment, savedClient } from '../views';
import { dataExport } from './accounts';

export const clientInput = z.object({
  name: field.name,
  phone: field.optionalPhone.optional(),
  email: field.optionalEmail.optional(),
  notes: field.notes.optional(),
});

const clientChange = clientInput
  .extend({ mail: z.boolean(), blocked: z.boolean() })
  .partial();

export type ClientChange = z.output<typeof clientChange>;
export type ClientInput = z.output<typeof clientInput>;

const listedClient = clientProfile.extend({
  /** Only for those with neither phone nor e-mail, who would otherwise look like their namesakes. */
  latestBookingAt: z.iso.datetime().nullish(),
});

export type ListedClient = z.output<typeof listedClient>;

export const clientEndpoints = {
  listClients: {
    method: 'GET',
    path: '/salons/:salonId/clients',
    summary:
      'Lists clients by name; `q` finds names, e-mail addresses and phones',
    access: 'keepClients',
    query: field.paging.extend({ q: field.searchText.optional() }),
    response: listOf(listedClient),
  },
  createClient: {
    method: 'POST',
    path: '/salons/:salonId/clients',
    summary: 'Adds a client who has no account',
    access: 'keepClients',
    body: clientInput,
    response: savedClient,
    creates: true,
  },
  getClient: {
    method: 'GET',
    path: '/salons/:salonId/clients/:itemId',
    summary: "Reads a client's card",
    access: 'keepClients',
    response: clientCard,
  },
  listClientAppointments: {
    method: 'GET',
    path: '/salons/:salonId/clients/:itemId/appointments',
    summary: "Pages through a client's appointments, latest first",
    access: 'keepClients',
    query: field.paging,
    response: listOf(namedAppointment),
  },
  updateClient: {
    method: 'PATCH',
    path: '/salons/:salonId/clients/:itemId',
    summary:
      "Changes a client's details, notes or mail; the owner can block them",
    access: 'keepClients',
    body: clientChange,
    response: savedClient,
    edits: 'client',
  },
  eraseClient: {
    method: 'DELETE',
    path: '/salons/:salonId/clients/:itemId',
    summary:
      "Erases a client's personal data and cancels their future bookings",
    access: 'manageClientData',
  },
  exportClient: {
    method: 'GET',
    path: '/salons/:salonId/clients/:itemId/export',
    summary: 'Exports everything the salon keeps about a client',
    access: 'manageClientData',
    response: dataExport,
  },
} as const satisfies Endpoints;
