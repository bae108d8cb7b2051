import { DEFAULT_CENTRE } from '@hanip/rules';
import { createSlice } from '@reduxjs/toolkit';
import { viewportAround } from '../../config/viewports';
import { signedOut } from './account.slice';

const DEFAULT_VIEWPORT = viewportAround(DEFAULT_CENTRE);
const initialState = { lastViewport: null };

export const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    viewportChanged(map, { payload: viewport }) {
      map.lastViewport = viewport;
    },
  },
  // Where someone last looked is often where they live, so the next account must not see it.
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { viewportChanged } = mapSlice.actions;

export const selectLastViewport = (state) => state.map.lastViewport;
export const selectViewport = (state) => state.map.lastViewport ?? DEFAULT_VIEWPORT;
