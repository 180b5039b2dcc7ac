import { staffEndpoints } from '@deckle/shared';
import { changeOperatorAccess } from '../services/staff/staffAccounts';
import { signInStaff, signOutStaff } from '../services/staff/staffSessions';
import { definePublicRoute, defineStaffRoute, getCookieOptions, STAFF_COOKIE_NAME } from './route';

const STAFF_COOKIE_PATH = '/ops';

export const staffRoutes = [
  definePublicRoute(staffEndpoints.signInStaff, async ({ context, caller, body, response }) => {
    const { member, token } = await signInStaff(context, caller, body);
    response.cookie(STAFF_COOKIE_NAME, token, getCookieOptions(context, STAFF_COOKIE_PATH));
    return member;
  }),
  defineStaffRoute(staffEndpoints.signOutStaff, async ({ context, staff, response }) => {
    await signOutStaff(context, staff.id);
    response.clearCookie(STAFF_COOKIE_NAME, getCookieOptions(context, STAFF_COOKIE_PATH));
  }),
  defineStaffRoute(staffEndpoints.getStaffSession, async ({ staff }) => staff),
  defineStaffRoute(staffEndpoints.updateOperator, ({ context, staff, params, body }) =>
    changeOperatorAccess(context, staff.id, params.id, body.isEnabled),
  ),
];
