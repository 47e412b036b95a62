import { createAccountThunk } from '../redux/createAccountThunk.js';

const getAccountSync = context =>
  context.services.syncManager.getAccountSync(context);

/** See `AccountSync.sync` for `options`. */
export const runSync = createAccountThunk((context, options) =>
  getAccountSync(context).sync(options),
);

export const syncNow = () => runSync({ ignoreBackoff: true });

export const syncInBackground = createAccountThunk((context, signal) =>
  getAccountSync(context).syncInBackground(signal),
);

export const pollServer = createAccountThunk(context =>
  getAccountSync(context).poll(),
);
