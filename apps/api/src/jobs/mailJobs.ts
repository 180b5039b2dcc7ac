import { sendResetCode, sendResetCodeJob } from '../services/accounts/passwordChanges';
import { reportError } from '../services/context';
import { sendMailJob } from '../services/mail';
import { isRecipientRejection } from '../adapters/mailer';
import { defineJobHandler } from './jobHandler';

export const mailJobHandlers = [
  defineJobHandler(sendMailJob, async (context, message) => {
    try {
      await context.mailer.sendMail(message);
    } catch (error) {
      if (!isRecipientRejection(error)) throw error;
      reportError(context, error, 'The SMTP server rejected the recipient');
    }
  }),
  defineJobHandler(sendResetCodeJob, sendResetCode),
];
