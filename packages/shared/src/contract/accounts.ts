import { z } from 'zod';
import { FIELD_SCHEMAS } from '../cards/fields';
import { LANGUAGES } from '../language';
import { MAX_DISPLAY_NAME_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../limits';
import { createTextSchema } from '../text';
import { encodeIssueMessage } from '../validationMessages';
import { idSchema, timestampSchema, type Endpoint } from './endpoint';

/**
 * A browser sends this header, with the value `cookie`, to the `/auth` routes. The refresh token then travels in an
 * HttpOnly cookie and never in a body.
 */
export const SESSION_TRANSPORT_HEADER = 'X-Session-Transport';

export const emailAddressSchema = FIELD_SCHEMAS.email.min(1, encodeIssueMessage('required')).toLowerCase();

export const passwordSchema = z
  .string()
  .min(1, encodeIssueMessage('required'))
  .max(MAX_PASSWORD_LENGTH, encodeIssueMessage('tooLong', MAX_PASSWORD_LENGTH));

const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH, encodeIssueMessage('tooShort', MIN_PASSWORD_LENGTH));

/** A code as people type or paste it: full-width forms, spaces, hyphens and letter case are insignificant. */
const codeSchema = z
  .string()
  .max(100)
  .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase());

export const sixDigitCodeSchema = codeSchema.regex(/^\d{6}$/, encodeIssueMessage('verificationCode'));

const displayNameSchema = createTextSchema(MAX_DISPLAY_NAME_LENGTH);

/** `account` is the sign-in address. `work` is a second address, for the profile card and the organisation. */
const emailKindSchema = z.enum(['account', 'work']);
export type EmailKind = z.output<typeof emailKindSchema>;

const accountSettingsSchema = z.object({
  displayName: displayNameSchema,
  language: z.enum(LANGUAGES).describe('The language of mail.'),
  isOperatorReviewEnabled: z.boolean(),
  isReviewMailEnabled: z.boolean(),
  isExchangeMailEnabled: z.boolean(),
});
export type AccountSettings = z.output<typeof accountSettingsSchema>;

const userSchema = accountSettingsSchema.extend({
  id: idSchema,
  email: z.string(),
  isEmailVerified: z.boolean(),
  mustChangeEmail: z.boolean().describe('Another account has verified `email`.'),
  pendingEmail: z.string().nullable().describe('The sign-in address that awaits its code.'),
  workEmail: z.string().nullable().describe('The verified work address.'),
  pendingWorkEmail: z.string().nullable(),
  orgId: idSchema.nullable(),
  createdAt: timestampSchema,
});
export type User = z.output<typeof userSchema>;

const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional().describe('Absent with the cookie transport.'),
  user: userSchema,
});
export type Session = z.output<typeof sessionSchema>;

const refreshTokenBodySchema = z.object({ refreshToken: z.string().max(200).optional() });

export const authEndpoints = {
  signUp: {
    method: 'post',
    path: '/auth/signup',
    summary: 'Create an account and mail a six-digit code',
    access: 'public',
    body: z.object({ email: emailAddressSchema, password: newPasswordSchema, displayName: displayNameSchema }),
    response: sessionSchema,
    status: 201,
  },
  signIn: {
    method: 'post',
    path: '/auth/signin',
    summary: 'Start a session',
    access: 'public',
    body: z.object({ email: emailAddressSchema, password: passwordSchema }),
    response: sessionSchema,
  },
  refreshSession: {
    method: 'post',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for a new token pair',
    access: 'public',
    body: refreshTokenBodySchema,
    response: sessionSchema,
  },
  signOut: {
    method: 'post',
    path: '/auth/signout',
    summary: 'End the session of a refresh token',
    access: 'public',
    body: refreshTokenBodySchema,
  },
  signOutEverywhere: {
    method: 'post',
    path: '/auth/signout-all',
    summary: 'End every session of the caller',
    access: 'member',
  },
  verifyEmail: {
    method: 'post',
    path: '/auth/verify-email',
    summary: 'Verify the address that a code was mailed to',
    access: 'member',
    body: z.object({ code: codeSchema.regex(/^(\d{6}){1,2}$/, encodeIssueMessage('verificationCode')) }),
    response: userSchema,
  },
  resendCode: {
    method: 'post',
    path: '/auth/resend-code',
    summary: 'Mail a new code to the address that awaits verification',
    access: 'member',
    body: z.object({ kind: emailKindSchema.default('account') }),
  },
  requestPasswordReset: {
    method: 'post',
    path: '/auth/forgot-password',
    summary: 'Mail a reset code, if an account has verified the address',
    access: 'public',
    body: z.object({ email: emailAddressSchema }),
  },
  resetPassword: {
    method: 'post',
    path: '/auth/reset-password',
    summary: 'Set a new password with a twelve-character reset code and end every session',
    access: 'public',
    body: z.object({ code: codeSchema.min(1, encodeIssueMessage('required')), password: newPasswordSchema }),
  },
} as const satisfies Record<string, Endpoint>;

export const accountEndpoints = {
  getAccount: { method: 'get', path: '/account', summary: 'Get the caller', access: 'member', response: userSchema },
  updateAccount: {
    method: 'patch',
    path: '/account',
    summary: 'Change settings',
    access: 'member',
    body: accountSettingsSchema.partial(),
    response: userSchema,
  },
  changeEmail: {
    method: 'put',
    path: '/account/email',
    summary: 'Mail a code to a new sign-in address, which applies once verified',
    access: 'member',
    body: z.object({ email: emailAddressSchema, password: passwordSchema }),
    response: userSchema,
  },
  changeWorkEmail: {
    method: 'put',
    path: '/account/work-email',
    summary: 'Mail a code to a work address, which applies once verified',
    access: 'member',
    body: z.object({ email: emailAddressSchema }),
    response: userSchema,
  },
  removeWorkEmail: {
    method: 'delete',
    path: '/account/work-email',
    summary: 'Remove the work address',
    access: 'member',
    response: userSchema,
  },
  changePassword: {
    method: 'put',
    path: '/account/password',
    summary: 'Change the password and end every other session',
    access: 'member',
    body: z.object({ password: passwordSchema, newPassword: newPasswordSchema }),
  },
  deleteAccount: {
    method: 'delete',
    path: '/account',
    summary: 'Delete the account and its personal data',
    access: 'member',
    body: z.object({ password: passwordSchema }),
  },
} as const satisfies Record<string, Endpoint>;
