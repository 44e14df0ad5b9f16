import {createTransport} from 'nodemailer';
import {SECOND_MS} from '../clock';
import type {Mailer} from './mailer';

/** Nodemailer's defaults run to minutes, and the app abandons a request after 10 seconds. */
const SMTP_TIMEOUT_MS = 6 * SECOND_MS;

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport(
    {
      url: smtpUrl,
      dnsTimeout: SMTP_TIMEOUT_MS,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    {from: {name: 'Feltside', address: senderAddress}},
  );
  return {
    async sendMail(mail) {
      await transport.sendMail(mail);
    },
  };
}
