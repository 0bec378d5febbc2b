import { toIso, type ClientInput } from '@barbershop/core';
import { found } from '../../errors';
import { clientProfiles } from '../../models';
import {
  nameColumns,
  storedPhone,
  type ClientRow,
} from '../../models/queries/clients';
import type { SalonChange } from '../salon-change';

/** `fieldPrefix`, such as `newClient.`, goes before the name of a refused field. */
export async function insertClient(
  { tx, salon, now }: SalonChange,
  input: ClientInput,
  fieldPrefix = '',
): Promise<ClientRow> {
  return found(
    await tx
      .insert(clientProfiles)
      .values({
        ...input,
        ...nameColumns(input.name),
        phone: storedPhone(input.phone, salon.country, `${fieldPrefix}phone`),
        salonId: salon.id,
        createdAt: toIso(now),
      })
      .returning(),
  );
}
