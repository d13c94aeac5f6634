import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {handOffBegan, selectHandOff, type HandOff} from '../../../entities/gift';
import {appResumed, type RootState} from '../../../shared/store';

// Not stored, so a full disk can neither take the question away nor keep it from closing.
interface SentQuestionState {
  messengerOpen: boolean;
  /** `stored` until this run has one of its own: after a restart, the stored hand-off is due. */
  handOff: HandOff | null | 'stored';
}

declare module '../../../shared/store' {
  interface RootState {
    sentQuestion: SentQuestionState;
  }
}

const initialState: SentQuestionState = {messengerOpen: false, handOff: 'stored'};

const slice = createSlice({
  name: 'sentQuestion',
  initialState,
  reducers: {
    messengerReported: state => ({...state, messengerOpen: false}),
    /** Keeps the question up while its answer is being stored. */
    questionHeld: (state, {payload}: PayloadAction<HandOff>) => ({...state, handOff: payload}),
    questionAnswered: () => ({messengerOpen: false, handOff: null}),
  },
  extraReducers: builder =>
    builder
      .addCase(handOffBegan, (_, {payload}) => ({messengerOpen: true, handOff: payload}))
      .addCase(appResumed, state => ({...state, messengerOpen: false})),
});

export const sentQuestionReducer = slice.reducer;
export const {messengerReported, questionHeld, questionAnswered} = slice.actions;

export function selectOpenHandOff(state: RootState): HandOff | null {
  const {handOff} = state.sentQuestion;
  return handOff === 'stored' ? selectHandOff(state) : handOff;
}

export const selectUnansweredHandOff = (state: RootState): HandOff | null =>
  state.sentQuestion.messengerOpen ? null : selectOpenHandOff(state);
