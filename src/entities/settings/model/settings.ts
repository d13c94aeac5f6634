import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {allDataDeleted, type RootState} from '../../../shared/store';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

export const settingsSchema = z.object({
  remind30: z.boolean(),
  remind7: z.boolean(),
  remind3: z.boolean(),
  remind1: z.boolean(),
  remindToday: z.boolean(),
  remindTime: z.iso.time({precision: -1}),
  theme: z.enum(THEME_CHOICES),
  sortOrder: z.enum(['expiry', 'brand']),
  askedToNotify: z.boolean(),
  hibernationDismissed: z.boolean(),
  /** Whether each opening of the app looks for vouchers among new photos. */
  findNewPhotos: z.boolean(),
  /** Whether Korean gift templates are in 존댓말. */
  politeGifts: z.boolean(),
  lastBackupAt: z.iso.datetime().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

declare module '../../../shared/store' {
  interface RootState {
    settings: Settings;
  }
}

export const DEFAULT_SETTINGS: Settings = {
  remind30: false,
  remind7: true,
  remind3: true,
  remind1: true,
  remindToday: true,
  remindTime: '09:00',
  theme: 'system',
  sortOrder: 'expiry',
  askedToNotify: false,
  hibernationDismissed: false,
  findNewPhotos: false,
  politeGifts: false,
  lastBackupAt: null,
};

const slice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(state, {payload}: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder => builder.addCase(allDataDeleted, () => DEFAULT_SETTINGS),
});

export const settingsReducer = slice.reducer;
export const {settingsChanged} = slice.actions;

export const selectSettings = (state: RootState): Settings => state.settings;
