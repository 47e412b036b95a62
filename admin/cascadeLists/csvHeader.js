import capitalize from 'lodash-es/capitalize.js';
import { AdminError } from '../AdminError.js';

const CODE_SUFFIX = /[ _-]code$/i;
const MAX_ACRONYM_LENGTH = 3;

function getColumnKey(name) {
  return name.toLowerCase().replace(/[ _-]+/g, ' ');
}

/** Interviewers see level names, so a header in a single letter case gets initial capitals. */
function formatLevelName(name, headerText) {
  const isUpperCase = headerText === headerText.toUpperCase();
  const isLowerCase = headerText === headerText.toLowerCase();
  const isAcronym = isUpperCase && name.length <= MAX_ACRONYM_LENGTH;
  return (isUpperCase || isLowerCase) && !isAcronym
    ? name.split(' ').map(capitalize).join(' ')
    : name;
}

function findLevelNames(cells, keys) {
  const names = cells.filter(Boolean);
  for (const name of names.filter(cell => CODE_SUFFIX.test(cell))) {
    const levelName = name.replace(CODE_SUFFIX, '');
    if (!keys.includes(getColumnKey(levelName))) {
      throw new AdminError(
        `The header has the code column "${name}" but no "${levelName}" column.`,
      );
    }
  }
  return names.filter(name => !CODE_SUFFIX.test(name));
}

/**
 * Returns `{ name, labelIndex, codeIndex }` for each of `levelNames`, by default
 * for each column that is not a code column. `codeIndex` is -1 without one.
 */
export function parseCsvHeader(cells, levelNames) {
  const keys = cells.map(getColumnKey);
  const repeatedName = cells.find(
    (name, index) => name && keys.indexOf(keys[index]) !== index,
  );
  if (repeatedName) {
    throw new AdminError(
      `The header has the column "${repeatedName}" twice. The first row must name the levels.`,
    );
  }
  return (levelNames ?? findLevelNames(cells, keys)).map(name => {
    const key = getColumnKey(name.trim());
    const labelIndex = keys.indexOf(key);
    if (labelIndex === -1) {
      throw new AdminError(`The header has no "${name}" column.`);
    }
    return {
      name: formatLevelName(cells[labelIndex], cells.join('')),
      labelIndex,
      codeIndex: keys.indexOf(`${key} code`),
    };
  });
}
