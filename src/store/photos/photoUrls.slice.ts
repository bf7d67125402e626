import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PhotoUrls} from '../../domain/photo';

const initialState: Record<string, PhotoUrls | undefined> = {};

/** Signed URLs by photo ID. Reusing a URL lets the image cache serve it. */
export const photoUrlsSlice = createSlice({
  name: 'photoUrls',
  initialState,
  reducers: {
    photoUrlsReceived(state, {payload}: PayloadAction<PhotoUrls[]>) {
      for (const urls of payload) {
        state[urls.photoId] = urls;
      }
    },
  },
  selectors: {selectPhotoUrlsById: state => state},
});

export const {photoUrlsReceived} = photoUrlsSlice.actions;
export const {selectPhotoUrlsById} = photoUrlsSlice.selectors;
