import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {allDataDeleted, type RootState} from '../../../shared/store';
import {secretCodesOf, vouchersDeleted} from '../../voucher';

export const TEMPLATE_KEYS = ['basic', 'birthday', 'jobChange', 'thanks'] as const;
export type TemplateKey = (typeof TEMPLATE_KEYS)[number];

const MAX_SENT_MESSAGES = 10;

const wordingSchema = z.object({template: z.enum(TEMPLATE_KEYS).nullable(), text: z.string()});

const draftSchema = wordingSchema.extend({
  voucherId: z.string(),
  /** The user's own words that templates were put over, newest last. */
  replaced: z.array(wordingSchema),
});

const handOffSchema = z.object({
  voucherId: z.string(),
  message: z.string(),
  startedAt: z.iso.datetime(),
});

export const giftsSchema = z.object({
  drafts: z.array(draftSchema),
  sentMessages: z.array(z.string()),
  /** A gift that went to a messenger, until the user says whether it was sent. */
  handOff: handOffSchema.nullable(),
});

export type Wording = z.infer<typeof wordingSchema>;
export type GiftDraft = z.infer<typeof draftSchema>;
export type HandOff = z.infer<typeof handOffSchema>;
type GiftsState = z.infer<typeof giftsSchema>;

declare module '../../../shared/store' {
  interface RootState {
    gifts: GiftsState;
  }
}

export const NO_GIFTS: GiftsState = {drafts: [], sentMessages: [], handOff: null};

const slice = createSlice({
  name: 'gifts',
  initialState: NO_GIFTS,
  reducers: {
    draftWritten(state, {payload}: PayloadAction<GiftDraft>) {
      state.drafts = [
        ...state.drafts.filter(({voucherId}) => voucherId !== payload.voucherId),
        payload,
      ];
    },
    messageSent(state, {payload}: PayloadAction<string>) {
      state.sentMessages = [...new Set([payload, ...state.sentMessages])].slice(
        0,
        MAX_SENT_MESSAGES,
      );
    },
    handOffBegan(state, {payload}: PayloadAction<HandOff>) {
      state.handOff = payload;
    },
    handOffEnded(state) {
      state.handOff = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(allDataDeleted, () => NO_GIFTS)
      .addCase(vouchersDeleted, (state, {payload}) => {
        const ids = new Set(payload.map(({id}) => id));
        const codes = secretCodesOf(payload);
        state.drafts = state.drafts.filter(draft => !ids.has(draft.voucherId));
        state.sentMessages = state.sentMessages.filter(
          message => !codes.some(code => message.includes(code)),
        );
        if (state.handOff && ids.has(state.handOff.voucherId)) state.handOff = null;
      }),
});

export const giftsReducer = slice.reducer;
export const {draftWritten, messageSent, handOffBegan, handOffEnded} = slice.actions;

export const selectDraft = (state: RootState, voucherId: string): GiftDraft | undefined =>
  state.gifts.drafts.find(draft => draft.voucherId === voucherId);
export const selectSentMessages = (state: RootState): string[] => state.gifts.sentMessages;
export const selectHandOff = (state: RootState): HandOff | null => state.gifts.handOff;
