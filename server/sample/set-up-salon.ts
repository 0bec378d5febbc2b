/** What both samples start from: a salon with its team, price list and clients. */
import { randomUUID } from 'node:crypto';
import { DAY, toIso, type HoursRange, type User } from '@barbershop/core';
import { foldForSearch } from '@barbershop/core/search';
import type { Db } from '../context';
import { found } from '../errors';
import {
  clientProfiles,
  salons,
  services,
  staffMembers,
  users,
} from '../models';
import { nameColumns } from '../models/queries/clients';
import type { SalonChange } from '../services/salon-change';
import { newInviteCode } from '../services/salons/invite-code';
import { searchTextOf } from '../services/salons/salon-record';
import { DISTINCT_NAMES, MENU, NOTES, clientName } from './content';
import { insertMany } from '../models/queries/insert-many';
import { cycle } from './random';

export interface Blueprint {
  name: string;
  /** Set for a benchmark's other salons, to keep their addresses apart. */
  branch?: number;
  openingHours: HoursRange[];
  /** The first is the owner. */
  team: {
    name: string;
    workingHours: HoursRange[];
    skips?: string[];
    frontDesk?: boolean;
  }[];
  clients: number;
  /** One client in this many has an account, the first among them. */
  accountEvery: number;
  ageDays: number;
}

export type SampleSalon = Awaited<ReturnType<typeof setUpSampleSalon>>;
export type SampleClient = SampleSalon['clients'][number];

export async function setUpSampleSalon(
  tx: Db,
  now: number,
  blueprint: Blueprint,
) {
  const { name, openingHours, branch } = blueprint;
  const city = 'Warszawa';
  const salon = found(
    await tx
      .insert(salons)
      .values({
        name,
        city,
        address: 'ul. Przykładowa 1',
        phone: '+48500000000',
        searchText: searchTextOf({ name, city }),
        timeZone: 'Europe/Warsaw',
        inviteCode: newInviteCode(),
        openingHours,
        payoutAccountId: `sample-${randomUUID()}`,
        payoutStatus: 'active',
        isSample: branch === undefined,
        createdAt: toIso(now - blueprint.ageDays * DAY),
      })
      .returning(),
  );
  const change = { tx, salon, now };
  const menu = await tx
    .insert(services)
    .values(MENU.map(({ share, ...item }) => ({ ...item, salonId: salon.id })))
    .returning();
  const staff = await addTeam(change, blueprint, menu);
  const clients = await addClients(change, blueprint);
  return { ...change, menu, staff, owner: found(staff), clients };
}

function accountOf(
  { salon }: SalonChange,
  { branch }: Blueprint,
  person: { name: string; role: User['role']; suffix: string },
) {
  const mailbox = foldForSearch(person.name).replace(' ', '.') + person.suffix;
  return {
    id: randomUUID(),
    email: `${mailbox}${branch === undefined ? '' : `+${branch}`}@example.com`,
    displayName: person.name,
    role: person.role,
    locale: 'en' as const,
    consentAt: salon.createdAt,
    createdAt: salon.createdAt,
  };
}

async function addTeam(
  change: SalonChange,
  blueprint: Blueprint,
  menu: { id: string; name: string }[],
) {
  const team = blueprint.team.map((member, index) => ({
    ...member,
    account: accountOf(change, blueprint, {
      name: member.name,
      role: index === 0 ? 'owner' : 'staff',
      suffix: '.sample',
    }),
  }));
  await change.tx.insert(users).values(team.map(({ account }) => account));
  return change.tx
    .insert(staffMembers)
    .values(
      team.map(({ name, workingHours, skips, frontDesk, account }) => ({
        salonId: change.salon.id,
        userId: account.id,
        role: account.role === 'owner' ? account.role : ('barber' as const),
        name,
        email: account.email,
        serviceIds: menu
          .filter((service) => !skips?.includes(service.name))
          .map(({ id }) => id),
        workingHours,
        frontDesk,
      })),
    )
    .returning();
}

async function addClients(change: SalonChange, blueprint: Blueprint) {
  const { tx, salon } = change;
  const accounts: ReturnType<typeof accountOf>[] = [];
  const clients = Array.from({ length: blueprint.clients }, (_, index) => {
    const name = clientName(index);
    const suffix = index < DISTINCT_NAMES ? '' : String(index);
    const account =
      index % blueprint.accountEvery === 0
        ? accountOf(change, blueprint, { name, role: 'client', suffix })
        : undefined;
    if (account) accounts.push(account);
    return {
      id: randomUUID(),
      salonId: salon.id,
      userId: account?.id ?? null,
      ...nameColumns(name),
      phone: index % 13 === 5 ? null : `+48${500_000_001 + index}`,
      email: account?.email ?? null,
      notes: index % 4 < 2 ? cycle(NOTES, index) : '',
      createdAt: salon.createdAt,
    };
  });
  await insertMany(tx, users, accounts);
  await insertMany(tx, clientProfiles, clients);
  return clients;
}
