import i18next from 'i18next';
import {formatChips} from '../utils/chips';
import {formatNotification} from '../utils/notifications';
import {applyLanguage} from './i18n';

test.each([
  ['es', 1, '1 ficha'],
  ['es', 2500, '2.500 fichas'],
  ['es', 1_000_000, '1.000.000 fichas'],
  ['pt', 2_000_000, '2.000.000 fichas'],
  ['en', 1_000_000, '1,000,000 chips'],
])('in %s, a count of %d reads "%s"', async (language, count, expected) => {
  await applyLanguage(language);
  expect(i18next.t('table:chips', {count, amount: formatChips(count)})).toBe(expected);
});

test('a notification is written in the current language', async () => {
  await applyLanguage('pt');

  const {body} = formatNotification({
    type: 'chips_approved',
    values: {clubName: 'Rio', amount: 1500},
  });

  expect(body).toBe('Rio adicionou 1.500 à sua carteira.');
});
