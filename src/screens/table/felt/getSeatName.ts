import type {Seat} from '@feltside/poker';
import i18next from 'i18next';

/** The seat of a deleted account has an empty name. */
export function getSeatName({name}: Pick<Seat, 'name'>): string {
  return name || i18next.t('formerPlayer', {ns: 'history'});
}
