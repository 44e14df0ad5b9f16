import * as z from 'zod';
import {withMessage} from '../validation';

export const emailSchema = z
  .string(withMessage('required'))
  // Phone keyboards insert a space after a full stop or a suggested word.
  .overwrite(text => text.replace(/\s+/g, ' ').replace(/ ?([@.]) ?/g, '$1'))
  .trim()
  .toLowerCase()
  .min(1, withMessage('required'))
  .max(254, withMessage('email_invalid'))
  .pipe(z.email(withMessage('email_invalid')));

/** A number in national or international form. The server converts it to E.164. */
export const phoneSchema = z
  .string(withMessage('required'))
  // Address books wrap copied numbers in invisible direction marks.
  .overwrite(text => text.normalize('NFKC').replace(/[\u200e\u200f\u202a-\u202e]/g, ''))
  .trim()
  .min(1, withMessage('required'))
  .regex(/^[+\d\s().\u2010-\u2015/-]{4,32}$/, withMessage('phone_invalid'));
