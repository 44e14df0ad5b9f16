import {expect, onTestFinished, test} from 'vitest';
import {startSmtpInbox} from '../../../test/support/smtpInbox';
import {createSmtpMailer} from './smtpMailer';

const MAIL = {to: 'ana@feltside.test', subject: 'Welcome', text: 'Hello'};

async function startMailer(inboxOptions = {}) {
  const inbox = await startSmtpInbox(inboxOptions);
  onTestFinished(inbox.stop);
  return {inbox, mailer: createSmtpMailer(inbox.url, 'hello@feltside.test')};
}

test('mail comes from the configured sender', async () => {
  const {inbox, mailer} = await startMailer();

  await mailer.sendMail(MAIL);

  expect(inbox.messages[0]).toMatch(/^From: Feltside <hello@feltside.test>/m);
});

test('a line break in the subject adds no header', async () => {
  const {inbox, mailer} = await startMailer();

  await mailer.sendMail({...MAIL, subject: 'River Room\r\nReply-To: ben@feltside.test'});

  expect(inbox.messages[0]).not.toMatch(/^Reply-To:/m);
});

test('a mail server that stops answering gives a timeout error', async () => {
  const {mailer} = await startMailer({onMailFrom() {}});

  await expect(mailer.sendMail(MAIL)).rejects.toMatchObject({code: 'ETIMEDOUT'});
});
