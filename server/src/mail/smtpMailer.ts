import {createTransport} from 'nodemailer';
import type {Mailer} from './mailer';

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport(smtpUrl, {from: {name: 'Feltside', address: senderAddress}});
  return {
    async sendMail(mail) {
      await transport.sendMail(mail);
    },
  };
}
