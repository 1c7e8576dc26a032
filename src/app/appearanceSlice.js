import { createSlice } from '@reduxjs/toolkit';

/** The device's preference: 'system', 'light' or 'dark'. It is kept after sign-out. */
export const appearanceSlice = createSlice({
  name: 'appearance',
  initialState: 'system',
  reducers: {
    appearanceChanged: (state, { payload: appearance }) => appearance,
  },
  selectors: {
    selectAppearance: (appearance) => appearance,
  },
});

export const { appearanceChanged } = appearanceSlice.actions;
export const { selectAppearance } = appearanceSlice.selectors;
