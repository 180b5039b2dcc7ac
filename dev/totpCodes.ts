import type { Request, Response } from 'express';
import { TOTP } from 'otpauth';
import logins from './logins.json';

/** Stands in for the authenticator apps of the test staff. */
export function sendTotpCodes(_request: Request, response: Response): void {
  const lines = [...logins.operators, ...logins.supervisors].map(
    ({ email, totpSecret }) => `${new TOTP({ secret: totpSecret }).generate()}  ${email}\n`,
  );
  response.type('text').send(lines.join(''));
}
