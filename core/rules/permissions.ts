/** Who may do what in a salon. The server enforces this table, and the app hides what it denies. */

/** `front_desk` is a barber whom the owner has given the front desk. */
export const ACTOR_ROLES = ['owner', 'front_desk', 'barber', 'client'] as const;

export type ActorRole = (typeof ACTOR_ROLES)[number];

const OWNER = ['owner'] as const;
const DESK = [...OWNER, 'front_desk'] as const;
const STAFF = [...DESK, 'barber'] as const;

export const PERMISSIONS = {
  seeSalon: ACTOR_ROLES,
  /** Bookings and blocks: only in their own column, without `workEveryColumn`. */
  workCalendar: STAFF,
  workEveryColumn: DESK,
  keepClients: STAFF,
  sellAtDesk: DESK,
  /** Settings, hours, services, plans and payouts. */
  manageSalon: OWNER,
  manageTeam: OWNER,
  /** Refunds, corrections and giving a visit back. */
  manageMemberships: OWNER,
  /** Import, export, merging, blocking and erasure. */
  manageClientData: OWNER,
} as const satisfies Record<string, readonly ActorRole[]>;

export type Permission = keyof typeof PERMISSIONS;
export type RoleThatCan<P extends Permission> = (typeof PERMISSIONS)[P][number];

export const can = (role: ActorRole, permission: Permission) =>
  PERMISSIONS[permission].some((allowed) => allowed === role);

interface TeamMember {
  role: ActorRole;
  staffId: string;
}

/** The one column that someone is limited to; undefined when they work them all. */
export const ownColumn = ({ role, staffId }: TeamMember) =>
  can(role, 'workEveryColumn') ? undefined : staffId;

/** A null column is the whole salon, as in a holiday block. */
export const canWorkColumn = (member: TeamMember, column: string | null) =>
  (ownColumn(member) ?? column) === column;
