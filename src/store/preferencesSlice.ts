import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_PREFERENCES, type Preferences } from '../domain/preferences';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    setPreferences: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { setPreferences } = preferencesSlice.actions;
