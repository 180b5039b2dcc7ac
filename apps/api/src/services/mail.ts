import type { AccountSettings } from '@deckle/shared';
import type { MailContent, MailMessage } from '../adapters/mailer';
import { enqueueJob, type JobDefinition } from '../models/jobs';
import { listUserEmails } from '../models/userEmails';
import { findUsers } from '../models/users';
import type { ServiceContext } from './context';

export const sendMailJob: JobDefinition<MailMessage> = { type: 'sendMail', queue: 'default' };

export function enqueueMail(context: ServiceContext, message: MailMessage): Promise<void> {
  return enqueueJob(context, sendMailJob, message);
}

/** Mails a notice to a member's sign-in address, if it is verified and `renderMail` returns content. */
export async function notifyMember(
  context: ServiceContext,
  userId: string,
  renderMail: (settings: AccountSettings) => MailContent | undefined,
): Promise<void> {
  const [user] = await findUsers(context, [userId]);
  const email = (await listUserEmails(context, [userId])).find(
    ({ kind, isVerified }) => kind === 'account' && isVerified,
  );
  const content = user && renderMail(user.settings);
  if (email && content) await enqueueMail(context, { ...content, to: email.address });
}
