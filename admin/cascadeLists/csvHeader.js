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

/** Returns `{ name, labelIndex, codeIndex }` for each level, in column order. `codeIndex` is -1 without a code column. */
export function parseCsvHeader(cells) {
  const keys = cells.map(getColumnKey);
  const levels = [];
  cells.forEach((name, index) => {
    if (name === '') {
      return;
    }
    if (keys.indexOf(keys[index]) !== index) {
      throw new AdminError(
        `The header has the column "${name}" twice. The first row must name the levels.`,
      );
    }
    if (!CODE_SUFFIX.test(name)) {
      levels.push({
        name: formatLevelName(name, cells.join('')),
        labelIndex: index,
        codeIndex: keys.indexOf(`${keys[index]} code`),
      });
      return;
    }
    const levelName = name.replace(CODE_SUFFIX, '');
    if (!keys.includes(getColumnKey(levelName))) {
      throw new AdminError(
        `The header has the code column "${name}" but no "${levelName}" column.`,
      );
    }
  });
  return levels;
}
