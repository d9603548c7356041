import { lruMemoize } from '@reduxjs/toolkit';
import { type SearchIndex, searchItems } from '../../domain/textSearch';
import type { RootState } from '../createStore';

/** Returns a selector of the items that match a query. The index is built only once there is one. */
export function createSearchSelector<Item>(
  selectItems: (state: RootState) => readonly Item[],
  selectIndex: (state: RootState) => SearchIndex<Item>,
): (state: RootState, query: string) => readonly Item[] {
  const searchIndex = lruMemoize(searchItems<Item>);
  return (state, query) => (query ? searchIndex(selectIndex(state), query) : selectItems(state));
}
