import {createSlice} from '@reduxjs/toolkit';

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: {isPromptAnswered: false},
  reducers: {
    notificationPromptAnswered(state) {
      state.isPromptAnswered = true;
    },
  },
  selectors: {selectIsPromptAnswered: state => state.isPromptAnswered},
});

export const {notificationPromptAnswered} = notificationsSlice.actions;
export const {selectIsPromptAnswered} = notificationsSlice.selectors;
