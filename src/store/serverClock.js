import { createSlice } from '@reduxjs/toolkit'

/** Smaller changes of the offset are network latency. */
const OFFSET_TOLERANCE_MS = 2000

/** `offsetMs` is the server's time minus the device's time. */
export const serverClockSlice = createSlice({
  name: 'serverClock',
  initialState: { offsetMs: 0 },
  reducers: {
    clockOffsetMeasured(state, { payload: offsetMs }) {
      if (Math.abs(offsetMs - state.offsetMs) > OFFSET_TOLERANCE_MS) state.offsetMs = offsetMs
    },
  },
})

export const { clockOffsetMeasured } = serverClockSlice.actions

export const selectServerClockOffsetMs = (state) => state.serverClock.offsetMs
