import {renderHook} from '@testing-library/react-native';
import {useCardMotion} from './useCardMotion';

const DEAL = [{type: 'handStarted'}];

function createTable(id, version, lastEvents) {
  return {info: {id}, view: {version}, lastEvents};
}

test.each([
  ['an update to the table in view', true, createTable('main', 6, DEAL)],
  ['a snapshot', false, createTable('main', 6, [])],
  ['a switch to a table that has just dealt', false, createTable('side', 9, DEAL)],
])('%s is animated: %s', (_description, expected, nextTable) => {
  const {result, rerender} = renderHook(useCardMotion, {
    initialProps: createTable('main', 5, DEAL),
  });

  rerender(nextTable);

  expect(result.current.isAnimated).toBe(expected);
});
