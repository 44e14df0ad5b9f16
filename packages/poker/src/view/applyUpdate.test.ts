import {expect, test} from 'vitest';
import {TableDriver} from '../../../../test/support/TableDriver';
import {getUpdate} from '../machine/visibility';
import {applyUpdate} from './applyUpdate';

test('ignores an update that the view already includes', () => {
  const driver = new TableDriver();
  const update = getUpdate(driver.sit(0, 500), null);
  const view = driver.getView(null);

  expect(applyUpdate(view, update)).toBe(view);
});

test('returns null after a missed update', () => {
  const driver = new TableDriver();
  const view = driver.getView(null);
  driver.sit(0, 500);

  expect(applyUpdate(view, getUpdate(driver.sit(1, 500), null))).toBeNull();
});
