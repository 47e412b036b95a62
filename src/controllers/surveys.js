import { createAccountThunk } from '../redux/createAccountThunk.js';

/** Downloads new and changed surveys, and resumes unfinished downloads. */
export const refreshSurveys = createAccountThunk(context =>
  context.services.syncManager.getAccountSync(context).refreshSurveys(),
);
