import { z } from 'zod';
import { problem } from '../../messages';
import { LIMITS } from '../../rules/limits';
import type { Endpoints } from '../endpoint';
import * as field from '../fields';
import {
  USER_ROLES,
  clientProfile,
  membership,
  notificationSettings,
  payment,
  staffMember,
  user,
} from '../records';

export const codeInput = z.object({
  email: field.email,
  /** From this device's earlier sessions. With one of the account's, a stranger's attempts do not count against it. */
  deviceTokens: z
    .array(field.opaqueText(100))
    .max(LIMITS.deviceTokens)
    .optional(),
});

export const signUpInput = z.object({
  email: field.email,
  code: field.mailedCode,
  password: field.newPassword,
  displayName: field.name,
  role: z.enum(USER_ROLES),
  consent: z.literal(true, problem('consent_needed')),
  locale: field.locale.optional(),
});

export const signInInput = codeInput.extend({ password: field.password });

export const resetInput = codeInput.extend({
  code: field.resetCode,
  password: field.newPassword,
});

export const profileInput = z
  .object({
    displayName: field.name,
    phone: field.optionalPhone,
    locale: field.locale,
    notifications: notificationSettings.partial(),
  })
  .partial();

export type SignUpInput = z.output<typeof signUpInput>;
export type ResetInput = z.output<typeof resetInput>;
export type ProfileInput = z.output<typeof profileInput>;

const session = z.object({ token: z.string(), deviceToken: z.string(), user });
export type Session = z.infer<typeof session>;

/** Its other lists are selected field by field. */
export const dataExport = z.looseObject({
  exportedAt: z.string(),
  clientProfiles: z.array(clientProfile).optional(),
  staffMembers: z.array(staffMember).optional(),
  memberships: z.array(membership).optional(),
  payments: z.array(payment).optional(),
});

export const accountEndpoints = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Answers once the server is ready',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
  getFeatures: {
    method: 'GET',
    path: '/features',
    summary: 'Tells what this server offers',
    access: 'public',
    response: z.object({
      demo: z.boolean(),
      cardPayments: z.boolean(),
      /** Where people reach the web app, if the operator has said. */
      publicUrl: z.string().optional(),
      sentryDsn: z.string().optional(),
    }),
  },
  sendCode: {
    method: 'POST',
    path: '/auth/code',
    summary: 'Mails a 6-digit code, whether or not the address has an account',
    access: 'public',
    body: codeInput,
  },
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    summary: 'Creates an account with a mailed code',
    access: 'public',
    body: signUpInput,
    response: session,
    creates: true,
  },
  signIn: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Signs in with a password',
    access: 'public',
    body: signInInput,
    response: session,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset',
    summary:
      'Sets a new password with a mailed code, and ends every older token',
    access: 'public',
    body: resetInput,
    response: session,
  },
  signOut: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'Ends the token that was sent',
    access: 'user',
  },
  endSession: {
    method: 'POST',
    path: '/auth/end-session',
    summary:
      'Ends a token by its `jti`, for a device that signed out offline and kept only that',
    access: 'public',
    body: z.object({ sessionId: field.id }),
  },
  signInToDemo: {
    method: 'POST',
    path: '/auth/demo',
    summary: 'Signs in to the sample salon, where there is one',
    access: 'public',
    body: z.object({ role: z.enum(USER_ROLES) }),
    response: session,
  },
  getMe: {
    method: 'GET',
    path: '/me',
    summary: "Reads the caller's account",
    access: 'user',
    response: user,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: "Changes the caller's profile and settings",
    access: 'user',
    body: profileInput,
    response: user,
    edits: 'user',
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    summary: "Deletes the caller's account",
    access: 'user',
  },
  exportMe: {
    method: 'GET',
    path: '/me/export',
    summary: 'Exports everything kept about the caller',
    access: 'user',
    response: dataExport,
  },
} as const satisfies Endpoints;
