import {expect, test} from 'vitest';
import {TableDriver} from '../../../../test/support/TableDriver';
import {listRaisePresets, resolveTypedRaise} from './betSizing';

function getPresets(driver) {
  const presets = listRaisePresets(driver.getView(driver.turnReference.userId));
  return Object.fromEntries(presets.map(preset => [preset.name, preset.to]));
}

test('with a pot of 300 and nothing to call, the presets are fractions of 300', () => {
  const driver = TableDriver.deal([1000, 1000]);
  driver.play(150, 'call');

  expect(getPresets(driver)).toEqual({
    third: 100,
    half: 150,
    two_thirds: 200,
    pot: 300,
    all_in: 850,
  });
});

test('first in at 5/10, presets are rounded down and lifted to the minimum raise', () => {
  expect(getPresets(TableDriver.deal([1000, 1000, 1000]))).toMatchObject({
    third: 20,
    half: 22,
    pot: 35,
  });
});

test('folded to the small blind at 5/10, Pot is 30', () => {
  const driver = TableDriver.deal([1000, 1000, 1000]);
  driver.play('fold');

  expect(getPresets(driver).pot).toBe(30);
});

test.for([
  [36, undefined],
  [35, 35],
])('in pot limit, a stack of %i gets the all-in preset %s', ([stack, allIn]) => {
  const driver = TableDriver.deal([stack, 1000, 1000], {game: 'omaha4', mode: 'tournament'});

  expect(getPresets(driver).all_in).toBe(allIn);
});

test.for([
  [5000, {to: 1200, error: null}],
  [20, {to: 20, error: null}],
  [19, {to: null, error: 'below_minimum'}],
  [20.5, {to: null, error: 'not_integer'}],
])('a typed amount of %d resolves to %j', ([amount, expected]) => {
  expect(resolveTypedRaise({minTo: 20, maxTo: 1200, allInTo: 1200}, amount)).toEqual(expected);
});
