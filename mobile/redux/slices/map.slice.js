import { DEFAULT_CENTRE, formatBbox } from '@hanip/rules';
import { createSlice } from '@reduxjs/toolkit';
import { boxOf, regionAround } from '../../config/mapRegions';
import { signedOut } from './account.slice';

const DEFAULT_REGION = regionAround(DEFAULT_CENTRE);
const initialState = { lastRegion: null };

export const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    regionViewed(map, { payload: region }) {
      map.lastRegion = region;
    },
  },
  // Where someone last looked is often where they live, so the next account must not see it.
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { regionViewed } = mapSlice.actions;

export const selectHasLastRegion = (state) => state.map.lastRegion !== null;
export const selectRegion = (state) => state.map.lastRegion ?? DEFAULT_REGION;
export const selectBbox = (state) => formatBbox(boxOf(selectRegion(state)));
