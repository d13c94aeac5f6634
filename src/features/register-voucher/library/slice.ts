import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LibraryAccess} from '../../../shared/device';
import type {Failure} from '../../../shared/lib';
import {allDataDeleted, type RootState} from '../../../shared/store';
import {listClosed} from '../list/slice';

export interface SearchOptions {
  /** `all` takes in the photos that were put off. */
  scope: 'all' | 'new';
  /** Whether what it finds goes into the import list, or only counts on Home. */
  fillsList: boolean;
}

export interface Search extends SearchOptions {
  id: string;
  status: 'looking' | 'stopped' | 'done' | 'denied' | 'failed';
  failure?: Failure;
  /** Photos behind it and in all, counting those of earlier searches. */
  looked: number;
  total: number;
  unopened: number;
}

interface LibrarySearch {
  access: LibraryAccess;
  latest: Search | null;
}

declare module '../../../shared/store' {
  interface RootState {
    librarySearch: LibrarySearch;
  }
}

// The access is observed as the screens come up. Assuming it keeps Home from shifting then.
const initialState: LibrarySearch = {access: 'full', latest: null};

const slice = createSlice({
  name: 'librarySearch',
  initialState,
  reducers: {
    accessObserved(state, {payload}: PayloadAction<LibraryAccess>) {
      state.access = payload;
    },
    searchStarted(state, {payload}: PayloadAction<SearchOptions & {id: string}>) {
      state.latest = {...payload, status: 'looking', looked: 0, total: 0, unopened: 0};
    },
    searchChanged({latest}, {payload}: PayloadAction<Partial<Search> & {id: string}>) {
      if (latest?.id === payload.id) Object.assign(latest, payload);
    },
    searchStopped({latest}) {
      if (latest?.status === 'looking') latest.status = 'stopped';
    },
  },
  extraReducers: builder =>
    builder
      .addCase(listClosed, ({latest}) => {
        if (latest) latest.fillsList = false;
      })
      .addCase(allDataDeleted, state => {
        state.latest = null;
      }),
});

export const librarySearchReducer = slice.reducer;
export const {accessObserved, searchStarted, searchChanged, searchStopped} = slice.actions;

export const selectLibraryAccess = (state: RootState): LibraryAccess => state.librarySearch.access;

export const selectSearch = (state: RootState): Search | null => state.librarySearch.latest;

/** The search that the import list shows, if it shows one. */
export function selectListedSearch(state: RootState): Search | null {
  const search = selectSearch(state);
  return search?.fillsList ? search : null;
}

export const selectIsFillingList = (state: RootState): boolean =>
  selectListedSearch(state)?.status === 'looking';
