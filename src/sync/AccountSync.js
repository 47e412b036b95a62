import { serializeError } from '../core/errors.js';
import { getTimestamp } from '../core/getTimestamp.js';
import { selectIsOnline, selectPermissions } from '../redux/deviceSlice.js';
import {
  selectHasInterruptedSync,
  selectIsSessionExpired,
  syncEnded,
  syncStarted,
} from '../redux/syncSlice.js';
import { Authorizer, isInterruption } from './Authorizer.js';
import { coalesceCalls } from './coalesceCalls.js';
import { updateDeviceRegistration } from './deviceRegistration.js';
import { SurveyDownloader } from './SurveyDownloader.js';
import { acknowledgeSyncRequest, checkSyncRequest } from './syncRequests.js';
import { UploadQueue } from './UploadQueue.js';

/**
 * All network work of one session. Triggers that overlap join the same run.
 * No method rejects: a failure is recorded where the screens show it.
 */
export class AccountSync {
  constructor(context) {
    const authorizer = new Authorizer(context);
    this.context = context;
    this.authorizer = authorizer;
    this.surveys = new SurveyDownloader(context, authorizer);
    this.uploads = new UploadQueue(context, authorizer, responseId =>
      this.retryResponse(responseId),
    );
    this.checkSyncRequest = coalesceCalls(() =>
      checkSyncRequest(context, authorizer),
    );
    this.acknowledgeSyncRequest = coalesceCalls(() =>
      acknowledgeSyncRequest(context, authorizer),
    );
    // The next sync repeats a registration that fails.
    this.updateRegistration = coalesceCalls(() =>
      updateDeviceRegistration(context, authorizer).catch(() => {}),
    );
    this.activeTaskCount = 0;
    this.outcome = null;
  }

  /** Uploads the queue, answers a sync request, and updates the surveys. */
  async sync({ ignoreBackoff = false, isFullQuery = false, signal } = {}) {
    if (!this.canSend()) {
      return;
    }
    await Promise.all([
      this.runTask(() =>
        this.uploads.uploadDueResponses({ ignoreBackoff, signal }),
      ),
      this.runTask(() => this.answerSyncRequest(signal)),
      this.surveys.update({ isFullQuery, signal }),
      this.updateRegistration(),
    ]);
  }

  /** Spends a short time budget on response documents before anything else. */
  async syncInBackground(signal) {
    if (this.canSend()) {
      await this.runTask(() =>
        this.uploads.uploadDueResponses({ isDocumentsOnly: true, signal }),
      );
    }
    if (!signal.aborted) {
      await this.checkMessages();
      await this.sync({ signal });
      await this.surveys.waitForDownloads();
    }
  }

  async refreshSurveys() {
    if (this.canSend()) {
      await this.surveys.update({ isFullQuery: true });
      await this.surveys.waitForDownloads();
    }
  }

  /** While the app is open: reads messages, and repeats what a bad link cut short. */
  async poll() {
    await this.checkMessages();
    if (selectHasInterruptedSync(this.context.getState())) {
      await this.sync();
    }
  }

  /** Ends this session's requests and timers. */
  stop() {
    this.authorizer.stop();
    this.uploads.cancelRetries();
  }

  canSend() {
    const state = this.context.getState();
    return (
      !this.authorizer.isStopped &&
      selectIsOnline(state) &&
      !selectIsSessionExpired(state)
    );
  }

  async checkMessages() {
    const { getState, services } = this.context;
    if (
      this.canSend() &&
      selectPermissions(getState()).notifications === 'allowed'
    ) {
      // A message stays on the server until it is delivered.
      await this.authorizer
        .send(session => services.pushService.checkMessages(session))
        .catch(() => {});
    }
  }

  async retryResponse(responseId) {
    if (this.canSend()) {
      await this.runTask(() => this.uploads.uploadResponse(responseId));
    }
  }

  async answerSyncRequest(signal) {
    if (await this.checkSyncRequest()) {
      await this.uploads.uploadDueResponses({ ignoreBackoff: true, signal });
    }
    return true;
  }

  /** Runs `task`, which returns whether it reached the office, as part of the run. */
  async runTask(task) {
    const { dispatch, services } = this.context;
    this.activeTaskCount += 1;
    if (this.activeTaskCount === 1) {
      this.outcome = { lastSyncAt: null, runError: null };
      dispatch(syncStarted());
    }
    try {
      if (await task()) {
        this.outcome.lastSyncAt = getTimestamp(services.clock);
        await this.acknowledgeSyncRequest();
      }
    } catch (error) {
      if (!isInterruption(error)) {
        this.outcome.runError = serializeError(error);
      }
    }
    this.activeTaskCount -= 1;
    if (this.activeTaskCount === 0) {
      await this.endRun();
    }
  }

  async endRun() {
    const { dispatch, storage } = this.context;
    const { lastSyncAt } = this.outcome;
    dispatch(syncEnded(this.outcome));
    if (lastSyncAt !== null) {
      // Only the displayed time is lost if this write fails.
      await storage.account.writeFields({ lastSyncAt }).catch(() => {});
    }
  }
}
