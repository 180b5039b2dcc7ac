import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { findFreePort } from './programs';

export const SMTP_PASSWORD = 'p@ss/word';

/** Starts an SMTP server that requires STARTTLS and a password, and keeps its mail, newest first. */
export async function startSmtpServer({ cert, key }, options = {}) {
  const port = await findFreePort();
  const mails = [];
  let server;

  async function start() {
    server = new SMTPServer({
      cert,
      key,
      closeTimeout: 1,
      disableReverseLookup: true,
      onAuth: ({ username, password }, _session, callback) =>
        password === SMTP_PASSWORD ? callback(null, { user: username }) : callback(new Error('Wrong password')),
      onData(stream, { envelope }, callback) {
        simpleParser(stream).then(({ subject, text, html }) => {
          mails.unshift({ to: envelope.rcptTo[0].address, subject, text, html });
          callback();
        }, callback);
      },
      ...options,
    });
    // Clients that are killed, or that refuse the certificate, reset their connection.
    server.on('error', () => {});
    await once(server.listen(port, '127.0.0.1').unref(), 'listening');
  }

  await start();
  const url = `${options.secure ? 'smtps' : 'smtp'}://deckle:${encodeURIComponent(SMTP_PASSWORD)}@localhost:${port}`;
  return { port, url, mails, start, stop: () => new Promise((resolve) => server.close(resolve)) };
}
