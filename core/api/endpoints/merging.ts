import { z } from 'zod';
import { listOf, type Endpoints } from '../endpoint';
import * as field from '../fields';
import { clientProfile } from '../records';

const possibleDuplicate = z.object({
  id: z.string(),
  /** The record that was made when its client joined. */
  joined: clientProfile,
  other: clientProfile,
});

export type PossibleDuplicate = z.infer<typeof possibleDuplicate>;

export const mergingEndpoints = {
  mergeClients: {
    method: 'POST',
    path: '/salons/:salonId/clients/:itemId/merge',
    summary: 'Moves all of another record into this one, and removes it',
    access: 'manageClientData',
    body: z.object({
      fromId: field.id,
      /** The versions of the two records that the preview showed. */
      terms: z
        .object({ keptVersion: z.int(), fromVersion: z.int() })
        .partial()
        .optional(),
    }),
    response: clientProfile,
  },
  listDuplicates: {
    method: 'GET',
    path: '/salons/:salonId/duplicates',
    summary: 'Lists pairs of records that may be one person, newest first',
    access: 'manageClientData',
    query: field.paging.extend({ clientId: field.id.optional() }),
    response: listOf(possibleDuplicate),
  },
  dismissDuplicate: {
    method: 'DELETE',
    path: '/salons/:salonId/duplicates/:itemId',
    summary: 'Says that a pair of records are two people',
    access: 'manageClientData',
  },
} as const satisfies Endpoints;
