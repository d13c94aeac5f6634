import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {allDataDeleted, type RootState} from '../../../shared/store';
import {isUnread, type ImportItem} from './item';

interface ImportList {
  items: ImportItem[];
  /** The list's screen is on the stack, perhaps under another. */
  isOpen: boolean;
  /** The user has answered all that needed it, so the screen closes. */
  isFinished: boolean;
  /** How many pictures have come since the reader was last idle. */
  queued: number;
  /** How many pictures came past the limit for one pick or share. */
  overLimit: number;
}

declare module '../../../shared/store' {
  interface RootState {
    importList: ImportList;
  }
}

const initialState: ImportList = {
  items: [],
  isOpen: false,
  isFinished: false,
  queued: 0,
  overLimit: 0,
};

function countQueued(state: ImportList, more: number) {
  state.queued = (state.items.some(isUnread) ? state.queued : 0) + more;
}

const slice = createSlice({
  name: 'importList',
  initialState,
  reducers: {
    itemsAdded(state, {payload}: PayloadAction<{items: ImportItem[]; overLimit?: number}>) {
      countQueued(state, payload.items.filter(isUnread).length);
      state.items.push(...payload.items);
      state.overLimit += payload.overLimit ?? 0;
      state.isOpen ||= payload.items.some(({alone}) => !alone);
      state.isFinished = false;
    },
    itemsChanged(state, {payload}: PayloadAction<{ids: string[]} & Partial<ImportItem>>) {
      const {ids, ...fields} = payload;
      for (const item of state.items) if (ids.includes(item.id)) Object.assign(item, fields);
    },
    itemRead(state, {payload}: PayloadAction<{id: string; items: ImportItem[]}>) {
      state.items = state.items.flatMap(item => (item.id === payload.id ? payload.items : item));
      state.isOpen ||= payload.items.some(({alone}) => !alone);
    },
    itemsRetried(state, {payload: ids}: PayloadAction<string[]>) {
      countQueued(state, ids.length);
      for (const item of state.items) if (ids.includes(item.id)) delete item.failure;
    },
    itemsRemoved(state, {payload: ids}: PayloadAction<string[]>) {
      state.items = state.items.filter(({id}) => !ids.includes(id));
    },
    listOpened(state) {
      state.isOpen = true;
    },
    listFinished(state) {
      state.isFinished = state.isOpen;
    },
    listClosed: ({items, queued}) => ({...initialState, items, queued}),
  },
  extraReducers: builder => builder.addCase(allDataDeleted, () => initialState),
});

export const importListReducer = slice.reducer;
export const {
  itemsAdded,
  itemsChanged,
  itemRead,
  itemsRetried,
  itemsRemoved,
  listOpened,
  listFinished,
  listClosed,
} = slice.actions;

export const selectImportList = (state: RootState): ImportList => state.importList;

export const selectImportItems = (state: RootState): ImportItem[] => state.importList.items;

export const selectImportItem = (state: RootState, id: string | undefined) =>
  selectImportItems(state).find(item => item.id === id);
