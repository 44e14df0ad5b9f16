import type {Language} from '@feltside/contract';
import {translate, type ServerTranslations} from '../translate';
import type {Mail} from './mailer';

export function renderMail(
  template: keyof ServerTranslations['mail'],
  recipient: {email: string; language: Language},
  values: Record<string, string | number>,
): Mail {
  return {
    to: recipient.email,
    subject: translate(recipient.language, `mail.${template}.subject`, values),
    text: translate(recipient.language, `mail.${template}.text`, values),
  };
}
