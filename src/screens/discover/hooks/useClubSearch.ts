import type {ClubFilters} from '@feltside/contract';
import {useMemo, useState} from 'react';
import {useDebounce} from 'use-debounce';

const SEARCH_DELAY_MS = 250;

/** The club filters, and whether their results show as a list. Typing opens the list. */
export function useClubSearch() {
  const [text, setText] = useState('');
  const [isOpenNow, setIsOpenNow] = useState(false);
  const [isListShown, setIsListShown] = useState(false);
  const [search] = useDebounce(text.trim(), SEARCH_DELAY_MS);
  const filters = useMemo<ClubFilters>(
    () => ({search: search || undefined, open: isOpenNow ? 'now' : undefined}),
    [search, isOpenNow],
  );

  return {
    text,
    filters,
    isListShown,
    setIsListShown,
    changeText(newText: string) {
      setText(newText);
      setIsListShown(newText !== '');
    },
    toggleOpenNow: () => setIsOpenNow(!isOpenNow),
    resetFilters() {
      setText('');
      setIsOpenNow(false);
    },
  };
}

export type ClubSearch = ReturnType<typeof useClubSearch>;
