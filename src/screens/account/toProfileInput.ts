import type {Profile, ProfileInput} from '@feltside/contract';

/** A saved profile has already passed the age confirmation. */
export function toProfileInput({photoUrl, ...fields}: Profile): ProfileInput {
  return {...fields, isAdult: true};
}
