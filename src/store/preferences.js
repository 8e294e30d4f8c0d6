import { createSlice } from '@reduxjs/toolkit'

/** Settings of the device. They outlive a session, so they hold no account's data. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { appearance: 'system', language: 'system' },
  reducers: {
    preferenceChanged(state, { payload: { name, value } }) {
      state[name] = value
    },
  },
})

export const { preferenceChanged } = preferencesSlice.actions
