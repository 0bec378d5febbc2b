import { sql } from 'drizzle-orm';

const OPEN = `status in ('pending', 'confirmed')`;

/** Each query finds the records that break one rule. */
const BREACHES = {
  overlapping: `select id from (
      select id, start_at, lag(end_at) over (partition by staff_id order by start_at) as busy_until
      from appointments where ${OPEN}) open
    where busy_until > start_at`,
  miscounted: `select m.id from memberships m left join appointments a on a.membership_id = m.id
    group by m.id
    having m.visits_reserved <> count(*) filter (where a.${OPEN})
      or m.visits_used < count(*) filter (where a.visit_state = 'used')
      or (m.status = 'exhausted') <> (m.visits_used = m.visits_total and m.status <> 'refunded')`,
  usedWithoutBooking: `select id from memberships m
    where visits_used > (select count(*) from appointments where membership_id = m.id and visit_state = 'used')`,
  wrongVisitState: `select id from appointments
    where (membership_id is null) <> (visit_state is null)
      or (visit_state = 'reserved') <> (${OPEN})
      or (status = 'completed' and visit_state <> 'used')`,
  notCovered: `select a.id from appointments a join memberships m on m.id = a.membership_id
    where m.client_profile_id is distinct from a.client_profile_id or m.expires_at <= a.start_at
      or not m.plan_snapshot -> 'serviceIds' ? a.service_id::text`,
  gapsInHistory: `select a.id from appointments a left join appointment_events e on e.appointment_id = a.id
    group by a.id having count(e.version) <> a.version`,
  flaggedThoughSettled: `select id from appointments where stranded and not ${OPEN}`,
  halfCancelled: `select id from appointments where (status = 'cancelled') <> (cancelled_by is not null)`,
};

/** The names of the rules that the stored data breaks: none, if all is well. */
export async function brokenInvariants(db) {
  const broken = [];
  for (const [name, query] of Object.entries(BREACHES)) {
    const { rows } = await db.execute(sql.raw(`${query} limit 1`));
    if (rows.length > 0) broken.push(name);
  }
  return broken;
}
