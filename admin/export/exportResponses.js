import { existsSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import pLimit from 'p-limit';
import { AdminError } from '../AdminError.js';
import { fetchSurvey } from '../surveys/surveyDocuments.js';
import { withFileContext } from '../textFiles.js';
import { downloadAttachment } from './attachmentFiles.js';
import { BYTE_ORDER_MARK, formatCsvRow } from './csvFormat.js';
import { readResponsePages } from './responsePages.js';
import { ResponseTable } from './ResponseTable.js';
import { fetchQuestionsByVersion } from './surveyHistory.js';

const DOWNLOAD_CONCURRENCY = 4;

/** Maps each attachment id to its downloaded file or, without one, to its remote key. */
async function getAttachmentCells(
  response,
  { mediaBucket, outputPath },
  failures,
) {
  const directory = `${outputPath.replace(/\.csv$/i, '')}-attachments`;
  const cells = new Map();
  for (const [index, attachment] of response.attachments.entries()) {
    const { id, questionId, remoteKey } = attachment ?? {};
    cells.set(id, remoteKey);
    if (mediaBucket) {
      try {
        cells.set(
          id,
          await downloadAttachment(mediaBucket, directory, response, index),
        );
      } catch (error) {
        failures.push(
          `Response ${response.id}, question "${questionId}": ${error.message}`,
        );
      }
    }
  }
  return cells;
}

async function writeRows(file, table, pages, options) {
  const result = {
    responseCount: 0,
    unmatchedCount: 0,
    attachmentFailures: [],
  };
  const limit = pLimit(DOWNLOAD_CONCURRENCY);
  await file.appendFile(
    BYTE_ORDER_MARK + formatCsvRow(table.getHeader(), options),
  );
  for await (const responses of pages) {
    const attachmentCells = await limit.map(responses, response =>
      getAttachmentCells(response, options, result.attachmentFailures),
    );
    const lines = [];
    for (const [index, response] of responses.entries()) {
      const row = await table.buildRow(response, attachmentCells[index]);
      lines.push(formatCsvRow(row.cells, options));
      result.unmatchedCount += Number(row.hasUnmatchedAnswers);
    }
    await file.appendFile(lines.join(''));
    result.responseCount += responses.length;
    options.onProgress?.(result.responseCount);
  }
  return result;
}

/**
 * Writes one CSV row per response to `outputPath`, which appears only when complete.
 * Options: `valueFormat` ('labels' or 'ids'), `hasDecimalComma`, `canOverwrite`,
 * `onProgress(responseCount)`, and `mediaBucket` to download attachments beside the file.
 * Returns `{ responseCount, unmatchedCount, attachmentFailures }`.
 */
export async function exportResponses(connection, options) {
  const {
    surveyId,
    outputPath,
    valueFormat = 'labels',
    canOverwrite,
  } = options;
  if (existsSync(outputPath) && !canOverwrite) {
    throw new AdminError(
      `${outputPath} exists. Choose another file, or pass --overwrite.`,
    );
  }
  const survey = await fetchSurvey(connection, surveyId);
  const table = new ResponseTable(
    await fetchQuestionsByVersion(connection, survey),
    valueFormat,
  );
  const pages = readResponsePages(connection, {
    workspaceId: survey.get('workspaceId'),
    surveyId,
  });

  const partialPath = `${outputPath}.partial`;
  const file = await withFileContext(outputPath, () => open(partialPath, 'w'));
  try {
    const result = await writeRows(file, table, pages, options);
    await file.close();
    await rename(partialPath, outputPath);
    return result;
  } finally {
    await file.close();
    await rm(partialPath, { force: true });
  }
}
