import { z } from 'zod';
import { emailAddressSchema, passwordSchema, sixDigitCodeSchema } from './accounts';
import { idParamsSchema, idSchema, type Endpoint } from './endpoint';

export const STAFF_ROLES = ['operator', 'supervisor'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

/** What an operator can read. `en` stands for every language in Latin script, `other` for any further script. */
export const CARD_LANGUAGES = ['en', 'ja', 'zh', 'other'] as const;
export type CardLanguage = (typeof CARD_LANGUAGES)[number];

export const staffMemberSchema = z.object({
  id: idSchema,
  email: z.string(),
  role: z.enum(STAFF_ROLES),
  languages: z.array(z.enum(CARD_LANGUAGES)),
  isEnabled: z.boolean(),
});
export type StaffMember = z.output<typeof staffMemberSchema>;

export const staffEndpoints = {
  signInStaff: {
    method: 'post',
    path: '/ops/auth/signin',
    summary: 'Start a staff session and set its cookie',
    access: 'public',
    body: z.object({ email: emailAddressSchema, password: passwordSchema, totpCode: sixDigitCodeSchema }),
    response: staffMemberSchema,
  },
  signOutStaff: { method: 'post', path: '/ops/auth/signout', summary: 'End the staff session', access: 'staff' },
  getStaffSession: {
    method: 'get',
    path: '/ops/auth/session',
    summary: 'Get the signed-in staff member',
    access: 'staff',
    response: staffMemberSchema,
  },
  updateOperator: {
    method: 'patch',
    path: '/ops/operators/:id',
    summary: 'Disable or enable an operator',
    access: 'supervisor',
    params: idParamsSchema,
    body: z.object({ isEnabled: z.boolean() }),
  },
} as const satisfies Record<string, Endpoint>;
