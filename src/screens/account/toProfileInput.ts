import type {Profile, ProfileInput} from '@feltside/contract';

/** A saved profile has already passed the age confirmation. */
export function toProfileInput({photoUrl, formattedPhone, ...fields}: Profile): ProfileInput {
  return {...fields, phone: formattedPhone, isAdult: true};
}
