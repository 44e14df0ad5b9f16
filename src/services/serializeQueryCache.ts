import type {PersistedClient} from '@tanstack/react-query-persist-client';

/** Android cannot read an AsyncStorage value over 2 MB, and a character can take 3 bytes. */
const MAX_CACHE_CHARACTERS = 650_000;

/** Serializes as many queries as fit, preferring the most recently updated. */
export function serializeQueryCache(client: PersistedClient): string {
  const newestFirst = [...client.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries = [];
  let remainingCharacters = MAX_CACHE_CHARACTERS;
  for (const query of newestFirst) {
    const {length} = JSON.stringify(query);
    if (length <= remainingCharacters) {
      queries.push(query);
      remainingCharacters -= length;
    }
  }
  return JSON.stringify({...client, clientState: {...client.clientState, queries}});
}
