import deburr from 'lodash/deburr';
import { useMemo, useState } from 'react';

type NameSearch<Item> = { query: string; setQuery: (query: string) => void; matches: Item[] };

/** Folds letter case, accents, and the curly apostrophe that iOS keyboards type. */
function foldText(text: string): string {
  return deburr(text.normalize('NFD')).toLowerCase().replaceAll('’', "'");
}

export function useNameSearch<Item extends { name: string }>(items: Item[]): NameSearch<Item> {
  const [query, setQuery] = useState('');
  // Not deferred: FlashList changes its layouts while rendering, and throws if a render that shrinks it is interrupted.
  const foldedQuery = foldText(query.trim());
  const isSearching = foldedQuery !== '';
  const foldedNames = useMemo(
    () => (isSearching ? items.map((item) => foldText(item.name)) : []),
    [items, isSearching],
  );
  const matches = isSearching ? items.filter((_item, index) => foldedNames[index].includes(foldedQuery)) : items;
  return { query, setQuery, matches };
}
