/**
 * For every endpoint: who may call it, and a request that succeeds for them.
 * A request is made from the home salon's ids; `itemId` fills the
 * path, beside `salonId`.
 */
import { PASSWORD, everyDay } from './fixtures';
import { STAFF_NOTE } from './two-salons';

const OWNER = ['owner'];
const DESK = [...OWNER, 'frontDesk'];
/** The records are all in this barber's column. */
const COLUMN = [...DESK, 'barber'];
const STAFF = [...COLUMN, 'colleague'];
const CONCERNED = [...COLUMN, 'client'];
const HOME_CLIENTS = ['client', 'fellowClient'];
export const MEMBERS = [...STAFF, ...HOME_CLIENTS];
export const CLIENTS = [...HOME_CLIENTS, 'otherClient'];
const OWNERS = ['owner', 'otherOwner'];
const USERS = [
  ...MEMBERS,
  'deactivated',
  'otherClient',
  'otherBarber',
  'otherOwner',
];
const ANYONE = [...USERS, 'nobody'];

interface Options {
  /** What those who are allowed get, where it is no success. */
  status?: number;
  /** What the others get, by caller, where it is not 401, 403 or 404. */
  others?: Record<string, number>;
  /** What another salon's id gets, where it is not 404. */
  foreign?: number;
}

const allow = (callers, request = () => ({}), options: Options = {}) => ({
  callers,
  request,
  ...options,
});

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const FREE_TIME = '2027-02-11T10:00:00Z';
const hours = everyDay();
const salon = {
  name: 'New',
  city: 'Łódź',
  timeZone: 'UTC',
  openingHours: hours,
};
const service = (id) => ({
  name: 'Shave',
  durationMin: 15,
  priceMinor: 100,
  staffIds: [id.barber],
});
const member = (id) => ({
  name: 'C',
  serviceIds: [id.service],
  workingHours: hours,
});
const plan = (id) => ({
  name: 'Ten',
  serviceIds: [id.service],
  visits: 10,
  validityDays: 90,
  priceMinor: 100,
});
const block = (id) => ({
  staffId: id.barber,
  startAt: FREE_TIME,
  endAt: '2027-02-11T11:00:00Z',
});
const booking = (id) => ({
  salonId: id.salon,
  serviceId: id.service,
  staffId: id.barber,
  startAt: FREE_TIME,
});
const slotQuery = (id) => ({ serviceId: id.service, staffId: id.barber });
const card = (id) => ({ itemId: id.client });
const onRequest = (body) => (id) => ({ itemId: id.request, body: body(id) });

/** A bulk action skips what is not the caller's, and changes nothing of it. */
const SKIPS = { others: { colleague: 200 }, foreign: 200 };

export const ACCESS = {
  health: allow(ANYONE),
  getFeatures: allow(ANYONE),
  sendCode: allow(ANYONE, () => ({ body: { email: 'someone@example.com' } })),
  signUp: allow(ANYONE, (_, { newcomer }) => ({
    body: {
      ...newcomer,
      password: PASSWORD,
      displayName: 'New',
      role: 'client',
      consent: true,
    },
  })),
  signIn: allow(ANYONE, (_, { returner }) => ({
    body: { email: returner.email, password: PASSWORD },
  })),
  resetPassword: allow(ANYONE, (_, { returner }) => ({
    body: { ...returner, password: PASSWORD },
  })),
  signInToDemo: allow(ANYONE, () => ({ body: { role: 'owner' } }), {
    status: 404,
  }),
  signOut: allow(USERS),
  endSession: allow(ANYONE, () => ({
    body: { sessionId: UNKNOWN_ID },
  })),
  getMe: allow(USERS),
  updateMe: allow(USERS, () => ({ body: { displayName: 'Renamed' } })),
  deleteMe: allow(
    USERS.filter((caller) => !OWNERS.includes(caller)),
    undefined,
    { others: { owner: 422, otherOwner: 422 } },
  ),
  exportMe: allow(USERS),

  listSalons: [allow(USERS), allow(USERS, () => ({ query: { q: 'sharp' } }))],
  createSalon: allow(OWNERS, () => ({ body: salon })),
  getInvite: allow(ANYONE, (_, { inviteCode }) => ({
    query: { code: inviteCode },
  })),
  joinSalon: allow(CLIENTS, (_, { ids }) => ({ body: { salonId: ids.salon } })),
  getSalon: allow(MEMBERS),
  updateSalon: allow(OWNER, () => ({ body: salon })),
  closeSalon: allow(OWNER),
  listServices: allow(MEMBERS),
  createService: allow(OWNER, (id) => ({ body: service(id) })),
  updateService: allow(OWNER, (id) => ({
    itemId: id.service,
    body: service(id),
  })),
  listStaff: allow(MEMBERS),
  createStaff: allow(OWNER, (id) => ({ body: member(id) })),
  updateStaff: allow(OWNER, (id) => ({ itemId: id.barber, body: member(id) })),

  listClients: allow(STAFF),
  createClient: allow(STAFF, () => ({ body: { name: 'New' } })),
  getClient: allow(STAFF, card),
  listClientAppointments: allow(STAFF, card),
  updateClient: allow(STAFF, (id) => ({
    ...card(id),
    body: { notes: 'Fade' },
  })),
  eraseClient: allow(OWNER, card),
  listMentions: allow(OWNER),
  rewordMention: allow(OWNER, (id) => ({
    itemId: id.mention,
    body: { seenText: STAFF_NOTE, text: 'Reworded' },
  })),
  dismissMention: allow(OWNER, (id) => ({ itemId: id.mention })),
  exportClient: allow(OWNER, card),
  mergeClients: allow(OWNER, (id) => ({
    ...card(id),
    body: { fromId: id.namesake },
  })),
  listDuplicates: allow(OWNER),
  dismissDuplicate: allow(OWNER, (id) => ({ itemId: id.duplicate })),
  importTable: allow(OWNER, () => ({
    body: { kind: 'clients', text: 'Name\nNew' },
  })),
  getImportProgress: allow(OWNER),
  exportTable: allow(OWNER, () => ({ query: { kind: 'bookings' } })),

  getCalendar: allow(STAFF, () => ({
    query: { from: '2027-02-01', to: '2027-02-14' },
  })),
  searchBookings: allow(STAFF, () => ({ query: { q: 'a' } })),
  getWorkload: allow(STAFF),
  listFlagged: allow(STAFF),
  waitForChanges: allow(STAFF, () => ({ query: { since: 0 } })),
  listSlots: [
    allow(MEMBERS, (id) => ({
      query: { serviceId: id.service, date: '2027-02-09' },
    })),
    allow(COLUMN, (id) => ({
      query: {
        ...slotQuery(id),
        date: '2027-02-09',
        appointmentId: id.request,
      },
    })),
  ],
  listOpenDays: [
    allow(MEMBERS, (id) => ({ query: { serviceId: id.service } })),
    allow([...COLUMN, ...HOME_CLIENTS], (id) => ({ query: slotQuery(id) })),
  ],
  listBlocks: allow(STAFF),
  createBlock: [
    allow(COLUMN, (id) => ({ body: block(id) })),
    allow(DESK, () => ({ body: block({ barber: null }) })),
  ],
  updateBlock: allow(COLUMN, (id) => ({ itemId: id.block, body: block(id) })),
  deleteBlock: allow(COLUMN, (id) => ({ itemId: id.block })),

  createAppointment: [
    allow(
      ['client'],
      (id) => ({ body: { ...booking(id), membershipId: id.membership } }),
      {
        others: {
          owner: 400,
          frontDesk: 400,
          barber: 400,
          colleague: 400,
          fellowClient: 422,
        },
      },
    ),
    allow(CONCERNED, (id) => ({
      body: {
        ...booking(id),
        clientProfileId: id.client,
        membershipId: id.membership,
      },
    })),
    allow(COLUMN, (id) => ({
      body: { ...booking(id), newClient: { name: 'New' } },
    })),
    allow(COLUMN, (id) => ({ body: { ...booking(id), noName: true } })),
  ],
  getAppointment: allow(CONCERNED, (id) => ({ itemId: id.request })),
  changeAppointment: [
    allow(
      COLUMN,
      onRequest(() => ({ action: 'confirm' })),
    ),
    allow(
      CONCERNED,
      onRequest(() => ({ action: 'cancel', reason: 'Ill' })),
    ),
    allow(
      COLUMN,
      onRequest((id) => ({
        action: 'reschedule',
        startAt: FREE_TIME,
        staffId: id.barber,
      })),
    ),
    allow(
      COLUMN,
      onRequest((id) => ({
        action: 'edit',
        serviceId: id.service,
        membershipId: id.membership,
      })),
    ),
    allow(COLUMN, (id) => ({ itemId: id.ended, body: { action: 'complete' } })),
    allow(COLUMN, (id) => ({ itemId: id.ended, body: { action: 'no-show' } })),
    allow(COLUMN, (id) => ({ itemId: id.ended, body: { action: 'arrive' } })),
    allow(
      COLUMN,
      onRequest(() => ({ action: 'cancel', byClient: true })),
    ),
    allow(
      COLUMN,
      onRequest(() => ({ action: 'edit', note: 'Fringe' })),
    ),
    allow(
      COLUMN,
      onRequest(() => ({ action: 'undo' })),
      { status: 422 },
    ),
    allow(
      OWNER,
      onRequest(() => ({ action: 'return-visit' })),
      { status: 422 },
    ),
  ],
  listMyAppointments: [
    allow(USERS),
    allow(USERS, (id) => ({ query: { salonId: id.salon } }), { foreign: 200 }),
  ],
  listRequests: allow(STAFF),
  confirmRequests: allow(
    COLUMN,
    (id) => ({ body: { ids: [id.request] } }),
    SKIPS,
  ),
  listUnsettled: allow(STAFF),
  settleAppointments: allow(
    COLUMN,
    (id) => ({ body: { ids: [id.ended], action: 'complete' } }),
    SKIPS,
  ),
  cancelAppointments: allow(
    COLUMN,
    (id) => ({ body: { ids: [id.stranded], reason: 'Ill' } }),
    SKIPS,
  ),
  findTime: [
    allow(STAFF, (id) => ({ query: { serviceIds: id.service } })),
    allow(COLUMN, (id) => ({
      query: {
        serviceIds: id.service,
        staffId: id.barber,
        appointmentId: id.request,
      },
    })),
  ],
  listSameDay: allow(STAFF, (id) => ({
    ...card(id),
    query: { date: '2027-02-09' },
  })),
  delayAppointment: allow(COLUMN, (id) => ({
    itemId: id.ended,
    body: { minutes: 10 },
  })),
  listToCall: allow(STAFF),
  listDatedHours: allow(STAFF),
  setDatedHours: allow(OWNER, (id) => ({
    body: { staffId: id.barber, date: '2027-02-14', ranges: [] },
  })),
  listStranded: allow(STAFF),
  resolveStranded: allow(COLUMN, (id) => ({
    body: {
      changes: [
        {
          id: id.stranded,
          action: 'reschedule',
          startAt: FREE_TIME,
          staffId: id.barber,
        },
      ],
    },
  })),

  listPlans: allow(MEMBERS),
  createPlan: allow(OWNER, (id) => ({ body: plan(id) })),
  updatePlan: allow(OWNER, (id) => ({ itemId: id.plan, body: plan(id) })),
  deletePlan: allow(OWNER, (id) => ({ itemId: id.plan })),
  connectPayouts: allow(OWNER),
  listSalonMemberships: allow(OWNER),
  sellAtDesk: allow(DESK, (id) => ({
    ...card(id),
    body: { planId: id.plan },
  })),
  buyMembership: allow(HOME_CLIENTS, (id) => ({
    body: { salonId: id.salon, planId: id.plan },
  })),
  getMembership: allow([...STAFF, 'client'], (id) => ({
    itemId: id.membership,
  })),
  correctMembership: allow(OWNER, (id) => ({
    itemId: id.membership,
    body: { visitsLeft: 2, reason: 'Miscounted' },
  })),
  refundMembership: allow(OWNER, (id) => ({ itemId: id.membership, body: {} })),
  listMyMemberships: [
    allow(USERS),
    allow(MEMBERS, (id) => ({ query: { salonId: id.salon } })),
  ],

  listNotifications: allow(USERS),
  markNotificationsRead: allow(USERS, () => ({
    body: { newestId: UNKNOWN_ID },
  })),
  waitForPushes: allow(USERS),
  registerPushToken: allow(USERS, () => ({ body: { token: 'device' } })),
};
