import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  /** 'closed', 'opening', 'open', 'attaching', 'finishing' or 'exiting'. */
  status: 'closed',
  // Both outlive the interview, for the screens' closing transition.
  survey: null,
  draft: null,
  /** 'empty' until the first write, then 'saved' or 'failed'. */
  saveStatus: 'empty',
  inputError: null,
  /** When a tap last put a new screen under the finger; null after input. */
  advancedAtMs: null,
};

// Immer does not descend into a frozen value. A shallow freeze therefore keeps
// each action's cost independent of the size of the survey and the draft.
export const interviewSlice = createSlice({
  name: 'interview',
  initialState,
  reducers: {
    interviewOpened: (state, { payload }) => ({
      ...initialState,
      status: 'open',
      survey: Object.freeze(payload.survey),
      draft: Object.freeze(payload.draft),
      saveStatus: payload.isStored ? 'saved' : 'empty',
      advancedAtMs: payload.nowMs,
    }),
    interviewStatusChanged(state, { payload: status }) {
      state.status = status;
    },
    draftChanged(state, { payload }) {
      state.draft = Object.freeze(payload.draft);
      state.inputError = payload.inputError ?? null;
      state.advancedAtMs = payload.advancedAtMs ?? null;
    },
    inputRefused(state, { payload: inputError }) {
      state.inputError = inputError;
    },
    draftSaveSettled(state, { payload: { responseId, saveStatus } }) {
      if (state.draft?.id === responseId) {
        state.saveStatus = saveStatus;
      }
    },
  },
});

export const {
  draftChanged,
  draftSaveSettled,
  inputRefused,
  interviewOpened,
  interviewStatusChanged,
} = interviewSlice.actions;
