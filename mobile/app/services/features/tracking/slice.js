import { createSlice } from '@reduxjs/toolkit';

export const trackingSlice = createSlice({
  name: 'tracking',
  initialState: {
    access: null,
    beganAt: 0,
    lastFixAt: null,
    simulatedId: null,
    logs: {},
    served: {},
  },
  reducers: {
    accessRead(state, { payload: access }) {
      state.access = access;
    },
    trackingBegan(state, { payload: time }) {
      state.beganAt = time;
    },
    fixArrived(state, { payload: time }) {
      state.lastFixAt = time;
    },
    logSaved(state, { payload: log }) {
      state.logs[log.serviceId] = log;
    },
    logRemoved(state, { payload: serviceId }) {
      delete state.logs[serviceId];
    },
    trackFetched(state, { payload: { serviceId, track } }) {
      state.served[serviceId] = track;
    },
    simulationChanged(state, { payload: serviceId }) {
      state.simulatedId = serviceId;
    },
  },
});

export const {
  accessRead,
  trackingBegan,
  fixArrived,
  logSaved,
  logRemoved,
  trackFetched,
  simulationChanged,
} = trackingSlice.actions;
