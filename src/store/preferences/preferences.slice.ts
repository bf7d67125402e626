import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Language} from '../../i18n/languages';

export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  language: 'system' | Language;
}

const initialState: Preferences = {theme: 'system', language: 'system'};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      action: PayloadAction<Partial<Preferences>>,
    ) => ({...state, ...action.payload}),
  },
  selectors: {selectPreferences: state => state},
});

export const {preferencesChanged} = preferencesSlice.actions;
export const {selectPreferences} = preferencesSlice.selectors;
