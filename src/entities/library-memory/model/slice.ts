import {createSelector, createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {compareText} from '../../../shared/lib';
import {allDataDeleted, selectToday, type RootState} from '../../../shared/store';
import {vouchersDeleted, vouchersSaved} from '../../voucher';
import {markOf, type Markable} from './mark';

const sightingSchema = z.object({
  mark: z.int(),
  /** Its expiry date, or empty where that is not known. */
  lastDay: z.string(),
});
const findSchema = sightingSchema.extend({photoId: z.string()});

export const libraryMemorySchema = z.object({
  /** The ids of the photos that were looked at. */
  seen: z.array(z.string()),
  /** Those that a stopped search didn't reach, or that didn't open. They wait for the user. */
  putOff: z.array(z.string()),
  /** Vouchers found among the photos, which the user has yet to save or dismiss. */
  finds: z.array(findSchema),
  /** Vouchers saved, dismissed, deleted or seen used, wherever they came from. */
  answered: z.array(sightingSchema),
});

type LibraryMemory = z.infer<typeof libraryMemorySchema>;
type Sighting = z.infer<typeof sightingSchema>;
export type Find = z.infer<typeof findSchema>;

declare module '../../../shared/store' {
  interface RootState {
    libraryMemory: LibraryMemory;
  }
}

export const NO_LIBRARY_MEMORY: LibraryMemory = {seen: [], putOff: [], finds: [], answered: []};

// Going through the draft would cost a proxy's trap for each of ten thousand ids.
const plain = (draft: LibraryMemory) => original(draft) ?? draft;

const union = <Value>(first: Value[], second: Value[]) => [...new Set([...first, ...second])];

function without(ids: string[], unwanted: string[]) {
  const dropped = new Set(unwanted);
  return ids.filter(id => !dropped.has(id));
}

function findsOutside(finds: Find[], photoIds: string[]) {
  const dropped = new Set(photoIds);
  return finds.filter(({photoId}) => !dropped.has(photoId));
}

const answerFor = (voucher: Markable): Sighting => ({
  mark: markOf(voucher),
  lastDay: voucher.expiryDate,
});

/** An answer holds until the voucher is seen with a later date, as it was extended then. */
export const isAnswered = ({mark, lastDay}: Sighting, answers: Sighting[]): boolean =>
  answers.some(one => one.mark === mark && (one.lastDay === '' || one.lastDay >= lastDay));

function answer(draft: LibraryMemory, {payload}: PayloadAction<Markable[]>): LibraryMemory {
  const memory = plain(draft);
  if (payload.length === 0) return memory;
  const answers = payload.map(answerFor);
  const finds = memory.finds.filter(find => !isAnswered(find, answers));
  const byDay = [...memory.answered, ...answers].sort((a, b) => compareText(a.lastDay, b.lastDay));
  const latest = new Map(byDay.map(one => [one.mark, one]));
  return {...memory, finds, answered: [...latest.values()]};
}

const slice = createSlice({
  name: 'libraryMemory',
  initialState: NO_LIBRARY_MEMORY,
  reducers: {
    photosLookedAt(
      draft,
      {payload}: PayloadAction<{opened: string[]; unopened: string[]; finds: Find[]}>,
    ) {
      const {opened, unopened, finds} = payload;
      const memory = plain(draft);
      return {
        ...memory,
        seen: union(without(memory.seen, unopened), opened),
        putOff: union(without(memory.putOff, opened), unopened),
        finds: [...findsOutside(memory.finds, [...opened, ...unopened]), ...finds],
      };
    },
    photosPutOff(draft, {payload}: PayloadAction<string[]>) {
      const memory = plain(draft);
      return {...memory, putOff: union(memory.putOff, without(payload, memory.seen))};
    },
    photosForgotten(draft, {payload}: PayloadAction<string[]>) {
      const memory = plain(draft);
      return {
        ...memory,
        seen: without(memory.seen, payload),
        putOff: without(memory.putOff, payload),
        finds: findsOutside(memory.finds, payload),
      };
    },
    vouchersAnswered: answer,
  },
  extraReducers: builder =>
    builder
      .addCase(vouchersDeleted, answer)
      // A find may get in another way, as from a backup.
      .addCase(vouchersSaved, (draft, {payload}) => {
        const memory = plain(draft);
        if (memory.finds.length === 0) return memory;
        const answers = payload.map(answerFor);
        const finds = memory.finds.filter(find => !isAnswered(find, answers));
        return finds.length < memory.finds.length ? {...memory, finds} : memory;
      })
      .addCase(allDataDeleted, () => NO_LIBRARY_MEMORY),
});

export const libraryMemoryReducer = slice.reducer;
export const {photosLookedAt, photosPutOff, photosForgotten, vouchersAnswered} = slice.actions;

export const selectLibraryMemory = (state: RootState): LibraryMemory => state.libraryMemory;

/** Two pictures of one voucher count once, and one that expired while it waited not at all. */
export const selectFindCount = createSelector(
  [(state: RootState) => state.libraryMemory.finds, selectToday],
  (finds, today) => {
    const current = finds.filter(({lastDay}) => lastDay === '' || lastDay >= today);
    return new Set(current.map(({mark}) => mark)).size;
  },
);
