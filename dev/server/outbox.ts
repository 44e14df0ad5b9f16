import type {Mail, Mailer} from '../../server/src/mail/mailer';

/** A mailer that keeps its messages in memory, newest first. */
export interface Outbox extends Mailer {
  mails: Mail[];
}

export function createOutbox(): Outbox {
  const mails: Mail[] = [];
  return {
    mails,
    async sendMail(mail) {
      mails.unshift(mail);
    },
  };
}
