import { Router } from 'express';
import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import type { MailMessage } from '../apps/api/src/adapters/mailer';

export interface MailCapture {
  smtpPort: number;
  /** Serves `/dev/mail` and `/dev/mail.json`. */
  router: Router;
}

const MAX_MESSAGE_COUNT = 2000;

function escapeHtml(text: string): string {
  return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderInbox(messages: MailMessage[]): string {
  const articles = messages.map(
    ({ to, subject, text }) =>
      `<article><h2>${escapeHtml(subject)}</h2><p>To ${escapeHtml(to)}</p><pre>${escapeHtml(text)}</pre></article>`,
  );
  return `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width"><title>Deckle dev mail</title>
<h1>Captured mail</h1>${articles.join('<hr>') || '<p>No mail yet. Reload after signing up.</p>'}</html>`;
}

/** Starts an SMTP server on loopback that keeps messages in memory and relays none. */
export async function startMailCapture(): Promise<MailCapture> {
  const messages: MailMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        messages.unshift({ to: envelope.rcptTo.map(({ address }) => address).join(', '), subject, text });
        messages.splice(MAX_MESSAGE_COUNT);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error('Mail capture:', error.message));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const router = Router()
    .get('/dev/mail.json', (_request, response) => response.json(messages))
    .get('/dev/mail', (_request, response) => response.send(renderInbox(messages)));
  return { smtpPort: (listener.address() as AddressInfo).port, router };
}
