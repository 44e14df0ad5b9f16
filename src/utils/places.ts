import i18next from 'i18next';
import {formatChips} from './chips';

/** `1st`, `22nd`. */
export function formatPlace(place: number): string {
  return i18next.t('place', {ns: 'tournaments', count: place, ordinal: true});
}

export function describeFinish(place: number, prize: number): {title: string; message: string} {
  const t = i18next.getFixedT(null, 'tournaments');
  return {
    title: place === 1 ? t('finish.won') : t('finish.placed', {place: formatPlace(place)}),
    message:
      prize > 0
        ? t('finish.prize', {count: prize, amount: formatChips(prize)})
        : t('finish.noPrize'),
  };
}
