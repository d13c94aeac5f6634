import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {selectHandOff, type HandOff} from '../../../entities/gift';
import {appResumed, type RootState} from '../../../shared/store';

export type Channel = 'sms' | 'kakaoTalk';

// Not stored, so a full disk can neither take the question away nor keep it from closing.
interface SentQuestionState {
  /** The messengers that were asked to open and have yet to report, latest last. */
  opening: Channel[];
  /** `stored` until this run has one of its own: after a restart, the stored hand-off is due. */
  handOff: HandOff | null | 'stored';
}

declare module '../../../shared/store' {
  interface RootState {
    sentQuestion: SentQuestionState;
  }
}

const initialState: SentQuestionState = {opening: [], handOff: 'stored'};

const slice = createSlice({
  name: 'sentQuestion',
  initialState,
  reducers: {
    messengerAsked(state, {payload}: PayloadAction<{channel: Channel; handOff: HandOff}>) {
      state.opening.push(payload.channel);
      state.handOff = payload.handOff;
    },
    messengerReported: state => ({...state, opening: []}),
    messengerFailed(state, {payload}: PayloadAction<Channel>) {
      state.opening = state.opening.filter(channel => channel !== payload);
      if (state.opening.length === 0) state.handOff = null;
    },
    /** Keeps the question up while its answer is being stored. */
    questionHeld: (state, {payload}: PayloadAction<HandOff>) => ({...state, handOff: payload}),
    questionAnswered: () => ({opening: [], handOff: null}),
  },
  extraReducers: builder => builder.addCase(appResumed, state => ({...state, opening: []})),
});

export const sentQuestionReducer = slice.reducer;
export const {messengerAsked, messengerReported, messengerFailed, questionHeld, questionAnswered} =
  slice.actions;

export const selectOpeningChannels = (state: RootState): Channel[] => state.sentQuestion.opening;

export function selectOpenHandOff(state: RootState): HandOff | null {
  const {handOff} = state.sentQuestion;
  return handOff === 'stored' ? selectHandOff(state) : handOff;
}

export const selectUnansweredHandOff = (state: RootState): HandOff | null =>
  selectOpeningChannels(state).length > 0 ? null : selectOpenHandOff(state);
