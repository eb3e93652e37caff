import { useSyncExternalStore, type RefObject } from 'react';
import { createLocalChannel } from '../../../platform/local-channel';
import { useAccount, type Account } from '../../../state';
import { useNoteFolder } from '../queries';
import type { NoteFilter } from '../read-notes';

interface NoteListControls {
  changeFilter: (changedFields: Partial<NoteFilter>) => void;
  scrollOffsetRef: RefObject<number>;
}

interface FilterStore extends NoteListControls {
  getFilter: () => NoteFilter;
  subscribe: (listener: () => void) => () => void;
}

const filterStores = new WeakMap<Account, FilterStore>();

function createFilterStore(): FilterStore {
  const channel = createLocalChannel<void>();
  let filter: NoteFilter = { folderId: null, searchText: '' };
  return {
    scrollOffsetRef: { current: 0 },
    getFilter: () => filter,
    subscribe: channel.subscribe,
    changeFilter(changedFields) {
      filter = { ...filter, ...changedFields };
      channel.publish();
    },
  };
}

function getFilterStore(account: Account): FilterStore {
  const store = filterStores.get(account) ?? createFilterStore();
  filterStores.set(account, store);
  return store;
}

/** The list of the tab and the list beside an open note share their filter and position; a new note takes the folder. */
export function useNoteFilter(): NoteListControls & { filter: NoteFilter } {
  const { subscribe, getFilter, ...controls } = getFilterStore(useAccount());
  const { folderId, searchText } = useSyncExternalStore(subscribe, getFilter);
  return { ...controls, filter: { folderId: useNoteFolder(folderId)?.id ?? null, searchText } };
}
