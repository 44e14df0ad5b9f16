import {serializeQueryCache} from './serializeQueryCache';

function createQuery(name, dataUpdatedAt, characterCount) {
  return {queryKey: [name], state: {dataUpdatedAt, data: 'x'.repeat(characterCount)}};
}

test('an oversized cache drops the older query that does not fit', () => {
  const queries = [
    createQuery('oldSmall', 1, 100),
    createQuery('oldLarge', 2, 400_000),
    createQuery('newLarge', 3, 400_000),
  ];

  const {clientState} = JSON.parse(serializeQueryCache({clientState: {queries}}));

  expect(clientState.queries.flatMap(query => query.queryKey)).toEqual(['newLarge', 'oldSmall']);
});
