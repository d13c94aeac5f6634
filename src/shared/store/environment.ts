import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {languageOf, type Language} from '../i18n';
import {wallClock, type Day} from '../lib';
import type {AppThunk, RootState} from './types';

export interface Environment {
  today: Day;
  timeZone: string;
  language: Language;
}

// Replaced by `observeEnvironment` before anything is shown or planned.
const initialState: Environment = {today: '1970-01-01', timeZone: 'UTC', language: 'en'};

const slice = createSlice({
  name: 'environment',
  initialState,
  reducers: {
    environmentObserved(state, {payload}: PayloadAction<Environment>) {
      Object.assign(state, payload);
    },
  },
});

export const environmentReducer = slice.reducer;
export const {environmentObserved} = slice.actions;

/** The app started or came back to the foreground. */
export const appResumed = createAction('environment/appResumed');

export const observeEnvironment =
  (): AppThunk =>
  (dispatch, _, {device: {clock, system}}) => {
    const timeZone = clock.timeZone();
    const today = wallClock(clock.now(), timeZone).day;
    dispatch(environmentObserved({today, timeZone, language: languageOf(system.languages())}));
  };

export const selectToday = (state: RootState): Day => state.environment.today;
export const selectTimeZone = (state: RootState): string => state.environment.timeZone;
export const selectLanguage = (state: RootState): Language => state.environment.language;
