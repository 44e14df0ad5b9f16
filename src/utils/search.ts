import {normalizeSearchText} from '@feltside/contract';

/** Whether `text` contains every word of `searchText`, ignoring case and accents. */
export function matchesSearch(text: string, searchText: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(searchText)
    .split(' ')
    .every(word => normalizedText.includes(word));
}
