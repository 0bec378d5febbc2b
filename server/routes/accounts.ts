import { endpoints } from '@barbershop/core';
import { sql } from 'drizzle-orm';
import { route, type Route } from '../http/route';
import { getProfile, updateProfile } from '../services/account/profile';
import { findAsker } from '../services/auth/asker';
import { offersDemo, signInToDemo } from '../services/auth/demo';
import { acceptInvitations } from '../services/auth/invitations';
import { sendCode } from '../services/auth/send-code';
import { signOut } from '../services/auth/sessions';
import { resetPassword, signIn } from '../services/auth/sign-in';
import { signUp } from '../services/auth/sign-up';
import { deleteAccount } from '../services/privacy/delete-account';
import { exportAccount } from '../services/privacy/export';

export const accountRoutes: Route[] = [
  route(endpoints.health, async ({ context }) => {
    await context.db.execute(sql`select 1`);
    return { status: 'ok' as const };
  }),
  route(endpoints.getFeatures, async ({ context }) => ({
    demo: await offersDemo(context),
    cardPayments: context.processor !== null,
    publicUrl: context.publicUrl,
    sentryDsn: context.sentryDsn,
  })),
  route(endpoints.sendCode, async (call) =>
    sendCode(call.context, await findAsker(call), call.signal),
  ),
  route(endpoints.signUp, async (call) =>
    signUp(call.context, await findAsker(call), call.body),
  ),
  route(endpoints.signIn, async (call) =>
    signIn(call.context, await findAsker(call), call.body.password),
  ),
  route(endpoints.resetPassword, async (call) =>
    resetPassword(call.context, await findAsker(call), call.body),
  ),
  route(endpoints.signOut, ({ context, caller }) =>
    signOut(context.db, caller.sessionId),
  ),
  route(endpoints.endSession, ({ context, body }) =>
    signOut(context.db, body.sessionId),
  ),
  route(endpoints.signInToDemo, ({ context, body }) =>
    signInToDemo(context, body.role),
  ),
  route(endpoints.getMe, ({ context, caller }) =>
    getProfile(context.db, caller),
  ),
  route(endpoints.updateMe, ({ context, caller, body }) =>
    updateProfile(context, caller, body),
  ),
  route(endpoints.deleteMe, async ({ context, caller }) => {
    // An open invitation holds the barber's name and address too.
    await acceptInvitations(context, caller);
    await deleteAccount(context, caller);
  }),
  route(endpoints.exportMe, ({ context, caller }) =>
    exportAccount(context, caller),
  ),
];
