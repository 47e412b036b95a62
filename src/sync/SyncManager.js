import { AccountSync } from './AccountSync.js';

/** Holds the current session's AccountSync, for the UI and background runs alike. */
export class SyncManager {
  constructor() {
    this.accountSync = null;
  }

  /** `context` is that of an account thunk of the current session. */
  getAccountSync(context) {
    if (!this.accountSync?.context.isCurrent()) {
      this.stop();
      this.accountSync = new AccountSync(context);
    }
    return this.accountSync;
  }

  stop() {
    this.accountSync?.stop();
    this.accountSync = null;
  }
}
