import { createTransport } from 'nodemailer';
import type { ConnectionOptions } from 'node:tls';
import { SECOND_MS } from '../lib/time';

export interface MailContent {
  subject: string;
  text: string;
}

export interface MailMessage extends MailContent {
  to: string;
  attachments?: { filename: string; contentType: string; content: string }[];
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

export interface SmtpMailer extends Mailer {
  /** Connects, negotiates TLS and authenticates, and sends nothing. */
  checkHealth(): Promise<void>;
}

export interface SmtpOptions {
  host: string;
  port: number;
  secure?: boolean;
  requireTLS?: boolean;
  tls?: ConnectionOptions;
  auth?: { user: string; pass: string };
}

const TIMEOUT_MS = 15 * SECOND_MS;

export function createSmtpMailer(options: SmtpOptions, from: string): SmtpMailer {
  const transport = createTransport({
    ...options,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from, to: { name: '', address: message.to } });
    },
    async checkHealth() {
      await transport.verify();
    },
  };
}

/** Whether `error` is a permanent (5xx) reply to `RCPT TO`, which no retry can change. */
export function isRecipientRejection(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && responseCode >= 500;
}
