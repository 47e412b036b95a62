import maxBy from 'lodash-es/maxBy.js';
import Papa from 'papaparse';
import { AdminError } from '../AdminError.js';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 10000;

/**
 * Chooses the delimiter that splits the most rows. Papa's own detection prefers
 * a constant cell count, which a list with short rows or a title row lacks.
 */
function detectDelimiter(text) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  return maxBy(
    DELIMITERS,
    delimiter =>
      Papa.parse(sample, { delimiter }).data.filter(row => row.length > 1)
        .length,
  );
}

function normalizeCell(cell) {
  return cell.replace(/\s+/g, ' ').trim().normalize('NFC');
}

/** Calls `onRow(cells, rowNumber)` for each row that is not blank. Rows count from 1, as in a spreadsheet. */
export function forEachCsvRow(text, onRow) {
  let rowNumber = 0;
  Papa.parse(text.replace(/\r\n?/g, '\n'), {
    delimiter: detectDelimiter(text),
    newline: '\n',
    step({ data, errors }) {
      rowNumber += 1;
      try {
        if (errors.length > 0) {
          throw new AdminError(`${errors[0].message}.`);
        }
        const cells = data.map(normalizeCell);
        if (cells.some(Boolean)) {
          onRow(cells, rowNumber);
        }
      } catch (error) {
        error.message = `Row ${rowNumber}: ${error.message}`;
        throw error;
      }
    },
  });
}
