import sumBy from 'lodash-es/sumBy.js';
import { StorageError } from '../core/errors.js';
import { summarizeResponse } from '../core/responseSummary.js';
import { AttachmentRepository } from './AttachmentRepository.js';
import { CascadeListRepository } from './CascadeListRepository.js';
import { deleteUnusedVersions } from './deleteUnusedVersions.js';
import { FieldRepository } from './FieldRepository.js';
import { JsonDatabase } from './JsonDatabase.js';
import { ResponseRepository } from './ResponseRepository.js';
import { SurveyRepository } from './SurveyRepository.js';

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';

const ACCOUNT_DEFAULTS = {
  workspaceName: null,
  /** `{ workspaceId, cursor }` after the last complete survey query. */
  surveyQuery: null,
  lastSyncAt: null,
  /** The newest request seen: `{ id, requestedAt, isAcknowledged }`. */
  syncRequest: null,
  registeredPushToken: null,
};

/** Everything that one account keeps on the phone. */
export class AccountStorage {
  constructor({ openDatabase, fileSystem }, userId) {
    const name = `account-${encodeURIComponent(userId)}`;
    this.database = new JsonDatabase(openDatabase(name));
    this.account = new FieldRepository(
      this.database,
      'account',
      ACCOUNT_DEFAULTS,
    );
    this.surveys = new SurveyRepository(this.database);
    this.cascadeLists = new CascadeListRepository(this.database);
    this.responses = new ResponseRepository(this.database);
    this.attachments = new AttachmentRepository(fileSystem, name);
  }

  /**
   * Opens the repositories, and returns what the first screen needs. It also
   * deletes unused data, which is safe only while no interview is open.
   */
  async load() {
    await this.checkFormatVersion();
    const [account] = await Promise.all([
      this.account.readFields(),
      this.surveys.open(),
      this.responses.open(),
    ]);

    const responseSummaries = [];
    const attachmentPaths = new Set();
    let unreadableCount = 0;
    await this.responses.scanUnsyncedRecords(({ response }) => {
      if (response === null) {
        unreadableCount += 1;
        return;
      }
      responseSummaries.push(summarizeResponse(response));
      for (const { relativePath } of response.attachments) {
        attachmentPaths.add(relativePath);
      }
    });

    // An unreadable record may refer to any file or version.
    if (unreadableCount === 0) {
      // A failure only postpones the cleanup to the next startup.
      await Promise.allSettled([
        this.attachments.deleteFilesExcept(attachmentPaths),
        deleteUnusedVersions(this, responseSummaries),
      ]);
    }

    return {
      account,
      surveySummaries: this.surveys.getSummaries(),
      responseSummaries,
      counters: this.responses.getCounters(),
      unreadableCount,
    };
  }

  async measureUsedBytes() {
    const files = await this.attachments.listFiles();
    return sumBy(files, 'sizeBytes') + (await this.database.measureSize());
  }

  async checkFormatVersion() {
    const formatVersion = await this.database.readValue(FORMAT_VERSION_KEY);
    if (formatVersion === null) {
      await this.database.writeValues({ [FORMAT_VERSION_KEY]: FORMAT_VERSION });
    } else if (formatVersion > FORMAT_VERSION) {
      throw new StorageError(
        'newer-format',
        `Stored formatVersion ${formatVersion} is newer than ${FORMAT_VERSION}`,
      );
    }
  }
}
