import {
  checkBlockLength,
  type Block,
  type BlockInput,
} from '@barbershop/core';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { Refusal, found, invalidField } from '../../errors';
import { blocks, staffMembers } from '../../models';
import { ofSalon } from '../../models/queries/of-salon';
import { requireColumn, type StaffActor } from '../access';
import { changeSalon, type SalonChange } from '../salon-change';

export function createBlock(
  context: Context,
  actor: StaffActor,
  input: BlockInput,
): Promise<Block> {
  return changeSalon(context, actor.salonId, async (change) => {
    const { tx, salon } = change;
    await checkBlock(change, actor, input);
    const block = found(
      await tx
        .insert(blocks)
        .values({
          ...input,
          salonId: salon.id,
          salonRevision: salon.revision,
        })
        .returning(),
    );
    return block;
  });
}

export function updateBlock(
  context: Context,
  actor: StaffActor,
  id: string,
  input: Partial<BlockInput>,
): Promise<Block> {
  return changeSalon(context, actor.salonId, async (change) => {
    const before = await findOwnBlock(change, actor, id);
    const after = { ...before, ...input };
    await checkBlock(change, actor, after);
    const hasMoved = (['staffId', 'startAt', 'endAt'] as const).some(
      (name) => before[name] !== after[name],
    );
    const salonRevision = hasMoved
      ? change.salon.revision
      : before.salonRevision;
    const saved = await change.tx
      .update(blocks)
      .set({ ...input, salonRevision })
      .where(eq(blocks.id, id))
      .returning();
    return found(saved);
  });
}

export function deleteBlock(context: Context, actor: StaffActor, id: string) {
  return changeSalon(context, actor.salonId, async (change) => {
    await findOwnBlock(change, actor, id);
    await change.tx.delete(blocks).where(eq(blocks.id, id));
  });
}

async function findOwnBlock(
  { tx }: SalonChange,
  actor: StaffActor,
  id: string,
) {
  const block = found(
    await tx
      .select()
      .from(blocks)
      .where(ofSalon(blocks, actor.salonId, id)),
  );
  requireColumn(actor, block.staffId);
  return block;
}

async function checkBlock(
  { tx }: SalonChange,
  actor: StaffActor,
  block: BlockInput,
) {
  requireColumn(actor, block.staffId);
  const problem = checkBlockLength(block);
  if (problem) throw invalidField('endAt', problem);
  if (block.staffId === null) return;
  const barber = ofSalon(staffMembers, actor.salonId, block.staffId);
  if (!(await tx.$count(staffMembers, barber))) throw new Refusal('not_found');
}
