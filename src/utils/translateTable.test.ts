import {applyLanguage} from '../services/i18n';
import {translateTable} from './translateTable';

beforeEach(() => applyLanguage('en'));

test('does not reuse a text for other interpolation values', () => {
  translateTable('pot', {amount: '15'});

  expect(translateTable('pot', {amount: '40'})).toBe('Pot 40');
});

test('does not reuse a text in another language', async () => {
  translateTable('seat.you');

  await applyLanguage('pt');

  expect(translateTable('seat.you')).toBe('Você');
});
