import {isSupportedCountry, parsePhoneNumberFromString} from 'libphonenumber-js';
import {createFieldError} from '../requestError';

/** Returns the E.164 form. A number without a country code is read as a number of `country`. */
export function normalizePhone(phone: string, country: string): string {
  const number = parsePhoneNumberFromString(
    phone,
    isSupportedCountry(country) ? country : undefined,
  );
  if (!number?.isPossible()) {
    throw createFieldError('phone', 'phone_invalid');
  }
  return number.number;
}
