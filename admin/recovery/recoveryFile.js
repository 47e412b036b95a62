import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { appendFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { MAX_ATTACHMENT_BYTES } from '../../functions/mediaRules.js';
import {
  RECOVERY_FORMAT,
  RECOVERY_FORMAT_VERSION,
} from '../../src/core/recoveryFormat.js';
import { AdminError } from '../AdminError.js';

function parseLine(line) {
  try {
    return JSON.parse(line);
  } catch {
    throw new AdminError(
      'The line is not valid JSON. The file is truncated or is not a recovery export.',
    );
  }
}

/** Checks the order of a recovery export's lines, and decodes its files into a directory. */
class RecoveryReader {
  header = null;
  isComplete = false;
  /** `{ response, files }`; `files` maps an attachment id to `{ path, sizeBytes }`. */
  entries = [];
  unreadableCount = 0;

  constructor(directory) {
    this.directory = directory;
  }

  async readRecord(record) {
    if (!this.header) {
      return this.#readHeader(record);
    }
    if (this.isComplete) {
      throw new AdminError('The file continues after its end line.');
    }
    switch (record?.type) {
      case 'response':
        return this.#readResponse(record);
      case 'fileChunk':
        return this.#readFileChunk(record);
      case 'missingFile':
        return this.entries.at(-1)?.files.delete(record.attachmentId);
      case 'unreadableRecord':
        this.unreadableCount += 1;
        return undefined;
      case 'end':
        return this.#readEnd(record);
      default:
        throw new AdminError(`The line type "${record?.type}" is unknown.`);
    }
  }

  #readHeader(record) {
    if (record?.type !== 'header' || record.format !== RECOVERY_FORMAT) {
      throw new AdminError('The file is not a Doorstep recovery export.');
    }
    if (record.formatVersion !== RECOVERY_FORMAT_VERSION) {
      throw new AdminError(
        `formatVersion is ${record.formatVersion}; this tool reads ${RECOVERY_FORMAT_VERSION}.`,
      );
    }
    this.header = record;
  }

  #readResponse({ response }) {
    if (
      typeof response?.id !== 'string' ||
      !Array.isArray(response.attachments)
    ) {
      throw new AdminError('The response lacks "id" or "attachments".');
    }
    this.entries.push({ response, files: new Map() });
  }

  async #readFileChunk({ responseId, attachmentId, offset, base64 }) {
    const entry = this.entries.at(-1);
    if (
      !entry ||
      entry.response.id !== responseId ||
      typeof base64 !== 'string'
    ) {
      throw new AdminError(
        'The file chunk is malformed or does not follow its response.',
      );
    }
    // The export's ids are untrusted, so they never form a path.
    const file = entry.files.get(attachmentId) ?? {
      path: path.join(this.directory, randomUUID()),
      sizeBytes: 0,
    };
    if (offset !== file.sizeBytes) {
      throw new AdminError(
        `The chunk offset is ${offset}; expected ${file.sizeBytes}.`,
      );
    }
    const bytes = Buffer.from(base64, 'base64');
    file.sizeBytes += bytes.length;
    if (file.sizeBytes > MAX_ATTACHMENT_BYTES) {
      throw new AdminError(
        `The attachment exceeds ${MAX_ATTACHMENT_BYTES} bytes.`,
      );
    }
    entry.files.set(attachmentId, file);
    await appendFile(file.path, bytes);
  }

  #readEnd({ responseCount }) {
    if (responseCount !== this.entries.length) {
      throw new AdminError(
        `The end line counts ${responseCount} responses, but the file has ${this.entries.length}.`,
      );
    }
    this.isComplete = true;
  }
}

/**
 * Streams a recovery export, decoding its files into `directory`.
 * Returns `{ header, entries, unreadableCount }`, and throws unless the file is complete.
 */
export async function readRecoveryFile(filePath, directory) {
  const reader = new RecoveryReader(directory);
  const input = createReadStream(filePath);
  let lineNumber = 0;
  try {
    for await (const line of createInterface({ input, crlfDelay: Infinity })) {
      lineNumber += 1;
      // `trim` also removes a byte order mark.
      const text = line.trim();
      if (text !== '') {
        await reader.readRecord(parseLine(text));
      }
    }
  } catch (error) {
    throw error instanceof AdminError
      ? new AdminError(`Line ${lineNumber}: ${error.message}`)
      : error;
  } finally {
    input.destroy();
  }
  if (!reader.isComplete) {
    throw new AdminError(
      `The file is truncated: it has no end line after line ${lineNumber}. Ask for a new export.`,
    );
  }
  return reader;
}
