import { AdminError } from '../AdminError.js';
import { readTextFile, withFileContext } from '../textFiles.js';
import { CascadeListBuilder } from './CascadeListBuilder.js';
import { forEachCsvRow } from './csvRows.js';

const MAX_FILE_BYTES = 100 * 1024 * 1024;

/**
 * Parses a CSV with one column per level, each with an optional "<Level> code"
 * column, into `{ levels, nodes }`. Options: `levelNames` selects and orders the
 * columns; with `hasRelativeCodes`, an id is the parent's id, a dot and the code.
 */
export function parseCascadeCsv(text, options = {}) {
  let builder;
  forEachCsvRow(text, (cells, rowNumber) => {
    if (builder) {
      builder.addRow(cells, rowNumber);
    } else {
      builder = new CascadeListBuilder(cells, rowNumber, options);
    }
  });
  const list = builder?.build();
  if (!list?.nodes.length) {
    throw new AdminError('The file needs a header row and at least one entry.');
  }
  return list;
}

export function readCascadeListFile(path, options) {
  return withFileContext(path, async () =>
    parseCascadeCsv(await readTextFile(path, MAX_FILE_BYTES), options),
  );
}
