import logins from './logins.json';

export function printBanner(apiUrl: string, expoUrl?: string): void {
  const formatLogins = (entries: { email: string; password: string }[]): string =>
    entries.map(({ email, password }) => `    ${email.padEnd(32)}${password}`).join('\n');
  console.log(`
Deckle is running.

  App               ${expoUrl ?? `${apiUrl}/app (after npm run build)`}
  API               ${apiUrl} (reference: /openapi.json)
  Operator console  ${apiUrl}/ops
  Captured mail     ${apiUrl}/dev/mail

  Members
${formatLogins(logins.members)}
  Staff (current codes: ${apiUrl}/dev/totp)
${formatLogins([...logins.operators, ...logins.supervisors])}
`);
}
