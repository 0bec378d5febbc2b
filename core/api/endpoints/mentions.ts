import { z } from 'zod';
import { listOf, type Endpoints } from '../endpoint';
import * as field from '../fields';

export const MENTION_KINDS = [
  'client_notes',
  'booking_note',
  'cancel_reason',
  'block_note',
  'correction_reason',
] as const;

/** A note or a reason that may name someone who was erased. */
const mention = z.object({
  id: field.id,
  kind: z.enum(MENTION_KINDS),
  recordId: field.id,
  text: z.string(),
  /** The record's client, or a block's barber. */
  name: z.string().nullable(),
  at: z.iso.datetime().nullable(),
});

export type Mention = z.output<typeof mention>;

export const mentionRewording = z.object({
  /** The text that the owner read. The request is refused if it has changed since. */
  seenText: z.string(),
  text: field.notes,
});

export const mentionEndpoints = {
  listMentions: {
    method: 'GET',
    path: '/salons/:salonId/mentions',
    summary: 'Lists the notes and reasons that may mention an erased person',
    access: 'manageClientData',
    query: field.paging,
    response: listOf(mention),
  },
  rewordMention: {
    method: 'POST',
    path: '/salons/:salonId/mentions/:mentionId/reword',
    summary: 'Replaces the text, and takes it off the list',
    access: 'manageClientData',
    body: mentionRewording,
  },
  dismissMention: {
    method: 'DELETE',
    path: '/salons/:salonId/mentions/:mentionId',
    summary: 'Takes a text off the list, and leaves it as it is',
    access: 'manageClientData',
  },
} as const satisfies Endpoints;
